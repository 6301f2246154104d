import { dayIndexAtOrAfter } from '../../common/collections/dayIndex';
import { groupBy } from '../../common/collections/groupBy';
import { epochDay, isoDate } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { dealingAtNav, type FundMarket } from '../../market/dealing';
import {
  holdingKey,
  isAmountDerivable,
  isOrder,
  orderDay,
  TRADE_SCHEMA,
  tradeKind,
  type LedgerTrade,
} from '../model/trade';
import { asChoice } from '../model/dividendChoice';
import { isCloseToPayout } from './dividends';
import { foldPositions } from './fold';
import { postingsAfter, type Position, type PositionTrades } from './position';
import type { Posting } from './posting';

// Trades that 0.2.1 stored are upgraded at each replay and not rewritten, so two devices never conflict over it.

const PROMPTED_ID = /^dividend-\d{6}-(\d{4}-\d\d-\d\d)/;
const SAME_AS_PROMPTED_SHARE = 0.01;

export function isLegacy(trade: LedgerTrade): boolean {
  return trade.schema === undefined;
}

/** 0.2.1 counted a dividend only once it was recorded. */
export function withoutFeedDividends({ fund, calendar }: FundMarket): FundMarket {
  const events = fund.series.events.map((event) => ({ ...event, dividendE8: 0 }));
  return { calendar, fund: { ...fund, series: { ...fund.series, events } } };
}

/** Stored trades, each with the trade that it is read as. */
type Readings = [stored: LedgerTrade, read: LedgerTrade][];

/** Most positions have no trade to read differently, and are not folded again. */
function refolded(positions: Position[], readings: Readings): Position[] {
  if (readings.length === 0) return positions;
  const readAs = new Map(readings);
  return foldPositions(
    positions.map((own) => ({ ...own, trades: own.trades.map((trade) => readAs.get(trade) ?? trade) })),
  );
}

/** The postings as 0.2.1 had them, up to its last trade. They are today's, unless units have been added among them. */
function legacyPostings(position: Position): Posting[] {
  const end = position.postings.findLastIndex(({ trade }) => trade !== null && isLegacy(trade)) + 1;
  const postings = position.postings.slice(0, end);
  const isAdded = ({ kind, trade }: Posting): boolean =>
    trade ? !isLegacy(trade) && kind !== 'dividendChoice' : kind === 'reinvestedDividend';
  if (!postings.some(isAdded)) return postings;
  const trades = position.trades.filter(isLegacy);
  if (!trades.some((trade) => trade.type === 'sell')) return [];
  return foldPositions([{ ...position, trades, market: withoutFeedDividends(position.market) }])[0].postings;
}

/** The sells that emptied their holding in 0.2.1, except where a later trade takes a money fund's last income. */
function emptyingSells(position: Position): Set<LedgerTrade> {
  const { market } = position;
  const sells = new Set<LedgerTrade>();
  let previous: LedgerTrade | null = null;
  legacyPostings(position).forEach(({ trade, unitsE2, sellableE2 }, place, postings) => {
    if (!trade) return;
    if (previous && unitsE2 < 0) sells.delete(previous);
    previous = trade;
    if (trade.type !== 'sell' || unitsE2 === 0) return;
    // An order placed on a day off did not know of the income that came before it was dealt.
    const last = postings[place - 1];
    const unknown = last.kind === 'income' ? postingsAfter({ postings: [last], market }, orderDay(trade)) : [];
    if (sellableE2 + unitsE2 <= sum(unknown, (income) => income.unitsE2)) sells.add(trade);
  });
  return sells;
}

function asSellAll(sell: LedgerTrade): LedgerTrade {
  return { ...sell, isSellAll: true, units: null, amount: isAmountDerivable(sell) ? null : sell.amount };
}

function withSellAll(positions: Position[]): Position[] {
  const sells = positions.flatMap((position) => [...emptyingSells(position)]);
  return refolded(
    positions,
    sells.map((sell) => [sell, asSellAll(sell)]),
  );
}

