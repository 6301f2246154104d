import type { TradeKind, TradeTerms } from '../../model/trade';
import { normaliseCell, keyword } from './text';

/** What a row's type says of it. */
export interface TypeCell extends Pick<TradeTerms, 'isSellAll' | 'dividendChoice'> {
  /** A row's figures tell whether a plain `dividend` was reinvested, and which way a `switch` went. */
  kind: TradeKind | 'dividend' | 'switch' | 'notTrade';
  afterCutoff?: boolean;
  /** An adjustment whose units are written without their minus. */
  removesUnits?: true;
  /** A split's row, which may give the change in units or their new total. */
  isSplit?: true;
  /** A buy that may have been made before the fund's launch. */
  isSubscription?: true;
  /** Some platforms list an order, its confirmation and a subscription's result as rows of their own. */
  stage?: 'order' | 'confirmation' | 'result';
  /** The order failed or was cancelled. */
  isVoid?: boolean;
  /** The row is no buy, but the money that came back from one. */
  isRefund?: true;
}

const SWITCH = '(转换|调仓|switch|conver(t|sion)|exchange)';
const REINVEST = '(再投|转投|复投|转份额|reinvest)';
const CHOICE = '((设置|设定|修改|变更|更改|选择)分红|^分红(方式|设置|选择))';
const SELL = '(卖|赎|减仓|清仓|清盘|取现|sell|sold|^sale|redeem|redemption)';
/** 全部成交 says that the whole order was filled, and not that the whole holding was sold. */
const ALL = '全[部额](?!成|确认|到账)';
const REFUND = '(退[款回还]|返款|冲正|refund|reversal)';
const PLAN_CHANGE = '(开通|设置|新[增建]|创建|终止|暂停|恢复|修改|变更)';
const TAX = '((?<![含免])税(?![前后])|(?<!netof|after|before|pre)tax)';

/** Platforms wrap the same stems in words of their own. The first stem that fits decides, so the specific ones lead. */
const STEMS: [pattern: string, meaning: TypeCell | null][] = [
  [
    `${TAX}|回购|购回|新[股债]|配[号股售]|冻结|解冻|([签解]约|协议)(?!.*(扣款|申购|赎回))|定投(计划)?${PLAN_CHANGE}|${PLAN_CHANGE}定投`,
    { kind: 'notTrade' },
  ],
  [`^dividendsreinvest$|${CHOICE}.*${REINVEST}`, { kind: 'dividendChoice', dividendChoice: 'reinvest' }],
  [`^dividendscash$|${CHOICE}.*现金`, { kind: 'dividendChoice', dividendChoice: 'cash' }],
  [CHOICE, { kind: 'dividendChoice' }],
  [`${REINVEST}|收益结转|结转收益|^drip$`, { kind: 'reinvestedDividend' }],
  ['现金.*红|红.*现金|cash.*div|div.*cash', { kind: 'cashDividend' }],
  ['红利|分红|股息|派息|收益(发放|分配)|dividend|distribution|^div$', { kind: 'dividend' }],
  [`${SWITCH}.*outall$`, { kind: 'switchOut', isSellAll: true }],
  [`${SWITCH}.*(出|out)|转出.*转换|^(基金)?转出(确认)?$`, { kind: 'switchOut' }],
  [`${SWITCH}.*(入|in)|转入.*转换|^(基金)?转入(确认)?$`, { kind: 'switchIn' }],
  ['调减|强减|减股|份额减少', { kind: 'adjustment', removesUnits: true }],
  ['调增|强增|[增红送]股|份额(增加|调整)|adjust', { kind: 'adjustment' }],
  ['拆分|分拆|折算|split', { kind: 'adjustment', isSplit: true }],
  [SWITCH, { kind: 'switch' }],
  ['期初|^持[仓有]$|opening', { kind: 'opening' }],
  ['买卖|申赎', null],
  [`${ALL}.*${SELL}|${SELL}.*(${ALL}|all$)|清仓`, { kind: 'sell', isSellAll: true }],
  [`${SELL}|^s$`, { kind: 'sell' }],
  [`(费|fee).*${REFUND}`, { kind: 'notTrade' }],
  [REFUND, { kind: 'buy', isRefund: true }],
  ['认购|subscri', { kind: 'buy', isSubscription: true }],
  ['买|申购|定投|定[期时]不?定额|[加建补]仓|buy|bought|purchase|^b$', { kind: 'buy' }],
  ['银[行证]|[利结]息|指定|资金|[入出]金|deposit|withdraw|removal|interest|^fees?$', { kind: 'notTrade' }],
];

