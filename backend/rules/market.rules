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
  allow get: if isModerator();
  allow list: if isModerator() && request.query.limit <= 20;
}
