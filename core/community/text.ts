import { normaliseForSearch } from '../funds/search/query';
import { withPlainGaps } from './words';

const EXCERPT_LENGTH = 80;

export function singleLine(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim();
}

/** Keeps paragraphs, but never more than one empty line between them. */
export function withoutExtraBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n').trim();
}

export function excerptOf(text: string, maxLength = EXCERPT_LENGTH): string {
  const characters = [...singleLine(text)];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}

/** A name or title without its width, case or spacing. A search matches the start of this. */
export function searchKeyOf(text: string): string {
  // An iPhone types an apostrophe as a curly one.
  return normaliseForSearch(withPlainGaps(text)).replaceAll('’', '');
}
