import { similarityTo } from '../../../funds/catalogue/nameLookup';
import { normaliseCell, hasChinese, keyword } from './text';

const SIX_DIGITS = /(?<!\d)\d{6}(?!\d)/g;

/** The code that stands beside a name, as in 中欧新蓝筹混合C(004237). */
export function codeInText(text: string): string | null {
  const codes = text.normalize('NFKC').match(SIX_DIGITS) ?? [];
  return codes.length === 1 ? codes[0] : null;
}

/** Gives back the zeros that a spreadsheet drops, and finds a code beside a name or a market's letters. */
export function fundCodeOf(cell: string): string | null {
  const text = normaliseCell(cell);
  const asNumber = /^(\d{1,6}|[1-9]\d{0,2}[,. ]\d{3})([.,]00?)?$/.exec(text)?.[1];
  if (asNumber) return asNumber.replace(/\D/, '').padStart(6, '0');
  return /^[\d., -]+$/.test(text) ? null : codeInText(text);
}

export function withoutCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[([]?(?<!\d)\d{6}(?!\d)(\.[a-z]{2})?[)\]]?/i, '')
    .trim();
}

const FUND_WORDS =
  /基金|混合|股票|债券|[纯短]债|指数|货币|联接|增强|配置|持有|定开|etf|lof|fof|qdii|reit|fund|index|[\u4e00-\u9fff\d]{4}\)?[a-z]$/;

export function looksLikeFundName(name: string): boolean {
  return FUND_WORDS.test(normaliseCell(name));
}

/** The exchanges keep these codes for funds. Other funds' codes are also those of stocks and bonds. */
function isExchangeFundCode(code: string): boolean {
  return /^(1[568]|5)/.test(code);
}

/** Whether a name could be a short or a long form of one of a fund's names. */
export function isNameOf(name: string, fundNames: readonly string[]): boolean {
  const word = keyword(name);
  return fundNames.map(keyword).some((own) => Math.max(similarityTo(word)(own), similarityTo(own)(word)) > 0.5);
}

/**
 * Whether a row is about a stock or a bond, and not the fund of its code: 002036 is both 联创电子 and 安信优势增长混合C.
 * `codeCell` may carry an exchange's letters. `fundNames` is empty if no fund has the code.
 */
export function isOtherSecurity(code: string, codeCell: string, name: string, fundNames: readonly string[]): boolean {
  if (isExchangeFundCode(code) || looksLikeFundName(name) || (name && isNameOf(name, fundNames))) return false;
  // Funds have only Chinese names here, so an English one tells nothing unless it is a company's.
  return hasChinese(name) || /\b(inc|ltd|co|corp|bank|group)\b/i.test(name) || /\b(s[hzs]|bj)(\b|\d)/i.test(codeCell);
}
