/** A hash of up to 14 characters, for use in ids. It is not cryptographic. */
export function shortHash(text: string): string {
  const { imul } = Math;
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0, end = text.length; index < end; index++) {
    const code = text.charCodeAt(index);
    low = imul(low ^ code, 0x01000193);
    high = imul(high ^ code ^ (high >>> 15), 0x85ebca6b);
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}
