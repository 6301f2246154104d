match /users/{uid} {
  // The rules cannot even out full-width letters, so the server checks each new name again.
  function isFreeName(name) {
    let key = name.lower().replace('[^\\p{L}\\p{N}]', '');
    let reservation = /databases/$(database)/documents/reservedNames/$('name-' + key);
    return !(key in ['deleteduser', '已注销用户', 'ringwood', '年轮', 'staff', '管理员'])
      && (!exists(reservation) || get(reservation).data.userId == uid);
  }

  function isAvatar(url) {
    return url[0:23] in ['data:image/jpeg;base64,', 'data:image/webp;base64,'] && isThumbnail(url[23:url.size()]);
  }

  function isProfile(user, changed) {
    return changed.hasOnly(['displayName', 'bio', 'avatarUrl'])
      && (!('displayName' in changed)
        || (isName(user.displayName, 30) && isClean(user.displayName) && isFreeName(user.displayName)))
      && (!('bio' in changed) || (isText(user.bio, 160) && isClean(user.bio)))
      && (user.avatarUrl == null || isAvatar(user.avatarUrl));
  }

  allow get: if true;
  allow list: if request.query.limit <= 20 && (resource.data.deleted == false || isModerator());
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
      && (addedTo('userIds') == [] || isSomeoneElse(addedTo('userIds')[0]))
      && spendsQuota('blocks', 'users/' + uid + '/lists/blocks');
  }
}

// Users read it so that an error can say why a name is not allowed.
match /reservedNames/{key} {
  allow get: if mayRead();
}

function isSomeoneElse(uid) {
  return isId(uid) && uid != request.auth.uid && !account(uid).deleted;
}
