import { roundScaled } from '../money';
import { packIntegers, unpackIntegers } from './packedIntegers';

/** How one column of a table is stored. What `pack` gives can be written as JSON. */
export interface ColumnCodec<Value, Packed = unknown> {
  pack(values: readonly Value[]): Packed;
  unpack(packed: Packed, count: number): Value[];
}

/** Numbers, rounded to so many decimals. */
export function numberColumn(decimals: number): ColumnCodec<number | null, string> {
  const scale = 10 ** decimals;
  return {
    pack: (values) =>
      packIntegers(
        values.map((value) => (value !== null && Number.isFinite(value) ? roundScaled(value, scale) : null)),
      ),
    unpack: (packed, count) => unpackIntegers(packed, count, (scaled) => scaled / scale),
  };
}

/** For a column with few different values, each of which is kept once. */
export function dictionaryColumn<Value>(): ColumnCodec<Value, [dictionary: Value[], places: string]> {
  return {
    pack(values) {
      const dictionary = [...new Set(values)];
      const places = new Map(dictionary.map((value, place) => [value, place]));
      return [dictionary, packIntegers(values.map((value) => places.get(value) ?? null))];
    },
    unpack: ([dictionary, places], count) => unpackIntegers(places, count, (place) => dictionary[place]) as Value[],
  };
}

function sharedLength(text: string, other: string): number {
  let length = 0;
  while (length < text.length && text[length] === other[length]) length++;
  return length;
}

/** Each text keeps only what follows the start that it shares with the one before. An empty text comes out as null. */
export const textColumn: ColumnCodec<string | null, [sharedLengths: string, endLengths: string, ends: string]> = {
  pack(values) {
    const texts = values.map((value) => value ?? '');
    const sharedLengths = texts.map((text, row) => sharedLength(text, texts[row - 1] ?? ''));
    const ends = texts.map((text, row) => text.slice(sharedLengths[row]));
    return [packIntegers(sharedLengths), packIntegers(ends.map((end) => end.length)), ends.join('')];
  },
  unpack([packedShared, packedEnds, ends], count) {
    const [sharedLengths, endLengths] = [packedShared, packedEnds].map((packed) =>
      unpackIntegers(packed, count, Number),
    );
    const texts = new Array<string | null>(count).fill(null);
    let text = '';
    for (let row = 0, at = 0; row < count; row++) {
      const shared = sharedLengths[row] ?? 0;
      const next = at + (endLengths[row] ?? 0);
      if (shared === 0 && next === at) continue;
      texts[row] = text = text.slice(0, shared) + ends.slice(at, next);
      at = next;
    }
    return texts;
  },
};
