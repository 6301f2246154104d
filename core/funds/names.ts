import type { FundProfile } from './fund';

export type NamedFund = Pick<FundProfile, 'code' | 'name' | 'type'>;

const CURRENCY = '(?:人民币|美元|港币|美?现?[汇钞])';
const BRACKETS = '[(（][^()（）]*[)）]';
const LETTER = '(?<![A-Z])[A-Z](?:/[A-Z])?类?';

/** The end of a name that tells its share class: C, A/B, 美元(QDII)A, A(后端). The F of ETF is no class. */
const CLASS_ENDING = new RegExp(
  `(?:[(（]?${CURRENCY}+[)）]?(?:${BRACKETS})?)?(?:${LETTER})?(?:${CURRENCY}|${BRACKETS})*$`,
);

/** No real ending is longer, and the pattern is then quick whatever the name. */
const MAX_ENDING_LENGTH = 20;

/** Empty for a name that has none. */
export function shareClassOf(name: string): string {
  return CLASS_ENDING.exec(name.slice(-MAX_ENDING_LENGTH))?.[0] ?? '';
}

/** In Chinese characters, which are twice as wide as Latin ones. */
function widthOf(text: string): number {
  return text.length - text.replace(/[^ -~]/g, '').length / 2;
}

/** Cuts a long name before its share class, since that may be all that tells it from another. */
export function shortFundName(name: string, maxWidth: number): string {
  if (widthOf(name) <= maxWidth) return name;
  const ending = shareClassOf(name);
  const start = [...name.slice(0, name.length - ending.length)];
  const room = Math.max(maxWidth / 2, maxWidth - widthOf(ending) - 1);
  if (widthOf(start.join('')) <= room) return name;
  while (widthOf(start.join('')) > room) start.pop();
  return `${start.join('')}…${ending}`;
}
