match /users/{uid}/follows/{id} {
  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 150;
  allow create: if isNewFollow(uid, id, 'user') && isSomeoneElse(request.resource.data.targetId);
  allow delete: if ownerMayWrite(uid);
}

// Besides its owner, only the person who is followed sees a follow.
match /{path=**}/follows/{id} {
  allow list: if request.query.limit <= 20 && resource.data.targetType == 'user' && ownerMayRead(resource.data.targetId);
}

function isNewFollow(uid, id, targetType) {
  let follow = request.resource.data;
  return ownerMayWrite(uid)
    && hasExactly(follow, ['userId', 'targetType', 'targetId', 'createdAt'])
    && follow.userId == uid
    && follow.targetType == targetType
    && id == targetType + '~' + follow.targetId
    && follow.createdAt == request.time;
}
