match /users/{uid} {
  function counterPath(collection) {
    return /databases/$(database)/documents/users/$(uid)/counters/$(collection);
  }

  // An edit dated in the future would beat every later one. Other devices learn from `overwritten` that they lost.
  function hasValidEdit(item) {
    return item.deleted is bool
      && isId(item.editId)
      && item.createdAt is timestamp
      && item.editedAt is timestamp
      && item.editedAt <= request.time
      && isIntIn(item.overwritten.size(), resource == null ? 0 : resource.data.overwritten.size(), 10)
      && item.overwritten.join('').matches('[A-Za-z0-9_-]{0,640}');
  }

  // A pull asks only for revs above its last, so a write must take one that this commit hands out. An item that is
  // added, or brought back, must also be among those that the counter takes room for.
  function isCounted(item, collection) {
    let counter = getAfter(counterPath(collection)).data;
    return isIntIn(item.rev, get(counterPath(collection)).data.rev + 1, counter.rev)
      && (item.deleted
        || item.id in counter.addedIds
        || (resource != null && !resource.data.deleted)
        || (collection == 'accounts' && item.id == 'default'));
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
      && isCounted(item, collection);
  }

  function ownerPulls() {
    return ownerMayRead(uid) && request.query.limit <= 200;
  }

  match /counters/{collection} {
    // A counter with no room stored yet has at most as many items as its rev. The default account takes no room.
    function roomIn(counter) {
      let maxItems = {'trades': 10000, 'accounts': 19, 'plans': 50}[collection];
      return counter.get('room', counter.rev < maxItems ? maxItems - counter.rev : 0);
    }

    // Only the server's recount gives room back.
    function advances(after, before) {
      return collection in ['trades', 'accounts', 'plans']
        && after.diff(before).affectedKeys().hasOnly(['rev', 'at', 'room', 'addedIds'])
        && after.at == request.time
        && after.addedIds is list
        && after.addedIds.join('').size() <= 64 * after.addedIds.size()
        && isIntIn(after.rev, before.rev + after.addedIds.size(), before.rev + 200)
        && isIntIn(after.room, 0, roomIn(before) - after.addedIds.size());
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerMayRead(uid) && request.query.limit <= 3;
    allow create: if ownerMayWrite(uid) && advances(request.resource.data, {'rev': 0});
    allow update: if ownerMayWrite(uid) && advances(request.resource.data, resource.data);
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
        && isIntIn(account.get('buyFeeShareBp', 0), 0, 10000)
        && (!('targetMix' in account) || account.targetMix.matches('[0-9]{6}:[0-9]{1,5}(,[0-9]{6}:[0-9]{1,5}){0,9}'))
        && (!('targetPortfolio' in account) || account.targetPortfolio.matches('[\\w-]{1,128}~[\\w-]{1,64}'))
        && account.get('targetSinceMs', 0) is int;
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerPulls();
    allow create, update: if isAccount(request.resource.data) && ownerFlushes('accounts', id, [
      'name', 'buyFeeShareBp', 'targetMix', 'targetPortfolio', 'targetSinceMs'
    ]);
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
