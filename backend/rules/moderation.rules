match /users/{uid}/reports/{id} {
  function isReportable(targetPath) {
    let target = get(path('/databases/' + database + '/documents/' + targetPath)).data;
    return targetPath.matches('users/.*/portfolios/.*')
      ? target.isPublic && target.get('hiddenReason', null) == null && target.ownerId != uid
      : targetPath.matches('users/.*')
      ? target.id != uid && !target.deleted
      : target.status == 'visible' && target.get('authorId', target.get('userId', uid)) != uid;
  }

  function isNewReport(report) {
    return hasExactly(report, ['id', 'targetPath', 'postId', 'reporterId', 'reason', 'note', 'state', 'createdAt'])
      && report.targetPath.matches(
        'users/[\\w-]+(/portfolios/[\\w-]+)?|posts/[\\w-]+(/replies/[\\w-]+)?|liveSessions/[\\w-]+/comments/[\\w-]+'
      )
      && [report.id, report.reporterId, report.state, report.createdAt] == [id, uid, 'open', request.time]
      && id == report.targetPath.replace('/', '~')
      && report.postId == (report.targetPath.matches('posts/.*') ? report.targetPath.split('/')[1] : null)
      && report.reason in ['spam', 'scam', 'abuse', 'misleading', 'other']
      && isText(report.note, 200)
      && isReportable(report.targetPath)
      && spendsQuota('reports', 'users/' + uid + '/reports/' + id);
  }

  allow get: if ownerMayRead(uid) || isModerator();
  allow create: if ownerMayWrite(uid) && isNewReport(request.resource.data);
  // A post never changes, but a person can misbehave again.
  allow update: if ownerMayWrite(uid)
    && resource.data.state == 'resolved'
    && resource.data.targetPath.matches('users/[\\w-]+')
    && isNewReport(request.resource.data);
}

match /applications/{uid} {
  function isApplication(application) {
    return hasExactly(application, ['userId', 'statement', 'state', 'reason', 'createdAt'])
      && [application.userId, application.state, application.reason] == [uid, 'pending', '']
      && application.createdAt == request.time
      && isText(application.statement, 500)
      && application.statement.trim().size() >= 20;
  }

  allow get: if ownerMayRead(uid) || isModerator();
  allow list: if isModerator() && request.query.limit <= 20;
  allow create, update: if ownerMayWrite(uid)
    && account(uid).role == 'investor'
    && isApplication(request.resource.data)
    && spendsQuota('applications', 'applications/' + uid);
}

match /bans/{uid} {
  allow get: if ownerMayRead(uid) || isModerator();
  allow list: if isModerator() && request.query.limit <= 20;
}

match /reviews/{id} {
  allow list: if isModerator() && request.query.limit <= 20;
}

match /moderationLog/{id} {
  allow list: if isModerator() && request.query.limit <= 20;
}

// Writers read it so that a refusal can name the word.
match /directories/blockedWords {
  allow get: if mayRead();
}
