match /users/{uid} {
  function isProfile(user, changed) {
    return changed.hasOnly(['displayName', 'bio', 'avatarUrl'])
      && (!('displayName' in changed) || (isName(user.displayName, 30) && isClean(user.displayName)))
      && (!('bio' in changed) || (isText(user.bio, 160) && isClean(user.bio)))
      && (user.avatarUrl == null || (user.avatarUrl[0:23] == 'data:image/jpeg;base64,' && isThumbnail(user.avatarUrl[23:user.avatarUrl.size()])));
  }

  allow get: if true;
  allow list: if isModerator() && request.query.limit <= 20;
  allow update: if isOwner(uid)
    && isInGoodStanding(resource.data)
    && isProfile(request.resource.data, request.resource.data.diff(resource.data).affectedKeys())
    && spendsQuota('profile', 'users/' + uid);

  match /lists/memberships {
    allow get: if ownerMayRead(uid);
    allow create, update: if ownerMayWrite(uid)
      && isIdList('circleIds', 100)
      && (addedTo('circleIds') == [] || openCircleName(addedTo('circleIds')[0]) != null)
      && spendsQuota('memberships', 'users/' + uid + '/lists/memberships');
  }

  match /lists/blocks {
    allow get: if ownerMayRead(uid);
    allow create, update: if ownerMayWrite(uid)
      && isIdList('userIds', 500)
      && (addedTo('userIds') == [] || isSomeoneElse(addedTo('userIds')[0]));
  }
}

function isSomeoneElse(uid) {
  return isId(uid) && uid != request.auth.uid && !account(uid).deleted;
}
