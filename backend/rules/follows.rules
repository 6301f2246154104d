match /users/{uid}/follows/{id} {
  // The list has a limit on its size, which a collection cannot have.
  function isOnFollowingList(targetId) {
    return targetId in getAfter(/databases/$(database)/documents/users/$(uid)/lists/following).data.followedIds;
  }

  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  allow create: if isNewFollow(uid, id, 'user')
    && isSomeoneElse(request.resource.data.targetId)
    && isOnFollowingList(request.resource.data.targetId);
  allow delete: if ownerMayWrite(uid);
}

match /users/{uid}/lists/following {
  function areUnfollowed(ids) {
    return ids == []
      || (ids.size() == 1 && !existsAfter(/databases/$(database)/documents/users/$(uid)/follows/$('user~' + ids[0])));
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid)
    && isIdList('followedIds', 150)
    && (resource == null || areUnfollowed(resource.data.followedIds.removeAll(request.resource.data.followedIds)));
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
    && follow.createdAt == request.time
    && spendsQuota('follows', 'users/' + uid + '/follows/' + id);
}