/** The imported orders whose own NAV is that of a day before their date. */
function earlierDealings({ postings, market }: Position): Readings {
  const { days, navE4 } = market.fund.series;
  const readings: Readings = [];
  postings.forEach(({ trade, day }) => {
    if (!trade?.nav || trade.importedAt === undefined || trade.nav === navE4[dayIndexAtOrAfter(days, day)]) return;
    const dealing = isLegacy(trade) && isOrder(tradeKind(trade)) && dealingAtNav(market, orderDay(trade), trade.nav);
    if (dealing && dealing.day < orderDay(trade))
      readings.push([trade, { ...trade, date: isoDate(dealing.day), afterCutoff: false }]);
  });
  return readings;
}

/** An imported trade may be dated by its confirmation. It stays so if moving it would leave a sell short of units. */
function withDealingDays(positions: Position[]): Position[] {
  const moved = refolded(positions, positions.flatMap(earlierDealings));
  return moved.some(({ counts }, place) => counts.oversold > positions[place].counts.oversold) ? positions : moved;
}

/** A dividend from the one-tap prompt was the app's own figure. Once that is out of date, only its choice counts. */
function withPromptedChoices(positions: Position[]): Position[] {
  const prompted = positions.map(({ trades }) =>
    trades
      .filter((trade) => trade.type === 'dividend' && isLegacy(trade))
      .flatMap((record): Readings => {
        const exDate = PROMPTED_ID.exec(record.id)?.[1];
        return exDate ? [[record, asChoice(record, exDate)]] : [];
      }),
  );
  const outdated = refolded(positions, prompted.flat()).flatMap(({ payouts }, place) =>
    prompted[place].filter(([record, choice]) => {
      const exDay = epochDay(choice.date);
      const payout = payouts.find((each) => each.exDay === exDay);
      return !payout || payout.record || !isCloseToPayout(record.amount ?? 0, payout, SAME_AS_PROMPTED_SHARE);
    }),
  );
  return refolded(positions, outdated);
}

/** Folds a group of positions, reading the trades of 0.2.1 as they are meant today. */
export function foldUpgraded(group: readonly PositionTrades[]): Position[] {
  return withPromptedChoices(withDealingDays(withSellAll(foldPositions(group))));
}

/**
 * Whether an old sell was "Sell all" is read from the old trades around it. When a change to those would flip one
 * sell's reading, these are all that holding's old sells as they were read, to be stored with the change. Storing only
 * the one would take it out of the old trades, and could flip the next.
 */
export function sellsToUpgrade(
  before: readonly LedgerTrade[],
  after: readonly LedgerTrade[],
  market: FundMarket,
): LedgerTrade[] {
  const [holdingsBefore, holdingsAfter] = [before, after].map((trades) =>
    groupBy(
      trades.filter((trade) => trade.fundCode === market.fund.code && isLegacy(trade)),
      holdingKey,
    ),
  );
  const groupOf = (trades: LedgerTrade[]): PositionTrades[] => [
    { market, accountId: trades[0].accountId, trades, buyRateE8: 0 },
  ];
  return [...holdingsBefore].flatMap(([holding, tradesBefore]) => {
    const [tradesAfter, known] = [holdingsAfter.get(holding) ?? [], new Set(tradesBefore)];
    const unchanged = tradesAfter.filter((trade) => known.has(trade));
    const sells = unchanged.filter((trade) => trade.type === 'sell');
    if (sells.length === 0 || unchanged.length === Math.max(tradesBefore.length, tradesAfter.length)) return [];
    const [was, is] = [tradesBefore, tradesAfter].map((trades) => emptyingSells(foldPositions(groupOf(trades))[0]));
    if (sells.every((sell) => was.has(sell) === is.has(sell))) return [];
    const sellIds = new Set(sells.map(({ id }) => id));
    const [{ trades: asRead }] = foldUpgraded(groupOf(tradesBefore));
    return asRead.filter(({ id }) => sellIds.has(id)).map((sell): LedgerTrade => ({ ...sell, schema: TRADE_SCHEMA }));
  });
}
