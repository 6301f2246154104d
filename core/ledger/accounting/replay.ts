import { groupBy } from '../../common/collections/groupBy';
import type { FundMarket } from '../../market/dealing';
import type { LedgerTrade } from '../model/trade';
import { matchByDate } from './dividends';
import { eventsOf, payoutsOf } from './events';
import { addPosting, emptyPosition, type Position } from './position';
import { postingOf } from './postingRules';

export function replay(trades: readonly LedgerTrade[], market: FundMarket): Position {
  const position = emptyPosition(market, trades[0].accountId, payoutsOf(market));
  matchByDate(position.payouts, trades);
  for (const event of eventsOf(trades, market, position.payouts)) {
    const posting = postingOf(position, event);
    if (posting) addPosting(position, posting);
  }
  return position;
}

/** Each account has its own units and its own average cost, as each platform does. */
export function replayAccounts(fundTrades: readonly LedgerTrade[], market: FundMarket): Position[] {
  return [...groupBy(fundTrades, (trade) => trade.accountId).values()].map((trades) => replay(trades, market));
}
