match /circles/{id} {
  allow get: if true;
  allow list: if request.query.limit <= 20;
}

match /directories/topics {
  allow get: if true;
}

// Null if it is closed. A fund's circle is open before the server has stored it.
function openCircleName(id) {
  let circle = /databases/$(database)/documents/circles/$(id);
  return !isId(id) ? null
    : exists(circle) ? (get(circle).data.isClosed ? null : get(circle).data.name)
    : id.matches('fund-[0-9]{6}') ? get(/databases/$(database)/documents/funds/$(id[5:11])).data.name
    : null;
}
