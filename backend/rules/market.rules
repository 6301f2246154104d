function isMarketData(collection) {
  return collection in [
    'market', 'catalogue', 'funds', 'fundFigures', 'navHistory', 'navRecent', 'estimates', 'indices', 'managers',
    'managerFigures', 'stockHolders', 'institutions', 'news', 'benchmarks', 'indexFunds', 'peerAverages'
  ];
}

// Market data is read by name only, so that nobody can run up the bill by listing it.
match /{collection}/{id} {
  allow get: if isMarketData(collection);

  match /parts/{part} {
    allow get: if isMarketData(collection);
  }
}

match /news/{id} {
  allow list: if request.query.limit <= 10;
}

match /importReports/{id} {
  allow get: if isModerator();
  allow list: if isModerator() && request.query.limit <= 20;
}
