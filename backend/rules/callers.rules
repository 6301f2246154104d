function isOwner(uid) {
  return request.auth != null && request.auth.uid == uid;
}

// A token lives for an hour, so bans and deletions are read from the user document.
function account(uid) {
  return get(/databases/$(database)/documents/users/$(uid)).data;
}

function ownerMayRead(uid) {
  return isOwner(uid) && !account(uid).deleted;
}

function isInGoodStanding(user) {
  return !user.deleted && (user.bannedUntil == null || user.bannedUntil <= request.time);
}

function ownerMayWrite(uid) {
  return isOwner(uid) && isInGoodStanding(account(uid));
}

function mayRead() {
  return request.auth != null && ownerMayRead(request.auth.uid);
}

function mayWrite() {
  return request.auth != null && ownerMayWrite(request.auth.uid);
}

function isActiveModerator(user) {
  return user.role == 'moderator' && isInGoodStanding(user);
}

function isModerator() {
  return request.auth != null
    && request.auth.token.get('role', 'investor') == 'moderator'
    && isActiveModerator(account(request.auth.uid));
}
