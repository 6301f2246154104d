import { readingsOf, type PinyinReading, type Syllables } from './syllables';

export interface Query {
  /** Folded. */
  text: string;
  /** The text read as pinyin, and again with its last syllable still being typed. */
  readings: PinyinReading[];
  unfinishedReadings: PinyinReading[];
}

/** Evens out width, case and spacing, so that "（qdii）" is "(QDII)" and "五 粮 液" is "五粮液". Tabs and newlines stay. */
export function normaliseForSearch(text: string): string {
  return text.normalize('NFKC').toUpperCase().replaceAll(' ', '').replaceAll("'", '');
}

export function searchQueryOf(typed: string, syllables: Syllables): Query {
  // An iPhone types the apostrophe of xi'an as a curly one.
  const text = normaliseForSearch(typed).replace(/[\s’]/g, '');
  return { text, readings: readingsOf(text, syllables, false), unfinishedReadings: readingsOf(text, syllables, true) };
}
