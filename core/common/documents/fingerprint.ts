const FNV_PRIME = 16_777_619;
const PADDING = '   ';

/**
 * A stored text's size and checksum. Damaged JSON can still parse, so parsing is no check. This is FNV-1a over four
 * bytes at a time, because a phone has no JIT and the catalogue is 2.5 MB.
 */
export function fingerprintOf(text: string): { bytes: number; checksum: number } {
  const { buffer, length } = new TextEncoder().encode(text + PADDING);
  const words = new Int32Array(buffer, 0, length >> 2);
  let checksum = length;
  for (let index = 0; index < words.length; index++) checksum = Math.imul(checksum ^ words[index], FNV_PRIME);
  return { bytes: length - PADDING.length, checksum };
}
