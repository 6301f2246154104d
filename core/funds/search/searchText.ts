import { normaliseForSearch } from './query';
import type { PinyinReading } from './syllables';

/**
 * The texts of up to 65,536 entries in one folded string. A phone has no JIT, so a search leaves the scanning to the
 * engine's own `indexOf`, and runs code only where that finds something.
 */
export interface SearchText {
  /** A line for each entry, with a tab before each of its texts. */
  text: string;
  /** Where each entry's line starts, and then the whole length. */
  starts: number[];
  /** The entry that each character belongs to. */
  entryAt: Uint16Array;
}

/** How well each entry matches. */
export const NO_MATCH = 0;
export const SUBSEQUENCE_MATCH = 1;
export const SUBSTRING_MATCH = 2;

/** Each line has one entry's texts, with tabs between them. */
export function searchTextOf(lines: readonly string[]): SearchText {
  const text = normaliseForSearch(`\t${lines.join('\n\t')}\n`);
  const starts = [0];
  const entryAt = new Uint16Array(text.length);
  for (let entry = 0, start = 0; entry < lines.length; entry++) {
    const end = text.indexOf('\n', start) + 1;
    entryAt.fill(entry, start, end);
    starts.push((start = end));
  }
  return { text, starts, entryAt };
}

export function markSubstringMatches({ text, starts, entryAt }: SearchText, query: string, matches: Uint8Array): void {
  for (let at = text.indexOf(query); at >= 0;) {
    const entry = entryAt[at];
    matches[entry] = SUBSTRING_MATCH;
    at = text.indexOf(query, starts[entry + 1]);
  }
}

/** Marks the unmatched entries that have the query's characters in order within one of their texts. */
export function markSubsequenceMatches(
  { text, starts, entryAt }: SearchText,
  query: string,
  matches: Uint8Array,
): void {
  const [opening, ...others] = query;
  const count = others.length;
  for (let first = count === 0 ? -1 : text.indexOf(opening); first >= 0;) {
    let entry = entryAt[first];
    let textStart = 0;
    if (matches[entry] === NO_MATCH) {
      let last = first;
      for (let place = 0; place < count; place++) if ((last = text.indexOf(others[place], last + 1)) < 0) return;
      textStart = text.lastIndexOf('\t', last);
      if (textStart < first) matches[entry] = SUBSEQUENCE_MATCH;
    }
    // The earliest run of these characters ended in a later text, so none of the texts between can match.
    if (textStart > first) first = text.indexOf(opening, textStart);
    else {
      while (matches[entry] > NO_MATCH) entry++;
      first = text.indexOf(opening, starts[entry]);
    }
  }
}

/** Marks the unmatched entries that hold a reading, looking only around the place that has the fewest choices. */
export function markPinyinMatches(
  { text, starts, entryAt }: SearchText,
  reading: PinyinReading,
  matches: Uint8Array,
  match: number,
): void {
  const count = reading.length;
  const choices = reading.map((characters) => characters.length);
  const anchor = choices.indexOf(Math.min(...choices));
  for (const character of reading[anchor])
    for (let at = text.indexOf(character); at >= 0;) {
      const entry = entryAt[at];
      if (matches[entry] === NO_MATCH) {
        let place = 0;
        while (place < count && reading[place].includes(text[at - anchor + place] ?? '\n')) place++;
        if (place === count) matches[entry] = match;
      }
      at = text.indexOf(character, matches[entry] === NO_MATCH ? at + 1 : starts[entry + 1]);
    }
}
