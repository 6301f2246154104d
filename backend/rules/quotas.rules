// A quota has a fixed number of slots for the latest writes' times. A write takes any that is unused or older than the
// window, so the app need not read the quota first.
match /users/{uid}/quotas/{kind} {
  // The most writes, and the window in minutes.
  function limitOfKind() {
    return {
      'posts': [10, 60], 'replies': [10, 5], 'comments': [10, 1], 'reports': [10, 10], 'likes': [40, 2],
      'follows': [30, 5], 'memberships': [30, 5], 'blocks': [30, 5], 'alerts': [30, 5], 'watchlist': [40, 2],
      'profile': [10, 10], 'applications': [5, 60], 'privatePortfolios': [10, 60]
    }[kind];
  }

  function advances(before, after, limit) {
    let replaced = before.times.values().removeAll(after.times.values());
    return hasExactly(after, ['count', 'lastPath', 'times'])
      && after.count is int
      && after.count == before.count + 1
      && isText(after.lastPath, 400)
      && after.times.diff(before.times).affectedKeys().size() == 1
      && after.times.values().removeAll(before.times.values()) == [request.time]
      && after.times.size() <= limit[0]
      && (replaced == [] || replaced[0] + duration.value(limit[1], 'm') <= request.time);
  }

  allow get: if ownerMayRead(uid);
  allow create: if ownerMayWrite(uid) && advances({ 'count': 0, 'times': {} }, request.resource.data, limitOfKind());
  allow update: if ownerMayWrite(uid) && advances(resource.data, request.resource.data, limitOfKind());
}

// The quota names the one document that this commit writes, so that one step of it cannot pay for many.
function spendsQuota(kind, docPath) {
  let quota = getAfter(/databases/$(database)/documents/users/$(request.auth.uid)/quotas/$(kind)).data;
  return quota.lastPath == docPath && request.time in quota.times.values();
}
