function hasExactly(data, keys) {
  return data.keys().hasOnly(keys) && data.size() == keys.size();
}

function isIntIn(value, least, most) {
  return value is int && value >= least && value <= most;
}

function isName(value, maxLength) {
  return value is string && value.trim().size() > 0 && value.size() <= maxLength;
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

function isText(value, maxLength) {
  return value is string && value.size() <= maxLength;
}

function hasBlockedWord(text, words) {
  let more = words.get('morePatterns', []);
  return text.matches(words.pattern) || (more != [] && (text.matches(more[0]) || text.matches(more[more.size() - 1])));
}

// The server writes the patterns, from the moderators' list. They expect each gap in the text to be one plain space.
function isClean(text) {
  let words = /databases/$(database)/documents/directories/blockedWords;
  let gaps = '[\\p{Z}\\p{Cc}\\p{Cf}\\p{Mn}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]+';
  return !exists(words) || !hasBlockedWord(text.replace(gaps, ' '), get(words).data);
}

// A list of ids gains at most one at a time, so that each can be checked. One that is over its limit can still shrink.
function addedTo(field) {
  return request.resource.data[field].removeAll(resource == null ? [] : resource.data[field]);
}

function isIdList(field, most) {
  let ids = request.resource.data[field];
  let added = addedTo(field);
  return hasExactly(request.resource.data, [field])
    && (ids.size() <= most || ids.size() < resource.data[field].size())
    && (added == [] || (added.size() == 1 && isId(added[0])));
}

// In base64, where a JPEG starts with "/9j/" and a WebP with "UklG". A thumbnail is 12 KB.
function isPhoto(value, maxLength) {
  return isText(value, maxLength) && value[0:4] in ['/9j/', 'UklG'];
}

function isThumbnail(value) {
  return isPhoto(value, 16000);
}

// size() counts an emoji as two.
function characterCount(text) {
  return text.replace('[\\x{10000}-\\x{10FFFF}]', '.').size();
}
