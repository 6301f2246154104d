match /users/{uid} {
  allow get: if true;
  allow update: if isOwner(uid)
    && isInGoodStanding(resource.data)
    && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
    && isName(request.resource.data.displayName, 30);
}
