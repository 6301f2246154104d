import { groupBy } from '../../../common/collections/groupBy';
import type { IsoDate } from '../../../common/dates';
import type { ReplayInputs } from '../../accounting/replay';
import { chooseDividends } from '../../model/dividendChoice';
import { holdingKey, type LedgerTrade } from '../../model/trade';
import { refuse, type Entry } from './entries';
import { checkSells } from './oversells';

/** A sell is over the holding, but would not be if the holding's dividends were reinvested. */
export interface ReinvestQuestion {
  about: 'reinvested';
  holding: string;
  fundCode: string;
  date: IsoDate;
}

interface Reinvestment {
  question: ReinvestQuestion;
  /** What a yes adds, shown under the sell's line. */
  choice: Entry;
}

export interface SettledSells {
  questions: ReinvestQuestion[];
  addedChoices: Entry[];
  /** Sells of the ledger that the confirmed figures leave a fraction of a unit short, as "Sell all". */
  changedSells: LedgerTrade[];
}

/** The rows that would add or change a trade, each with that trade. */
function changesOf(entries: readonly Entry[]): { entry: Entry; trade: LedgerTrade }[] {
  return entries
    .filter(({ outcome }) => !outcome || (outcome.status === 'updated' && !outcome.isCancelled))
    .map((entry) => ({ entry, trade: entry.outcome?.status === 'updated' ? entry.outcome.trade : entry.trade }));
}

function reinvestmentsCovering(
  oversold: readonly Entry[],
  changes: readonly LedgerTrade[],
  ledger: ReplayInputs,
): Reinvestment[] {
  const pays = ({ trade }: Entry): boolean =>
    !!ledger.markets.get(trade.fundCode)?.fund.series.events.some(({ dividendE8 }) => dividendE8 > 0);
  const sellsByHolding = [...groupBy(oversold.filter(pays), ({ trade }) => holdingKey(trade))];
  if (sellsByHolding.length === 0) return [];
  const tradesByHolding = groupBy([...ledger.trades, ...changes], holdingKey);
  const tried = sellsByHolding.flatMap(([holding, sells]) => {
    const trades = tradesByHolding.get(holding) ?? [];
    const { createdAt, importedAt } = sells[0].trade;
    const [{ item }] = chooseDividends(trades, 'reinvest', trades.map(({ date }) => date).sort()[0], createdAt);
    return trades.some(({ id }) => id === item.id) ? [] : { holding, sells, trade: { ...item, importedAt } };
  });
  const { refused } = checkSells([...tried.map(({ trade }) => trade), ...changes], ledger);
  return tried.flatMap(({ holding, sells, trade }) => {
    const covered = sells.find((sell) => !refused.has(sell.trade.id));
    if (!covered) return [];
    const { fundCode, date } = covered.trade;
    return { question: { about: 'reinvested', holding, fundCode, date }, choice: { ...covered, trade, outcome: null } };
  });
}

/** Refuses the rows that would leave a sell without its units. `wasReinvested` has the user's answers so far. */
export function settleSells(
  entries: readonly Entry[],
  ledger: ReplayInputs,
  wasReinvested: (question: ReinvestQuestion) => boolean | undefined,
): SettledSells {
  const changes = changesOf(entries);
  const trades = changes.map(({ trade }) => trade);
  const asWritten = checkSells(trades, ledger);
  const oversold = entries.filter(({ trade, outcome }) => !outcome && asWritten.refused.has(trade.id));
  const reinvestments = reinvestmentsCovering(oversold, trades, ledger);
  const addedChoices = reinvestments.filter(({ question }) => wasReinvested(question)).map(({ choice }) => choice);
  const choices = addedChoices.map(({ trade }) => trade);
  const { accepted, refused } = choices.length > 0 ? checkSells([...choices, ...trades], ledger) : asWritten;

  changes.forEach(({ entry, trade: { id } }) => {
    const trade = accepted.get(id);
    const posting = refused.get(id);
    accepted.delete(id);
    if (posting) refuse(entry, { of: 'sell', posting, isOwn: posting.trade.id === id });
    else if (trade && entry.outcome?.status === 'updated') entry.outcome.trade = trade;
    else if (trade) entry.trade = trade;
  });
  return {
    questions: reinvestments
      .map(({ question }) => question)
      .filter((question) => wasReinvested(question) === undefined),
    addedChoices,
    changedSells: [...accepted.values()].filter((trade) => trade.isSellAll),
  };
}
