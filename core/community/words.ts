/** The rules cannot match a longer pattern, and would then refuse everything. */
const MAX_PATTERN_BYTES = 4096;

/** The rules have no loops, so they try this many patterns. Together they hold 400 to 700 words. */
const MAX_PATTERNS = 3;

export const MAX_WORD_LENGTH = 30;

/** `directories/blockedWords`, which is absent while there are none. */
export interface BlockedWords {
  words: string[];
  /** For the rules: it matches a whole text that has one of the words. */
  pattern: string;
  /** The words that do not fit in the first pattern. */
  morePatterns: string[];
}

/** Spaces, line breaks and characters that draw nothing. `isClean` in the rules has the same class. */
const GAPS = /[\p{Z}\p{Cc}\p{Cf}\p{Mn}\u115F\u1160\u2800\u3164\uFFA0]+/gu;

/** Turns each run of spaces, line breaks and invisible characters into one space. */
export function withPlainGaps(text: string): string {
  return text.replace(GAPS, ' ').trim();
}

/**
 * Reads the same in JavaScript and in the rules. A gap may come between any two characters. Latin words match whole, so
 * "ass" spares "asset".
 */
function patternOf(word: string): string {
  const characters = [...withPlainGaps(word).replaceAll(' ', '')];
  const spaced = characters.map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join(' ?');
  return `${/^\w/.test(spaced) ? '\\b' : ''}${spaced}${/\w$/.test(spaced) ? '\\b' : ''}`;
}

function anyOf(wordPatterns: readonly string[]): string {
  return `(?is).*(?:${wordPatterns.join('|')}).*`;
}

export function blockedWordsOf(words: string[]): BlockedWords {
  const groups: string[][] = [[]];
  for (const wordPattern of words.map(patternOf).filter(Boolean)) {
    const last = groups[groups.length - 1];
    if (new TextEncoder().encode(anyOf([...last, wordPattern])).length > MAX_PATTERN_BYTES) groups.push([wordPattern]);
    else last.push(wordPattern);
  }
  const [pattern, ...morePatterns] = groups.map(anyOf);
  return { words, pattern, morePatterns };
}

export function isTooLong({ morePatterns }: BlockedWords): boolean {
  return 1 + morePatterns.length > MAX_PATTERNS;
}

/** It also finds a word that is typed in full-width letters. */
export function blockedWordIn(text: string, words: readonly string[]): string | undefined {
  const forms = [text, text.normalize('NFKC')].map(withPlainGaps);
  return words.find((word) => {
    const pattern = patternOf(word);
    return pattern !== '' && forms.some((form) => new RegExp(pattern, 'i').test(form));
  });
}
