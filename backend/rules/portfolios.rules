match /users/{uid}/portfolios/{id} {
  // Rules have no loops. A weight that is not a positive integer spoils the total.
  function weightAt(weights, place) {
    return place >= weights.size() ? 0 : (isIntIn(weights[place], 1, 10001) ? weights[place] : 20000);
  }

  function totalOf(weights) {
    return weightAt(weights, 0) + weightAt(weights, 1) + weightAt(weights, 2) + weightAt(weights, 3)
      + weightAt(weights, 4) + weightAt(weights, 5) + weightAt(weights, 6) + weightAt(weights, 7)
      + weightAt(weights, 8) + weightAt(weights, 9);
  }

  function isMix(target) {
    return target is map
      && target.size() <= 10
      && areFundCodes(target.keys())
      && isIntIn(totalOf(target.values()), 9999, 10001);
  }

  function isBacktest(backtest) {
    return hasExactly(backtest, ['from', 'to', 'rebalance'])
      && isDate(backtest.from)
      && isDate(backtest.to)
      && backtest.rebalance in ['none', 'quarterly', 'yearly'];
  }

  function isDescription(description) {
    return hasExactly(description, ['strategy', 'audience', 'horizon'])
      && isText(description.strategy, 300)
      && isText(description.audience, 100)
      && description.horizon in [null, 'under1y', '1to3y', '3to5y', 'over5y'];
  }

  function hasCleanDescription(portfolio) {
    return !('description' in portfolio)
      || (isClean(portfolio.description.strategy) && isClean(portfolio.description.audience));
  }

  // Every field but the description is read below, and so must be there.
  function isDraft(portfolio) {
    return portfolio.keys().hasOnly([
        'id', 'ownerId', 'name', 'status', 'isPublic', 'createdAt', 'baseValue', 'seq', 'target', 'backtest', 'description'
      ])
      && (!('description' in portfolio) || isDescription(portfolio.description))
      && portfolio.id == id
      && portfolio.ownerId == uid
      && isName(portfolio.name, 40)
      && portfolio.status == 'draft'
      && portfolio.isPublic == false
      && portfolio.baseValue == 1
      && portfolio.seq == 0
      && isMix(portfolio.target)
      && isBacktest(portfolio.backtest);
  }

  function portfolioDoc() {
    return /databases/$(database)/documents/users/$(uid)/portfolios/$(id);
  }

  // The entry's own rule checks it against the portfolio as it was and as it will be.
  function isLogged(was, next) {
    return next.seq is int
      && next.seq == was.seq + 1
      && getAfter(/databases/$(database)/documents/users/$(uid)/portfolios/$(id)/rebalances/$(string(next.seq)))
        .data.at == request.time;
  }

  function isCountedAsPublic() {
    let publications = getAfter(/databases/$(database)/documents/users/$(uid)/limits/publications).data;
    return publications.lastId == id && request.time in publications.times.values();
  }

  function publishes(was, next) {
    return was.status == 'draft'
      && next.status == 'live'
      && next.diff(was).affectedKeys().hasOnly(['status', 'isPublic', 'seq'])
      && next.isPublic is bool
      && (next.isPublic
        ? isClean(next.name) && hasCleanDescription(next) && isCountedAsPublic()
        : spendsQuota('privatePortfolios', 'users/' + uid + '/portfolios/' + id));
  }

  function describes(was, next) {
    return was.status == 'live'
      && next.diff(was).affectedKeys().hasOnly(['description'])
      && isDescription(next.description)
      && (!next.isPublic || hasCleanDescription(next))
      && spendsQuota('profile', 'users/' + uid + '/portfolios/' + id);
  }

  // Hiding a portfolio hides its name, its description and its notes. Its figures stay in its record.
  function isOpenToRead(portfolio) {
    return portfolio.isPublic && (portfolio.get('hiddenReason', null) == null || isModerator());
  }

  function rebalancesOrCloses(was, next) {
    return was.status == 'live'
      && next.diff(was).affectedKeys().hasOnly(['status', 'seq', 'target'])
      && (next.status == 'closed' || (next.status == 'live' && next.seq <= 1000));
  }

  allow get: if ownerMayRead(uid) || isOpenToRead(resource.data);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  allow create: if ownerMayWrite(uid)
    && isId(id)
    && isDraft(request.resource.data)
    && request.resource.data.createdAt == request.time;
  allow update: if ownerMayWrite(uid)
    && resource.data.status == 'draft'
    && isDraft(request.resource.data)
    && request.resource.data.createdAt in [resource.data.createdAt, request.time];
  allow update: if ownerMayWrite(uid)
    && (publishes(resource.data, request.resource.data) || rebalancesOrCloses(resource.data, request.resource.data))
    && isLogged(resource.data, request.resource.data);
  allow update: if ownerMayWrite(uid) && describes(resource.data, request.resource.data);
  allow delete: if ownerMayWrite(uid) && (resource == null || resource.data.status == 'draft');

  match /rebalances/{seq} {
    function records(entry, was, next) {
      return hasExactly(entry, ['id', 'portfolioId', 'seq', 'at', 'before', 'after', 'note'])
        && entry.id == seq
        && entry.portfolioId == id
        && entry.seq is int
        && string(entry.seq) == seq
        && entry.seq == was.seq + 1
        && entry.seq == next.seq
        && entry.at == request.time
        && entry.before == (was.status == 'draft' ? {} : was.target)
        && entry.after == next.target
        && (next.status == 'closed' ? entry.after == {} : isMix(entry.after))
        && (entry.note == null || (isName(entry.note, 280) && (!next.isPublic || isClean(entry.note))));
    }

    function shanghaiDate(time) {
      return (time + duration.value(8, 'h')).date();
    }

    // A day takes ten entries, so the tenth before this one must be from an earlier day.
    function isWithinDailyLimit(entry) {
      let tenthBefore = /databases/$(database)/documents/users/$(uid)/portfolios/$(id)/rebalances/$(string(entry.seq - 10));
      return entry.seq <= 10 || shanghaiDate(get(tenthBefore).data.at) < shanghaiDate(request.time);
    }

    function mayReadLog() {
      return ownerMayRead(uid) || isOpenToRead(get(portfolioDoc()).data);
    }

    allow get: if mayReadLog();
    allow list: if mayReadLog() && request.query.limit <= 20;
    allow create: if ownerMayWrite(uid)
      && records(request.resource.data, get(portfolioDoc()).data, getAfter(portfolioDoc()).data)
      && isWithinDailyLimit(request.resource.data);
  }
}

