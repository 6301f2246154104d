import { groupBy } from '../../common/collections/groupBy';
import { epochDay, isoDate } from '../../common/dates';
import { dealingAtNav, type FundMarket } from '../../market/dealing';
import { isAmountDerivable, isOrder, orderDay, TRADE_SCHEMA, tradeKind, type LedgerTrade } from '../model/trade';
import { asChoice } from '../model/dividendChoice';
import { isAbout } from './dividends';
import { foldPositions } from './fold';
import { postingsAfter, type Position, type PositionTrades } from './position';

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

/** The sells that emptied their holding in 0.2.1, except where a later trade takes a money fund's last income. */
function emptyingSells(own: PositionTrades): Set<LedgerTrade> {
  const trades = own.trades.filter(isLegacy);
  const sells = new Set<LedgerTrade>();
  if (!trades.some((trade) => trade.type === 'sell')) return sells;
  const [position] = foldPositions([{ ...own, trades, market: withoutFeedDividends(own.market) }]);
  const postings = postingsAfter(position, -Infinity);
  let previous: LedgerTrade | null = null;
  postings.forEach(({ trade, unitsE2, sellableE2 }, place) => {
    if (!trade) return;
    if (previous && unitsE2 < 0) sells.delete(previous);
    previous = trade;
    if (trade.type !== 'sell' || unitsE2 === 0) return;
    // An order placed on a day off did not know of the income that came before it was dealt.
    let leftE2 = sellableE2 + unitsE2;
    for (
      let earlier = place - 1;
      postings[earlier]?.kind === 'income' && postings[earlier].day > orderDay(trade);
      earlier--
    )
      leftE2 -= postings[earlier].unitsE2;
    if (leftE2 <= 0) sells.add(trade);
  });
  return sells;
}

function asSellAll(sell: LedgerTrade): LedgerTrade {
  return { ...sell, isSellAll: true, units: null, amount: isAmountDerivable(sell) ? null : sell.amount };
}

function onDealingDay(trade: LedgerTrade, market: FundMarket): LedgerTrade {
  if (!isLegacy(trade) || trade.importedAt === undefined || !trade.nav || !isOrder(tradeKind(trade))) return trade;
  const dealing = dealingAtNav(market, orderDay(trade), trade.nav);
  return dealing && dealing.day < orderDay(trade)
    ? { ...trade, date: isoDate(dealing.day), afterCutoff: false }
    : trade;
}

function promptedExDate(trade: LedgerTrade): string | undefined {
  return trade.type === 'dividend' && isLegacy(trade) ? PROMPTED_ID.exec(trade.id)?.[1] : undefined;
}

type Group = readonly PositionTrades[];

/** The same group if no trade changes. */
function mapTrades(group: Group, convert: (trade: LedgerTrade, place: number) => LedgerTrade): Group {
  const converted = group.map((own, place) => ({ ...own, trades: own.trades.map((trade) => convert(trade, place)) }));
  const isSame = converted.every(({ trades }, place) => trades.every((trade, at) => trade === group[place].trades[at]));
  return isSame ? group : converted;
}

function withSellAll(group: Group): Group {
  const sells = group.map(emptyingSells);
  return mapTrades(group, (trade, place) => (sells[place].has(trade) ? asSellAll(trade) : trade));
}

/** An imported trade may be dated by its confirmation. It stays so if moving it would leave a sell short of units. */
function withDealingDays(group: Group): Group {
  const moved = mapTrades(group, (trade, place) => onDealingDay(trade, group[place].market));
  const isOversold = ({ counts }: Position): boolean => counts.oversold > 0;
  return moved !== group && foldPositions(moved).some(isOversold) ? group : moved;
}

/** A dividend from the one-tap prompt was the app's own figure. Once that is out of date, only its choice counts. */
function withPromptedChoices(group: Group): Group {
  const asChoices = mapTrades(group, (trade) => {
    const exDate = promptedExDate(trade);
    return exDate ? asChoice(trade, exDate) : trade;
  });
  if (asChoices === group) return group;
  const positions = foldPositions(asChoices);
  return mapTrades(group, (trade, place) => {
    const exDate = promptedExDate(trade);
    const payout = exDate && positions[place].payouts.find(({ exDay }) => exDay === epochDay(exDate));
    const isCurrent = payout && !payout.record && isAbout(trade.amount ?? 0, payout, SAME_AS_PROMPTED_SHARE);
    return exDate && !isCurrent ? asChoice(trade, exDate) : trade;
  });
}

export function upgraded(group: Group): Group {
  if (!group.some(({ trades }) => trades.some(isLegacy))) return group;
  return withPromptedChoices(withDealingDays(withSellAll(group)));
}

/**
 * Whether an old sell was "Sell all" is read from the old trades around it. These are the sells of one fund whose
 * reading a change to those trades would flip, as they must be stored with that change.
 */
export function sellsToUpgrade(
  before: readonly LedgerTrade[],
  after: readonly LedgerTrade[],
  market: FundMarket,
): LedgerTrade[] {
  const [was, is] = [before, after].map((trades) => {
    const own = trades.filter((trade) => trade.fundCode === market.fund.code && isLegacy(trade));
    const accounts = [...groupBy(own, (trade) => trade.accountId)];
    return new Set(
      accounts.flatMap(([accountId, each]) => [...emptyingSells({ market, accountId, trades: each, buyRateE8: 0 })]),
    );
  });
  return after
    .filter((trade) => was.has(trade) !== is.has(trade) && before.includes(trade))
    .map((sell) => ({ ...(was.has(sell) ? asSellAll(sell) : sell), schema: TRADE_SCHEMA }));
}
