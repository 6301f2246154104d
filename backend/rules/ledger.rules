match /users/{uid} {
  function counterPath(collection) {
    return /databases/$(database)/documents/users/$(uid)/counters/$(collection);
  }

  // An edit dated in the future would beat every later one.
  function hasValidEdit(item) {
    return item.deleted is bool
      && isId(item.editId)
      && item.createdAt is timestamp
      && item.editedAt is timestamp
      && item.editedAt <= request.time
      && item.overwritten.size() <= 10
      && item.overwritten.join('').matches('[A-Za-z0-9_-]{0,640}');
  }

  // A pull asks only for revs above its last, so a write must take one that this commit hands out.
  function takesNewRev(item, collection) {
    return isIntIn(item.rev, get(counterPath(collection)).data.rev + 1, getAfter(counterPath(collection)).data.rev);
  }

  // An item is never deleted. It becomes a tombstone, which is how other devices learn of it.
  function ownerFlushes(collection, id, fields) {
    let item = request.resource.data;
    return ownerMayWrite(uid)
      && item.keys().hasOnly(
        fields.concat(['id', 'userId', 'createdAt', 'deleted', 'editId', 'editedAt', 'overwritten', 'rev'])
      )
      && isId(id)
      && item.id == id
      && item.userId == uid
      && hasValidEdit(item)
      && takesNewRev(item, collection);
  }

  function ownerPulls() {
    return ownerMayRead(uid) && request.query.limit <= 200;
  }

  match /counters/{collection} {
    function advances(after, fromRev) {
      return collection in ['trades', 'accounts', 'plans']
        && hasExactly(after, ['rev', 'at'])
        && after.at == request.time
        && isIntIn(after.rev, fromRev, fromRev + 200);
    }

    allow get: if ownerMayRead(uid);
    allow create: if ownerMayWrite(uid) && advances(request.resource.data, 0);
    allow update: if ownerMayWrite(uid) && advances(request.resource.data, resource.data.rev);
  }

  match /trades/{id} {
    // The last three fields may be absent, as they are in the first stored format.
    function isTrade(trade) {
      return trade.fundCode.matches('[0-9]{6}')
        && trade.type in ['buy', 'sell', 'dividend']
        && isDate(trade.date)
        && trade.afterCutoff is bool
        && (trade.amount == null || isIntIn(trade.amount, 1, 1000000000000))
        && (trade.units == null || isIntIn(trade.units, trade.type == 'dividend' ? 0 : 1, 100000000000000))
        && (trade.amount != null || trade.units != null)
        && (trade.nav == null || isIntIn(trade.nav, 1, 1000000000))
        && isIntIn(trade.fee, 0, 1000000000000)
        && isId(trade.get('accountId', 'default'))
        && trade.get('importedAt', 0) is int
        && (!('isOpening' in trade) || (trade.isOpening == true && trade.type == 'buy'));
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isTrade(request.resource.data) && ownerFlushes('trades', id, [
      'fundCode', 'type', 'date', 'afterCutoff', 'amount', 'units', 'nav', 'fee', 'accountId', 'importedAt', 'isOpening'
    ]);
  }

  match /accounts/{id} {
    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isName(request.resource.data.name, 30) && ownerFlushes('accounts', id, ['name']);
  }

  match /plans/{id} {
    function isPlan(plan) {
      return plan.fundCode.matches('[0-9]{6}')
        && isId(plan.accountId)
        && isIntIn(plan.amount, 1, 1000000000000)
        && isIntIn(plan.fee, 0, plan.amount - 1)
        && plan.every in ['weekly', 'biweekly', 'monthly']
        && isDate(plan.from)
        && (plan.pausedOn == null || isDate(plan.pausedOn));
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isPlan(request.resource.data)
      && ownerFlushes('plans', id, ['fundCode', 'accountId', 'amount', 'fee', 'every', 'from', 'pausedOn']);
  }
}
