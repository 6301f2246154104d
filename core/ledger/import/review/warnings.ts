import { dealingFor, type FundMarket } from '../../../market/dealing';
import { expectedUnitsE2, orderDay } from '../../model/trade';
import { leavesOutFee } from '../read/tradeTerms';
import type { Warning } from '../rowOutcomes';
import type { Entry } from './entries';

/** A confirmation dated a day or two after its trade explains less than this. */
const MAX_NAV_GAP_SHARE = 0.2;

export function warningOf({ trade, row }: Entry, market: FundMarket | undefined): Warning | null {
  const { amount, units, nav, fee } = trade;
  const { value, cost, unitCost, profit, appliedAmount } = row.figures;
  if (row.subject.hasOtherName && market?.fund.terms.buyStatus !== 'exchange')
    return { about: 'name', name: row.subject.fundName };
  if (trade.isOpening && !(row.terms.amount || value || cost || unitCost || profit || appliedAmount))
    return { about: 'noCost' };
  if (amount && units && nav && fee && leavesOutFee({ amount, units, nav, fee })) return { about: 'fee' };
  const unitsE2 = expectedUnitsE2(trade);
  if (unitsE2 !== null) return { about: 'units', unitsE2 };
  const navE4 = market && nav && dealingFor(market, orderDay(trade))?.navE4;
  return navE4 && Math.abs(nav - navE4) > MAX_NAV_GAP_SHARE * navE4 ? { about: 'nav', navE4 } : null;
}
