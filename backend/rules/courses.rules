match /courses/{courseId} {
  function hasBought(course) {
    return course.productId != null
      && mayRead()
      && get(/databases/$(database)/documents/users/$(request.auth.uid)/entitlements/$(course.productId)).data.state
        == 'active';
  }

  // A course that is taken out of the catalogue stays open to those who bought it.
  allow get: if resource == null || resource.data.isPublished || isModerator() || hasBought(resource.data);
  allow list: if request.query.limit <= 20 && (resource.data.isPublished == true || isModerator());

  match /lessons/{id} {
    function isOpen(lesson) {
      let course = get(/databases/$(database)/documents/courses/$(courseId)).data;
      return lesson.isPublished && ((course.isPublished && (!course.isPaid || lesson.free)) || hasBought(course));
    }

    allow get: if isModerator() || isOpen(resource.data);
    allow list: if isModerator() && request.query.limit <= 20;
  }
}

match /users/{uid}/lists/lessons {
  function isProgress(progress) {
    return hasExactly(progress, ['doneIds'])
      && progress.doneIds is list
      && progress.doneIds.size() <= 5000
      && progress.doneIds.join(',').matches('([A-Za-z0-9_-]{1,64}(,[A-Za-z0-9_-]{1,64})*)?');
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid) && isProgress(request.resource.data);
}

match /users/{uid}/purchases/{id} {
  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
}

match /users/{uid}/entitlements/{productId} {
  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
}
