import { codeInText, withoutCode } from '../import/cells/fundCells';
import { hasChinese } from '../import/cells/text';
import { MAX_CELL_LENGTH } from '../import/sheet';

/** A holding as copied from a platform's screen. A figure that cannot be told from the others is left empty. */
export interface PastedHolding {
  name: string;
  code: string | null;
  value: string;
  profit: string;
}

export const MAX_PASTED_LENGTH = 20_000;

/** A name, and the numbers that follow it on each line up to the next name. */
interface Block {
  name: string;
  code: string | null;
  numbersByLine: string[][];
}

const NUMBER = /[-+]?(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?[万%]?/g;
const IN_NUMBERS = /[-+\d\s,.%元万份()/|:]/;
const DATE_OR_TIME = /\(?(?<![\d.,])(?:(?:\d{4}-)?[01]\d-[0-3]\d|\d\d?:\d\d)(?![\d.])\)?/g;
const OTHER_FIGURE = /(?:[昨今当]日收益|日收益|累计收益|日涨跌?幅|净值|成本价?)[: ]{0,3}(?:[-+]?[\d,.]{1,20}%?)?/g;
const LABEL = /(?:持[有仓]|^| )(?:金额|收益率?|盈亏|份额|市值)(?:\([元份]\))?(?![\u4e00-\u9fff])/g;

const HEADING = /^(我的|全部|基金)?(总|合计|资产|名称|金额|市值|收益)/;

/** A wrapped name's second line is no longer than this, unless the two make a fund's name. */
const MAX_NAME_TAIL_LENGTH = 5;

function cleaned(line: string): string {
  return line
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/¥ ?/g, '')
    .replace(/([-+]) (?=\d)/g, '$1')
    .replace(DATE_OR_TIME, ' ')
    .replace(OTHER_FIGURE, ' ')
    .replace(LABEL, ' ')
    .trim();
}

/** A line's numbers are those at its end, since a name has digits too: 沪深300, 1-3年. */
function blockOf(line: string): Block {
  const ownCode = /(?:^|[(\s])(\d{6})(?=\)|\s+[\u4e00-\u9fff]|(?:\s+[-+]?[\d,.]+){2}$)|(?:^|\s)(0\d{5})(?![\d.])/.exec(
    line,
  );
  const text = ownCode
    ? line
        .replace(ownCode[1] ?? ownCode[2], '')
        .replace('()', ' ')
        .trim()
    : line;
  let tailStart = text.length;
  while (tailStart > 0 && IN_NUMBERS.test(text[tailStart - 1])) tailStart--;
  const nameEnding =
    tailStart > 0 ? (/^(?:\d+(?=\s+[-+\d].*[\s+-])|\d+$)?[元万]?\)?/.exec(text.slice(tailStart))?.[0] ?? '') : '';
  const name = text.slice(0, tailStart + nameEnding.length);
  return {
    name: withoutCode(name).replace(/\s/g, ''),
    code: ownCode ? (ownCode[1] ?? ownCode[2]) : codeInText(name),
    numbersByLine: [text.slice(name.length).match(NUMBER) ?? []],
  };
}

function hasNumbers({ numbersByLine }: Block): boolean {
  return numbersByLine.some((numbers) => numbers.length > 0);
}

function blocksOf(text: string, isFund: (name: string) => boolean): Block[] {
  const blocks: Block[] = [];
  for (const next of text.split(/[\r\n]+/).map((line) => blockOf(cleaned(line)))) {
    const last = blocks.at(-1);
    const isTail = next.name.length <= MAX_NAME_TAIL_LENGTH && /^$|[A-Z)]$/.test(next.name) && !isFund(next.name);
    // A word such as 定投 may stand between a name and its numbers.
    const isBadge =
      last &&
      isFund(last.name) &&
      !hasNumbers(last) &&
      !hasNumbers(next) &&
      next.name.length <= MAX_NAME_TAIL_LENGTH &&
      !isFund(next.name);
    if (last && (isTail || isFund(last.name + next.name)) && !(last.code && next.code)) {
      last.name += next.name;
      last.code ??= next.code;
      last.numbersByLine.push(...next.numbersByLine);
    } else if (!isBadge) blocks.push(next);
  }
  return blocks;
}

function numberOf(text: string): number {
  return parseFloat(text.replaceAll(',', '')) * (text.endsWith('万') ? 10_000 : 1);
}

/**
 * The first number is the value. Screens also show the day's P/L, so of several others the holding P/L is the one that
 * gives the rate shown, or else the only one beside the value.
 */
function figuresOf({ numbersByLine }: Block): Pick<PastedHolding, 'value' | 'profit'> {
  const isRate = (text: string): boolean => text.endsWith('%');
  const sumsByLine = numbersByLine
    .map((line) => line.filter((text) => !isRate(text)).map(numberOf))
    .filter((line) => line.length > 0);
  const rates = numbersByLine.flat().filter(isRate).map(numberOf);
  const [value, ...others] = sumsByLine.flat();
  // So many numbers are a column that was read apart from its names.
  if (value === undefined || others.length > 3) return { value: '', profit: '' };
  const givesRate = (profit: number): boolean =>
    rates.some((rate) => Math.abs((100 * profit) / (value - profit) - rate) < 0.02);
  const profit = others.find(givesRate) ?? (others.length === 1 || sumsByLine[0].length === 2 ? others[0] : undefined);
  return { value: value.toFixed(2), profit: profit?.toFixed(2) ?? '' };
}

/** Reads lines of "name value P/L", as a phone's text recognition gives them. `isFund` knows funds' whole names. */
export function pastedHoldingsOf(text: string, isFund: (name: string) => boolean): PastedHolding[] {
  const isHolding = (block: Block): boolean =>
    block.code !== null ||
    isFund(block.name) ||
    (hasNumbers(block) && hasChinese(block.name) && !HEADING.test(block.name));
  const holdings = blocksOf(text, isFund).filter(isHolding);
  // With all the names first and all the numbers after them, nothing says whose a number is.
  const areColumns = holdings.length > 1 && !holdings.slice(0, -1).some(hasNumbers);
  return holdings.map((block) => ({
    name: block.name,
    code: block.code,
    ...(areColumns ? { value: '', profit: '' } : figuresOf(block)),
  }));
}
