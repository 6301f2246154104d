match /liveSessions/{sessionId} {
  allow get: if resource == null || resource.data.isPublished || isModerator();
  allow list: if request.query.limit <= 20 && (resource.data.isPublished == true || isModerator());

  match /comments/{id} {
    function session() {
      return get(/databases/$(database)/documents/liveSessions/$(sessionId)).data;
    }

    function isNewComment(comment) {
      return hasExactly(comment, [
          'id', 'sessionId', 'userId', 'authorName', 'authorRole', 'text', 'at', 'status', 'hiddenReason'
        ])
        && comment.id == id
        && comment.sessionId == sessionId
        && ownerMayWrite(comment.userId)
        && comment.authorName == account(comment.userId).displayName
        && comment.authorRole == account(comment.userId).role
        && comment.text.trim() != ''
        && characterCount(comment.text) <= 300
        && isClean(comment.text)
        && comment.at == request.time
        && comment.status == 'visible'
        && comment.hiddenReason == null;
    }

    function isShown() {
      return resource.data.status == 'visible' && session().isPublished;
    }

    allow get: if resource == null || isShown() || ownerMayRead(resource.data.userId) || isModerator();
    allow list: if request.query.limit <= 50 && (isShown() || isModerator());
    allow create: if isId(id)
      && isNewComment(request.resource.data)
      && session().isPublished
      && session().state != 'ended'
      && spendsQuota('comments', 'liveSessions/' + sessionId + '/comments/' + id);
    allow delete: if resource == null ? mayWrite() : ownerMayWrite(resource.data.userId);
  }
}
