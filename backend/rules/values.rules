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

function isText(value, mostLetters) {
  return value is string && value.size() <= mostLetters;
}

// The server writes the pattern, from the moderators' list of blocked words.
function isClean(text) {
  let words = /databases/$(database)/documents/directories/blockedWords;
  return !exists(words) || !text.matches(get(words).data.pattern);
}

// In base64, where a JPEG starts with "/9j/". A thumbnail is 12 KB.
function isJpeg(value, mostLetters) {
  return isText(value, mostLetters) && value[0:4] == '/9j/';
}

function isThumbnail(value) {
  return isJpeg(value, 16000);
}

// size() counts an emoji as two.
function characterCount(text) {
  return text.replace('[\\x{10000}-\\x{10FFFF}]', '.').size();
}
