match /users/{uid}/lists/watchlist {
  // An optional map from watched funds' codes to one line of text each. Splitting them again shows that each is one string.
  function hasLinesByCode(watched, field, line) {
    let byCode = watched.get(field, {});
    let lines = byCode.values().join('\n');
    return byCode.keys().hasOnly(watched.codes)
      && (byCode.size() == 0 || (lines.matches(line + '(\n' + line + ')*') && lines.split('\n') == byCode.values()));
  }

  function isWatchlist(watched) {
    return watched.keys().hasOnly(['codes', 'names', 'since', 'groups'])
      && watched.codes is list
      && watched.codes.size() <= 100
      && areFundCodes(watched.codes)
      && hasLinesByCode(watched, 'names', '.{1,80}')
      && hasLinesByCode(watched, 'since', '2[0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
      && hasLinesByCode(watched, 'groups', '.{1,20}');
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid)
    && isWatchlist(request.resource.data)
    && spendsQuota('watchlist', 'users/' + uid + '/lists/watchlist');
}
