/** The rules cannot match a longer one, and would then refuse everything. It is about 300 words. */
const MAX_PATTERN_BYTES = 4096;

export const MAX_WORD_LENGTH = 30;

/** `directories/blockedWords`, which is absent while there are none. */
export interface BlockedWords {
  words: string[];
  /** For the rules, which match a whole text and have no loops. */
  pattern: string;
}

/** Reads the same in JavaScript and in the rules. Latin words match whole, so "ass" spares "asset". */
function patternOf(word: string): string {
  const escaped = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return `${/^\w/.test(word) ? '\\b' : ''}${escaped}${/\w$/.test(word) ? '\\b' : ''}`;
}

export function blockedWordsOf(words: string[]): BlockedWords {
  return { words, pattern: `(?is).*(?:${words.map(patternOf).join('|')}).*` };
}

export function isTooLong({ pattern }: BlockedWords): boolean {
  return new TextEncoder().encode(pattern).length > MAX_PATTERN_BYTES;
}

export function blockedWordIn(text: string, words: readonly string[]): string | undefined {
  return words.find((word) => new RegExp(patternOf(word), 'i').test(text));
}