const MEANINGS = STEMS.map(([pattern, meaning]) => ({ pattern: new RegExp(pattern), meaning }));

/** What the user can say that an unknown word means. */
export const TYPE_ANSWERS = {
  buy: { kind: 'buy' },
  sell: { kind: 'sell' },
  cashDividend: { kind: 'cashDividend' },
  reinvestedDividend: { kind: 'reinvestedDividend' },
  switchIn: { kind: 'switchIn' },
  switchOut: { kind: 'switchOut' },
  unitsAdded: { kind: 'adjustment' },
  unitsRemoved: { kind: 'adjustment', removesUnits: true },
  notTrade: { kind: 'notTrade' },
} satisfies Record<string, TypeCell>;

export type TypeAnswer = keyof typeof TYPE_ANSWERS;

/** How a file says "ordered after 15:00" without a column of its own: after the type. */
export const AFTER_CUTOFF = ' after 15:00';

const AFTER_CUTOFF_KEYWORD = keyword(AFTER_CUTOFF);

/** Longer text is a sentence that merely has a stem in it. */
const MAX_WORD_LENGTH = 40;

/** 可撤单 is an order that could still be cancelled, and 部撤 one that was partly filled. */
const VOID = new RegExp(
  [
    '失败|[不未]成|无效|拒绝|驳回|[不未]通过|不足|fail|reject|declin|unsuccess',
    '(?<![可部未])撤|取消|关闭|作废|废单|过期|失效|超时|cancel|void|expire',
    '[待未](支付|付款|扣款)|unpaid',
    REFUND,
  ].join('|'),
);

function stageOf(word: string): TypeCell['stage'] {
  if (/结果|result/.test(word)) return 'result';
  if (/确认|confirm/.test(word)) return 'confirmation';
  return /申请|受理|委托|拨出|order|request/.test(word) ? 'order' : undefined;
}

/** Null for a word that has none of the stems. */
export function typeCellOf(cell: string): TypeCell | null {
  const word = keyword(cell);
  const bare = word.replace(AFTER_CUTOFF_KEYWORD, '');
  const meaning = word.length <= MAX_WORD_LENGTH && MEANINGS.find(({ pattern }) => pattern.test(bare))?.meaning;
  return meaning ? { ...meaning, afterCutoff: bare !== word, stage: stageOf(bare), isVoid: VOID.test(bare) } : null;
}

export type OrderStatus = 'void' | 'pending' | 'done';

/** A platform lists the orders that came to nothing, and those that wait for their NAV, among the rest. */
export function statusOf(cell: string): OrderStatus {
  const text = normaliseCell(cell);
  if (VOID.test(text)) return 'void';
  return /受理|[待未]确认|(确认|处理|进行|交易)中|已报|已申请|已提交|在途|可撤|pending|processing|submitted|accepted/.test(
    text,
  )
    ? 'pending'
    : 'done';
}

/** Whether a status names only a part of the money as refunded, as 已退款(¥300.00) does. */
export function saysPartlyRefunded(cell: string): boolean {
  return /部分.*退|退款.{0,2}\d|partial.*refund/.test(normaliseCell(cell));
}

export function dividendChoiceOf(cell: string): TradeTerms['dividendChoice'] | null {
  const word = keyword(cell);
  if (new RegExp(REINVEST).test(word)) return 'reinvest';
  return /现金|cash/.test(word) ? 'cash' : null;
}

export function isTotalLabel(cell: string): boolean {
  return /^((grand|sub)?totals?|sum|汇总|总记录|.{0,4}[合总小共]计)/.test(keyword(cell));
}