// Five public portfolios in any 30 days, as a ring of their times, and five live at once.
// The server takes a portfolio out of liveIds when it closes, and may have created the document with that field alone.
match /users/{uid}/limits/publications {
  function advances(before, after) {
    let count = before.get('count', 0);
    let slot = string(count % 5);
    let liveIds = before.get('liveIds', []);
    return hasExactly(after, ['count', 'lastId', 'times', 'liveIds'])
      && after.count is int
      && after.count == count + 1
      && isId(after.lastId)
      && after.times.diff(before.get('times', {})).affectedKeys().hasOnly([slot])
      && after.times[slot] == request.time
      && (count < 5 || before.times[slot] + duration.value(30, 'd') <= request.time)
      && after.liveIds == liveIds.concat([after.lastId])
      && liveIds.size() < 5;
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid) && advances(resource == null ? {} : resource.data, request.resource.data);
}

// A key is the owner's id and the portfolio's, so an owner may ask for a record that is not written yet.
match /portfolioRecords/{key} {
  allow get: if ownerMayRead(key.split('~')[0]) || resource.data.isPublic;
  allow list: if resource.data.isPublic == true && request.query.limit <= 20;
}

match /users/{uid}/follows/{id} {
  function isOpenToFollow(portfolio) {
    return portfolio.isPublic
      && portfolio.status == 'live'
      && portfolio.get('hiddenReason', null) == null
      && portfolio.ownerId != uid
      && !account(portfolio.ownerId).deleted;
  }

  function namesOneToFollow(targetId) {
    let key = targetId.split('~');
    return targetId == key[0] + '~' + key[1]
      && isOpenToFollow(get(/databases/$(database)/documents/users/$(key[0])/portfolios/$(key[1])).data);
  }

  allow create: if isNewFollow(uid, id, 'portfolio') && namesOneToFollow(request.resource.data.targetId);
}
