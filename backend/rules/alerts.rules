match /users/{uid}/alertWishes/mine {
  // The count shows that no one item holds two levels.
  function areIndexLevels(levels) {
    let text = levels.concat(['']).join('|');
    return levels.size() <= 10
      && text.matches('((pe|pb|divYield):[1-9][0-9]?:[^|]{1,40}[|])*')
      && text.size() == text.replace('[|]', '').size() + levels.size();
  }

  function areAlertSubscriptions(subscriptions) {
    return subscriptions.keys().hasOnly(['managers', 'dividends', 'fearGreed', 'indexLevels'])
      && subscriptions.get('managers', false) is bool
      && subscriptions.get('dividends', false) is bool
      && subscriptions.get('fearGreed', false) is bool
      && areIndexLevels(subscriptions.get('indexLevels', []));
  }

  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid)
    && areAlertSubscriptions(request.resource.data)
    && spendsQuota('alerts', 'users/' + uid + '/alertWishes/mine');
}
