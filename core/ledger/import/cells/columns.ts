import { keysOf } from '../../../common/collections/records';
import { exponentOfUnit } from './numberCells';
import { folded, keyword } from '../read/sheet';

/** Titles of the cash that left or reached the user, every charge counted. */
const CASH_NAMES = '发生金额 清算金额 实付金额 实收金额 到账金额 实际到账金额';

/** A field's names, best first. A platform's file often has several: the sum asked for and the sum confirmed, say. */
const NAMES = {
  date: [
    '净值日期 navdate',
    'date tradedate transactiondate 交易日期 成交日期 交易日',
    '日期 申请日期 委托日期 发生日期 业务日期 orderdate',
    '交易时间 成交时间 申请时间 下单时间 datetime tradetime',
    '确认日期 确认时间 confirmdate confirmationdate',
  ],
  fundCode: ['fundcode 基金代码 证券代码 产品代码 基金编号', 'code symbol ticker 代码', 'fund 基金'],
  type: [
    'action transactiontype tradetype 交易类型 业务类型 业务名称 交易类别',
    'side 买卖方向 买卖标志 交易方向',
    'type 类型',
    '操作',
  ],
  amount: ['确认金额 成交金额', `amount 金额 交易金额 ${CASH_NAMES}`, '申请金额', 'totalcost 总成本'],
  units: ['确认份额 成交份额 成交数量', 'units shares quantity qty 份额 交易份额 数量', '申请份额'],
  nav: ['确认净值 成交净值 成交价格 成交价 成交均价', 'nav unitnav 净值 单位净值', 'price unitprice 价格 单价'],
  fee: ['fee fees 手续费 交易费用', 'commission charge charges 费用 佣金 申购费'],
  sellFee: ['赎回费 redemptionfee'],
  account: ['account', 'platform 平台 渠道', '账户 账户名称'],
  boughtOn: ['boughton'],
  status: ['确认状态 确认结果', 'status 状态 交易状态 订单状态'],
};

export type Field = keyof typeof NAMES;

export const FIELDS = keysOf(NAMES);

export const FIGURE_FIELDS = ['amount', 'units', 'nav', 'fee', 'sellFee'] as const;

export type FigureField = (typeof FIGURE_FIELDS)[number];

export interface ColumnName {
  field: Field;
  /** Lower is better. */
  rank: number;
}

const BY_NAME = new Map<string, ColumnName>(
  FIELDS.flatMap((field) =>
    NAMES[field].flatMap((names, rank) => names.split(' ').map((name) => [name, { field, rank }] as const)),
  ),
);

const TITLE = /^([^([【/]*)[([【/]?([^)\]】]*)/;

function nameIn(title: string): string {
  return keyword(TITLE.exec(folded(title))?.[1] ?? '').replace(/(cny|rmb|yuan|元|份)$/, '');
}

/** Which sum a title is known to mean: the cash that moved, or the turnover, which is units × price. */
export function sumNamedBy(title: string): 'cash' | 'turnover' | null {
  const name = nameIn(title);
  return CASH_NAMES.split(' ').includes(name) ? 'cash' : name === '成交金额' ? 'turnover' : null;
}

/** What a column's title names, whatever its letter case, spacing or unit. */
export function columnNameOf(title: string): ColumnName | undefined {
  return BY_NAME.get(nameIn(title));
}

/** The power of ten that a title's unit stands for, as 4 in "金额（万元）". Null for a unit that we do not know. */
export function exponentOfTitle(title: string): number | null {
  const unit = TITLE.exec(folded(title))?.[2] ?? '';
  const fields = [title, unit].map((part) => columnNameOf(part)?.field);
  // A title may be given in both languages. One of both amount and units is settled cell by cell.
  const isKnown = fields[0] === fields[1] || fields.every((field) => field === 'amount' || field === 'units');
  return exponentOfUnit(unit) ?? (fields[1] && isKnown ? 0 : null);
}
