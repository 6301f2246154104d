import { keysOf } from '../../../common/collections/records';
import { exponentOfUnit } from './numberCells';
import { normaliseCell, keyword } from './text';

/**
 * What a column can hold, and the stems of its titles. A title belongs to the first field that it fits. A field's
 * patterns run from the best to the loosest, since a platform's file often has several columns that could serve.
 */
const TITLE_PATTERNS = {
  boughtOn: [/^boughton$|^(首次买入|建仓)日期?$/],
  confirmDate: [/确认(日期?|时间)$|^confirm(ed|ation)?(date|time|on)$|^dateconfirmed$/],
  date: [
    /^(份额|持仓|持有)日期?$/,
    /净值日期?$|^navdate$/,
    /^(交易|成交)日期?$|^(trade|trading|transaction|deal(ing)?)?date$/,
    /(申请|委托|下单)日期?$|^(order|application)date$/,
    /^(发生|业务)?日期$/,
    /(交易|成交|申请|下单)时间$|^(date|trade|order)time$/,
    /(创建|发起|委托)时间$/,
    /(交收|清算|交割|结算)日期?$|^settle(ment)?date$/,
    // Beside a trade's own date, this is only the day of the export.
    /^(截[至止]|数据|统计)日期?$|^asof(date)?$/,
    /^(?!.*(修改|打印|导出|查询|到[账期]|成立|updated|modified)).*(日期|时间|date|time)$/,
  ],
  /** A time of day has a date's title, and is told by its cells. */
  time: [],
  fundCode: [
    /^fundcode$|(基金|证券|产品)(代码|代号|编[号码])$/,
    /^(code|symbol|ticker|代码)$/,
    /(代码|code|symbol|ticker)$/,
  ],
  dividendChoice: [/(分红|红利|收益分配)(处理)?(方式|类型|选择)$|^dividend(choice|option|method)$/],
  type: [
    /^(action|(transaction|trade|activity)type)$|^业务(类[型别]|名称|种类)$/,
    /^交易(类[型别]|名称|种类)$/,
    /^(side|buysell)$|^买卖(方向|标志|类[型别])?$|^(交易|委托)方向$/,
    /^(type|activity|operation|transaction|ordertype|类型|业务)$/,
    /(操作|方向)$|(操作|业务|委托|订单|成交|变动)(类[型别]|名称|标志|摘要|说明)$|^(类别|交易分类)$/,
  ],
  description: [
    /^商品(说明|名称|描述|信息)?$|^item$/,
    /^(交易|订单)?(摘要|说明|描述|内容|详情)$|^(description|details)$/,
  ],
  fundName: [
    /^(基金|证券|产品)(名称?|简称)$|^(fund|security|product)name$/,
    /^(名称|简称|基金|产品|证券|标的|name|fund|security|product)$/,
    /(基金|证券|产品|股票|标的|资产)(中文)?(名称|[简全]称)$|^(instrument|asset|investment)(name)?$/,
  ],
  status: [/^确认(状态|结果|标[志识])$/, /^(交易|订单|当前|申请|委托)?状态$|^status$/, /(状态(说明)?|结果|status)$/],
  account: [
    /^account$|(销售|代销)(机构|商|渠道|平台)(名称)?$/,
    /(平台|渠道|platform|broker)$|^券商$/,
    /^账户(名称)?$|^accountname$/,
  ],
  sellFee: [/^(赎回|卖出)(手续)?费用?$|^redemptionfee$/],
  fee: [
    /^(总费用|费用合计|合计费用|totalfees?)$/,
    /^(fees?|手续费用?|交易费用?)$/,
    /^(commissions?|charges?|费用|佣金|申购费用?)$/,
    /(手续费(金额)?|费用|佣金|[购入]费|fees?)$/,
  ],
  unitCost: [
    /成本(单价|价格?|净值)$|(单位|每份|平均)(持[仓有])?成本$|(持[仓有]|买入|成本)均价$|^(unit|average|avg)cost$|^cost(price|per(unit|share))$/,
  ],
  cost: [/^totalcost$|总成本$|成本(金额|总额)$/, /(成本|本金|投入(金额)?)$|^(cost(basis)?|invested|book(cost|value))$/],
  profit: [
    /^(持有|持仓|浮动|参考|摊薄)(收益|盈亏)(金额)?$/,
    /^(收益|盈亏|浮盈)(金额)?$|^(holding|unreali[sz]ed)?(p&?l|profit|gain)(loss)?$/,
  ],
  value: [/市值$|^(market|current|holding)value$/, /^(持有|持仓|当前)(金额|资产)$|^(基金|总)?资产(情况|金额|总额)?$/],
  heldUnits: [
    /(持有|持仓|当前|期末|证券|基金|库存)总?(份额|份数|数量)$|^(units|shares)held$/,
    /(份额|股票|股份|证券)(本次)?余额$|^(总份额|当前持仓|持仓量?)$/,
    /(可用|可卖|剩余|结余)(份额|数量|股份)$/,
  ],
  nav: [
    /^(确认|成交|交易)(净值|价格?|均价|单价)$/,
    /^(unit|基金|单位|基金单位|份额)?(nav|净值)$/,
    /^(?!.*(最新|当前|参考|委托|current|latest|last|market)).*(净值|价格|单价|均价|price|quote)$|^每份(分红|红利)$/,
  ],
  cash: [
    /(发生|清算|结算|交收|变动|实付|实收|到账|收付|扣款)(金额|额)$|^资金发生数$|^(value|netamount|cash(flow|amount)?)$/,
  ],
  appliedAmount: [/^(申请|委托|下单)(金额|数)$/, /^(申购|认购|买入|购买|定投)金额$|^(applied|ordered)amount$/],
  appliedUnits: [
    /^(申请|委托|下单)(份额|份数|数量)$/,
    /^(赎回|卖出)(份额|份数|数量)$|^(applied|ordered)(units|shares)$/,
  ],
  amount: [/(确认|成交)金?额$|^confirmedamount$/, /^(amount|金额|交易金额)$/, /(金额|amount)$|^total$/],
  units: [
    /(确认|成交)(份额|份数|数量|股数)$|^(确认数|成交量)$|^confirmed(units|shares)$/,
    /^(units|shares|quantity|qty|份额|交易份额|数量)$/,
    /(份额|份数|数量|股数|units|shares|quantity)$/,
  ],
} satisfies Record<string, RegExp[]>;

