rules_version = '2';

// Whatever is not matched here is denied. The functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A token lives for an hour, so bans and deletions are read from the user document.
    function account(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    function ownerMayRead(uid) {
      return isOwner(uid) && !account(uid).deleted;
    }

    function isInGoodStanding(user) {
      return !user.deleted && (user.bannedUntil == null || user.bannedUntil <= request.time);
    }

    function ownerMayWrite(uid) {
      return isOwner(uid) && isInGoodStanding(account(uid));
    }

    function hasExactly(data, keys) {
      return data.keys().hasOnly(keys) && data.size() == keys.size();
    }

    function isIntIn(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isName(value, mostLetters) {
      return value is string && value.trim().size() > 0 && value.size() <= mostLetters;
    }

    function isDate(value) {
      return value.matches('[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    // The length shows that no one item holds two codes and a comma.
    function areFundCodes(codes) {
      return codes.join(',').matches('([0-9]{6}(,[0-9]{6})*)?') && codes.join('').size() == codes.size() * 6;
    }

    // Market data is read by name only, so that nobody can run up the bill by listing it.
    match /{collection}/{id} {
      allow get: if collection in [
        'market', 'catalogue', 'funds', 'navHistory', 'navRecent', 'estimates', 'indices', 'managers', 'stockHolders',
        'institutions', 'news'
      ];
    }

    match /news/{id} {
      allow list: if request.query.limit <= 10;
    }

    match /importReports/{id} {
      function isModerator() {
        return request.auth != null
          && request.auth.token.get('role', 'investor') == 'moderator'
          && account(request.auth.uid).role == 'moderator'
          && !account(request.auth.uid).deleted;
      }

      allow get: if isModerator();
      allow list: if isModerator() && request.query.limit <= 20;
    }

    match /users/{uid} {
      allow get: if true;
      allow update: if isOwner(uid)
        && isInGoodStanding(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isName(request.resource.data.displayName, 30);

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

      match /lists/watchlist {
        function isWatchlist(watched) {
          return hasExactly(watched, ['codes'])
            && watched.codes is list
            && watched.codes.size() <= 100
            && areFundCodes(watched.codes);
        }

        allow get: if ownerMayRead(uid);
        allow create, update: if ownerMayWrite(uid) && isWatchlist(request.resource.data);
      }

      match /portfolios/{id} {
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
    }
  }
}
