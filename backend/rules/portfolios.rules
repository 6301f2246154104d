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

  function isDraft(portfolio) {
    return hasExactly(portfolio, [
        'id', 'ownerId', 'name', 'status', 'isPublic', 'createdAt', 'baseValue', 'seq', 'target', 'backtest'
      ])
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

  function publishes(was, next) {
    return was.status == 'draft'
      && next.status == 'live'
      && next.diff(was).affectedKeys().hasOnly(['status', 'isPublic', 'seq'])
      && next.isPublic is bool
      && (!next.isPublic || isClean(next.name));
  }

  function rebalancesOrCloses(was, next) {
    return was.status == 'live'
      && next.diff(was).affectedKeys().hasOnly(['status', 'seq', 'target'])
      && (next.status == 'closed' || (next.status == 'live' && next.seq <= 1000));
  }

  allow get: if ownerMayRead(uid) || resource.data.isPublic;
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

    function mayReadLog() {
      return ownerMayRead(uid) || get(portfolioDoc()).data.isPublic;
    }

    allow get: if mayReadLog();
    allow list: if mayReadLog() && request.query.limit <= 20;
    allow create: if ownerMayWrite(uid)
      && records(request.resource.data, get(portfolioDoc()).data, getAfter(portfolioDoc()).data);
  }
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
