match /users/{uid}/lists/watchlist {
  function isWatchlist(watched) {
    return hasExactly(watched, ['codes'])
      && watched.codes is list
      && watched.codes.size() <= 100
      && areFundCodes(watched.codes);
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid)
    && isWatchlist(request.resource.data)
    && spendsQuota('watchlist', 'users/' + uid + '/lists/watchlist');
}
