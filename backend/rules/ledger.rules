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
    // A figure that is null is derived on the device. The fields from accountId on may be absent.
    function isTrade(trade) {
      return trade.fundCode.matches('[0-9]{6}')
        && trade.type in ['buy', 'sell', 'dividend']
        && isDate(trade.date)
        && trade.afterCutoff is bool
        && (trade.amount == null || isIntIn(trade.amount, trade.type == 'dividend' ? 0 : 1, 1000000000000))
        && (trade.units == null || isIntIn(trade.units, trade.type == 'dividend' ? 0 : 1, 100000000000000))
        && (trade.amount != null || trade.units != null || trade.keys().hasAny(['isSellAll', 'switchId', 'dividendChoice']))
        && (trade.nav == null || isIntIn(trade.nav, 1, 1000000000))
        && (trade.fee == null || isIntIn(trade.fee, 0, 1000000000000))
        && isId(trade.get('accountId', 'default'))
        && trade.get('importedAt', 0) is int
        && (!('isOpening' in trade) || (trade.isOpening == true && trade.type == 'buy'))
        && trade.get('schema', 2) == 2
        && (!('boughtOn' in trade) || ('isOpening' in trade && isDate(trade.boughtOn)))
        && (!('isSellAll' in trade) || (trade.isSellAll == true && trade.type == 'sell'))
        && (!('isAdjustment' in trade) || (trade.isAdjustment == true && trade.type != 'dividend' && trade.amount == null))
        && (!('switchId' in trade) || (isId(trade.switchId) && trade.type != 'dividend'))
        && (!('dividendChoice' in trade) || (trade.dividendChoice in ['cash', 'reinvest'] && trade.type == 'dividend'));
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isTrade(request.resource.data) && ownerFlushes('trades', id, [
      'fundCode', 'type', 'date', 'afterCutoff', 'amount', 'units', 'nav', 'fee', 'accountId', 'importedAt', 'isOpening',
      'schema', 'boughtOn', 'isSellAll', 'isAdjustment', 'switchId', 'dividendChoice'
    ]);
  }

  match /accounts/{id} {
    // The default account can have a discount before it has a name.
    function isAccount(account) {
      return ((id == 'default' && account.name == '') || isName(account.name, 30))
        && isIntIn(account.get('buyFeeShareBp', 0), 0, 10000);
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isAccount(request.resource.data) && ownerFlushes('accounts', id, ['name', 'buyFeeShareBp']);
  }

  match /plans/{id} {
    function isPlan(plan) {
      return plan.fundCode.matches('[0-9]{6}')
        && isId(plan.accountId)
        && isIntIn(plan.amount, 1, 1000000000000)
        && (plan.fee == null || isIntIn(plan.fee, 0, plan.amount - 1))
        && plan.get('earlierTerms', '').size() <= 12000
        && plan.get('earlierTerms', '').matches('[A-Za-z0-9_:;-]*')
        && plan.every in ['weekly', 'biweekly', 'monthly']
        && isDate(plan.from)
        && (plan.pausedOn == null || isDate(plan.pausedOn));
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isPlan(request.resource.data)
      && ownerFlushes('plans', id, ['fundCode', 'accountId', 'amount', 'fee', 'every', 'from', 'pausedOn', 'earlierTerms']);
  }
}
