match /users/{uid}/inbox/{id} {
  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  // Marking is part of reading, so a banned user can put away the notice of their ban.
  allow update: if ownerMayRead(uid)
    && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
    && request.resource.data.isRead == true;
}
