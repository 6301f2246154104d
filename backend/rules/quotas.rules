// A quota is a ring of the last ten writes' times. The slot being reused must be older than the window.
match /users/{uid}/quotas/{kind} {
  function window() {
    return duration.value({ 'posts': 60, 'replies': 5, 'comments': 1, 'reports': 10 }[kind], 'm');
  }

  function advances(before, after) {
    let slot = string(before.count % 10);
    return hasExactly(after, ['count', 'lastPath', 'times'])
      && after.count is int
      && after.count == before.count + 1
      && isText(after.lastPath, 400)
      && after.times.diff(before.times).affectedKeys().hasOnly([slot])
      && after.times[slot] == request.time
      && (before.count < 10 || before.times[slot] + window() <= request.time);
  }

  allow get: if ownerMayRead(uid);
  allow create: if ownerMayWrite(uid) && window() != null && advances({ 'count': 0, 'times': {} }, request.resource.data);
  allow update: if ownerMayWrite(uid) && advances(resource.data, request.resource.data);
}

// The quota names the one document that this commit adds, so that one step of it cannot pay for many.
function spendsQuota(kind, docPath) {
  let quota = getAfter(/databases/$(database)/documents/users/$(request.auth.uid)/quotas/$(kind)).data;
  return quota.lastPath == docPath && quota.times[string((quota.count - 1) % 10)] == request.time;
}
