import { dealingFor, type FundMarket } from '../../../market/dealing';
import type { NavE4, UnitsE2 } from '../../../common/money';
import { expectedUnitsE2, orderDay, type LedgerTrade } from '../../model/trade';
import { leavesOutFee } from './figures';

/** Why a new row deserves a look. It is imported as written all the same. */
export type Warning = { about: 'fee' } | { about: 'units'; unitsE2: UnitsE2 } | { about: 'nav'; navE4: NavE4 };

/** A confirmation dated a day or two after its trade explains less than this. */
const MAX_NAV_GAP_SHARE = 0.2;

export function warningOf(trade: LedgerTrade, market: FundMarket | undefined): Warning | null {
  const { amount, units, nav, fee } = trade;
  if (amount && units && nav && fee && leavesOutFee({ amount, units, nav, fee })) return { about: 'fee' };
  const unitsE2 = expectedUnitsE2(trade);
  if (unitsE2 !== null) return { about: 'units', unitsE2 };
  const navE4 = market && dealingFor(market, orderDay(trade))?.navE4;
  return navE4 && trade.nav && Math.abs(trade.nav - navE4) > MAX_NAV_GAP_SHARE * navE4 ? { about: 'nav', navE4 } : null;
}
