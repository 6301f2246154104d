import { codeInText, looksLikeFundName, withoutCode } from './fundCells';
import { hasChinese } from './text';
import { typeCellOf } from './typeWords';

/** A bill's description taken apart. 蚂蚁财富-南方信息创新混合C-买入 has a seller, a name and a type word. */
export interface BillItem {
  code: string | null;
  name: string;
  typeWord: string;
}

/** No fund's line in a bill is longer. */
const MAX_ITEM_LENGTH = 120;

/** Anything shorter is a word such as 确认 or 扣款. */
const MIN_NAME_LENGTH = 3;

/** The hyphens in (QDII-LOF) and 1-3年 belong to the name. */
const SEPARATOR = /(?:-(?!\d\d?[-年])|[—–_|:·,\s[\]【】])(?![^()]*\))/;
const LEADING_TYPE = /^((?:基金)?(?:买入|购买|申购|认购|定投|卖出|赎回))/;
const TRAILING_TYPE = /((?:买入|申购|认购|定投|卖出|赎回|现金分红|红利再投资?)+(?:[至到].*|确认|成功|退款)?)$/;
/** Wallets such as 余额宝 are among them: a bill does not list what is spent from one as a sale. */
const SELLER = /^(蚂蚁(财富|基金)|支付宝|余[额利]宝|零钱通|(微信|腾讯)?理财通|天天基金网?|京东金融|基金|理财)$|公司$/;

/** Says whether some fund has exactly that name. */
type FundNameTest = (name: string) => boolean;

/** A description's name and words, without its code and seller. Null when it is too long to be a fund's. */
function partsOf(description: string, isFund: FundNameTest): string[] | null {
  if (description.length > MAX_ITEM_LENGTH) return null;
  const text = withoutCode(description);
  if (isFund(text)) return [text];
  return text
    .replace(/ ([A-Z])(?![A-Za-z])/, '$1')
    .replace(LEADING_TYPE, '$1 ')
    .replace(TRAILING_TYPE, ' $1')
    .split(SEPARATOR)
    .filter((part) => part && !SELLER.test(part));
}

/** Whether a description has a fund's exact name in it. Most of a bill's lines need no closer reading than this. */
export function namesFund(description: string, isFund: FundNameTest): boolean {
  return !!partsOf(description, isFund)?.some(isFund);
}

export function billItemOf(description: string, isFund: FundNameTest): BillItem {
  const parts = partsOf(description, isFund);
  if (!parts) return { code: null, name: '', typeWord: '' };
  const longestFirst = [...parts].sort((a, b) => b.length - a.length);
  // A fund's name may have a type's stem in it, as 中欧红利优享混合C has.
  const mayBeName = (part: string): boolean =>
    part.length >= MIN_NAME_LENGTH &&
    hasChinese(part) &&
    (!typeCellOf(part) || (looksLikeFundName(part.replace('基金', '')) && !LEADING_TYPE.test(part)));
  const name = parts.find(isFund) ?? longestFirst.find(mayBeName) ?? '';
  return { code: codeInText(description), name, typeWord: parts.filter((part) => part !== name).join(' ') };
}

/** The two sides of 甲基金[转换至]乙基金, or null for any other description. */
export function switchSidesOf(description: string): string[] | null {
  const sides = description.split(/转换[至到为]/);
  return sides.length === 2 ? sides : null;
}

/** Whether a line of a bill speaks of investing, as its category or its other party does for a fund's trade. */
export function mentionsFunds(cells: readonly string[]): boolean {
  return /基金|理财|财富|\bfunds?\b/i.test(cells.join(' '));
}
