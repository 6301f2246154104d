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

  allow get: if ownerMayRead(uid);
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  allow create: if ownerMayWrite(uid)
    && isId(id)
    && isDraft(request.resource.data)
    && request.resource.data.createdAt == request.time;
  allow update: if ownerMayWrite(uid)
    && resource.data.status == 'draft'
    && isDraft(request.resource.data)
    && request.resource.data.createdAt in [resource.data.createdAt, request.time];
  allow delete: if ownerMayWrite(uid) && (resource == null || resource.data.status == 'draft');
}
