import type { TradeKind, TradeTerms } from '../../model/trade';
import { folded, keyword } from '../read/sheet';

/** What a row's type says of its trade. */
export interface TypeCell extends Pick<TradeTerms, 'isSellAll' | 'dividendChoice'> {
  kind: TradeKind;
  afterCutoff?: boolean;
  /** A plain "dividend" is reinvested if it has units. */
  mayBeReinvested?: true;
}

const TYPE_WORDS: [TypeCell, string][] = [
  [
    { kind: 'buy' },
    'buy bought purchase subscribe subscription 买 买入 购买 申购 认购 定投 定投申购 定投买入 定期定额申购 定时定额申购 定时定额投资',
  ],
  [{ kind: 'sell' }, 'sell sold sale redeem redemption 卖 卖出 赎回 快速赎回 强制赎回 强行赎回'],
  [{ kind: 'sell', isSellAll: true }, 'sellall 全部卖出 全部赎回'],
  [{ kind: 'switchOut' }, 'switchout 转换转出 转换出'],
  [{ kind: 'switchOut', isSellAll: true }, 'switchoutall'],
  [{ kind: 'switchIn' }, 'switchin 转换转入 转换入'],
  [{ kind: 'cashDividend', mayBeReinvested: true }, 'dividend dividends distribution 分红 红利 红利发放'],
  [{ kind: 'cashDividend' }, 'cashdividend dividendcash 现金分红 现金红利 分红现金'],
  [
    { kind: 'reinvestedDividend' },
    'reinvest reinvested reinvestment reinvesteddividend dividendreinvested dividendreinvestment 红利再投资 红利再投 红利转投 分红再投资 分红再投',
  ],
  [{ kind: 'dividendChoice', dividendChoice: 'cash' }, 'dividendscash'],
  [{ kind: 'dividendChoice', dividendChoice: 'reinvest' }, 'dividendsreinvest'],
  [{ kind: 'opening' }, 'opening openingbalance 期初 期初持仓 期初余额'],
  [{ kind: 'adjustment' }, 'adjust adjustment 份额调整'],
];

const TYPES_BY_WORD = new Map(TYPE_WORDS.flatMap(([type, words]) => words.split(' ').map((word) => [word, type])));

/** How a file says "ordered after 15:00" without a column of its own: after the type. */
export const AFTER_CUTOFF = ' after 15:00';

export function typeCellOf(cell: string): TypeCell | null {
  const word = keyword(cell);
  const bare = word.replace(keyword(AFTER_CUTOFF), '');
  const type = TYPES_BY_WORD.get(bare.replace(/^(基金|证券)|(确认|成功|结果)$/g, ''));
  return type ? { ...type, afterCutoff: bare !== word } : null;
}

/** Gives back the zeros that a spreadsheet drops, and finds a code beside a name or a market's letters. */
export function fundCodeOf(cell: string): string | null {
  const text = folded(cell);
  const asNumber = /^(\d{1,6}|[1-9]\d{0,2}[,. ]\d{3})([.,]00?)?$/.exec(text)?.[1];
  if (asNumber) return asNumber.replace(/\D/, '').padStart(6, '0');
  const codes = text.match(/\d+/g)?.filter((run) => run.length === 6) ?? [];
  return codes.length === 1 && !/^[\d.,\s-]+$/.test(text) ? codes[0] : null;
}

/** A platform lists the orders that came to nothing among the rest. */
export function isVoidStatus(cell: string): boolean {
  return /失败|撤|取消|关闭|作废|废单|无效|退款|[不未]成|[待未](支付|付款)|fail|cancel|reject|void|refund|unpaid/.test(
    folded(cell),
  );
}

export function isTotalLabel(cell: string): boolean {
  return /^((grand|sub)?totals?|sum|[合总小共]计|汇总)/.test(keyword(cell));
}
