match /users/{uid} {
  function counterPath() {
    return /databases/$(database)/documents/users/$(uid)/counters/trades;
  }

  match /counters/trades {
    function advances(after, fromRev) {
      return hasExactly(after, ['rev', 'at']) && after.at == request.time && isIntIn(after.rev, fromRev, fromRev + 200);
    }

    allow get: if ownerMayRead(uid);
    allow create: if ownerMayWrite(uid) && advances(request.resource.data, 0);
    allow update: if ownerMayWrite(uid) && advances(request.resource.data, resource.data.rev);
  }

  // A trade is never deleted. It becomes a tombstone, which is how other devices learn of it.
  match /trades/{id} {
    function hasValidTerms(trade) {
      return trade.fundCode.matches('[0-9]{6}')
        && trade.type in ['buy', 'sell', 'dividend']
        && isDate(trade.date)
        && trade.afterCutoff is bool
        && (trade.amount == null || isIntIn(trade.amount, 1, 1000000000000))
        && (trade.units == null || isIntIn(trade.units, trade.type == 'dividend' ? 0 : 1, 100000000000000))
        && (trade.amount != null || trade.units != null)
        && (trade.nav == null || isIntIn(trade.nav, 1, 1000000000))
        && isIntIn(trade.fee, 0, 1000000000000);
    }

    // An edit dated in the future would beat every later one.
    function hasValidEdit(trade) {
      return trade.deleted is bool
        && isId(trade.editId)
        && trade.createdAt is timestamp
        && trade.editedAt is timestamp
        && trade.editedAt <= request.time
        && trade.overwritten.size() <= 10
        && trade.overwritten.join('').matches('[A-Za-z0-9_-]{0,640}');
    }

    // A pull asks only for revs above its last, so a write must take one that this commit hands out.
    function takesNewRev(trade) {
      return isIntIn(trade.rev, get(counterPath()).data.rev + 1, getAfter(counterPath()).data.rev);
    }

    function isValid(trade) {
      return hasExactly(trade, [
          'id', 'userId', 'fundCode', 'type', 'date', 'afterCutoff', 'amount', 'units', 'nav', 'fee',
          'createdAt', 'deleted', 'editId', 'editedAt', 'overwritten', 'rev'
        ])
        && trade.id == id
        && trade.userId == uid
        && hasValidTerms(trade)
        && hasValidEdit(trade)
        && takesNewRev(trade);
    }

    allow get: if ownerMayRead(uid);
    allow list: if ownerMayRead(uid) && request.query.limit <= 200;
    allow create, update: if ownerMayWrite(uid) && isId(id) && isValid(request.resource.data);
  }
}