/** Words that make a title mean something else, whatever its stem: a balance, a tax, the other party, a running total. */
const OTHER_MEANING =
  /(剩余|本次|可用|后资|利息|未付)金额|退款|优惠|冻结|累计(?!投入)|昨日|[今当]日[收盈]|估算|对方|目标|组合|股东|客户|(市场|机构|业务|币种|货币|网点|银行)代码|税|过户|其[他它]|currency|tax/;

const MAX_TITLE_LENGTH = 60;

export type Field = keyof typeof TITLE_PATTERNS;

export const FIELDS = keysOf(TITLE_PATTERNS);

export const FIGURE_FIELDS = [
  'amount',
  'units',
  'nav',
  'fee',
  'sellFee',
  'cash',
  'appliedAmount',
  'appliedUnits',
  'heldUnits',
  'value',
  'profit',
  'cost',
  'unitCost',
] as const satisfies Field[];

export type FigureField = (typeof FIGURE_FIELDS)[number];

export function isFigureField(field: Field): field is FigureField {
  return FIGURE_FIELDS.some((figure) => figure === field);
}

export interface TitleMeaning {
  field: Field;
  /** Lower is better. */
  rank: number;
}

/** A title's name, and what follows in brackets or after a slash: a unit, or the name in another language. */
function partsOf(title: string): { name: string; unit: string } {
  const text = normaliseCell(title).replace(/(\bp|买|buy|gain|profit) ?\/ ?(l\b|卖|sell|loss)/, '$1$2');
  const [, name = '', unit = ''] = /^([^([【/]*)[([【/]?([^)\]】]*)/.exec(text) ?? [];
  return { name: keyword(name).replace(/(cny|rmb|yuan|元|(?<!股)份)$/, ''), unit };
}

/** What a column's title names, whatever its letter case, spacing or unit. */
export function meaningOfTitle(title: string): TitleMeaning | undefined {
  if (title.length > MAX_TITLE_LENGTH || /^[-\d]|^$/.test(title)) return undefined;
  const { name } = partsOf(title);
  if (OTHER_MEANING.test(name)) return undefined;
  for (const field of FIELDS) {
    const rank = TITLE_PATTERNS[field].findIndex((pattern: RegExp) => pattern.test(name));
    if (rank >= 0) return { field, rank };
  }
  return undefined;
}

/** A broker's 成交金额 is units × price, with no fee in it. */
export function isTurnoverTitle(title: string): boolean {
  return /^成交金?额$/.test(partsOf(title).name);
}

/** Whether a column holds numbers, be they figures that we read or balances that we do not. */
export function isNumberTitle(title: string): boolean {
  const field = meaningOfTitle(title)?.field;
  return field ? isFigureField(field) : /([余金份]额|数量|[费税]|balance)$/.test(partsOf(title).name);
}

/** 申请数 and 确认数 count yuan in one row and units in the next. */
export function isEitherMeasureTitle(title: string): boolean {
  return /^(申请|确认)数$/.test(keyword(title));
}

/** Only a payment app's or a bank's bill says who the other party was, and which way the money went. */
export function isBillTitle(title: string): boolean {
  return /^(交易对方|对方(名称|户名)|商户名称|counterparty|payee|merchant)$/.test(keyword(title));
}

/** The power of ten that a title's unit stands for, as 4 in "金额（万元）". Null for a unit that we do not know. */
export function exponentOfTitle(title: string): number | null {
  const { unit } = partsOf(title);
  const fields = [title, unit].map((part) => meaningOfTitle(part)?.field);
  // A title may be given in both languages. One of both amount and units is settled cell by cell.
  const isKnown = fields[0] === fields[1] || fields.every((field) => field === 'amount' || field === 'units');
  return exponentOfUnit(unit) ?? (fields[1] && isKnown ? 0 : null);
}
