import { E4, E9 } from '../../common/money';
import type { NavRow } from './navRow';

/** What the accumulated NAV has shown so far. It is the NAV of one original unit plus all that unit was paid. */
export interface PayoutTrail {
  unitsPerOriginal: number;
  paidE4: number | null;
  /** False from an undeclared split on, when accNav − nav moves with the NAV and its rises are no dividends. */
  isSteady: boolean;
}

export interface Implied {
  trail: PayoutTrail;
  dividendE8: number;
  undeclaredSplit: boolean;
}

export const NO_PAYOUTS_YET: PayoutTrail = { unitsPerOriginal: 1, paidE4: null, isSteady: true };

/** Some funds publish three decimals. */
const COARSEST_NAV_STEP_E4 = 10;

export function impliedBy(row: NavRow, before: NavRow | undefined, trail: PayoutTrail): Implied {
  const unitsPerOriginal = (trail.unitsPerOriginal * row.splitE9) / E9;
  const hasAccNav = row.accNavE4 !== 0 && row.state !== 'staleAccNav';
  const paidE4 = hasAccNav ? row.accNavE4 - row.navE4 * unitsPerOriginal : trail.paidE4;
  const noiseE4 = unitsPerOriginal === 1 ? 0 : COARSEST_NAV_STEP_E4 * (1 + unitsPerOriginal);
  const isComparable = row.dividendE8 === null && row.splitE9 === E9;
  const changeE4 = isComparable && paidE4 !== null && trail.paidE4 !== null ? paidE4 - trail.paidE4 : 0;

  const fell = changeE4 < -noiseE4;
  const rose = changeE4 > noiseE4;
  const isSteady = !fell && (trail.isSteady || (!rose && row.navE4 !== before?.navE4));
  return {
    trail: { unitsPerOriginal, paidE4, isSteady },
    dividendE8: row.dividendE8 ?? (rose && isSteady ? Math.round((changeE4 * E4) / unitsPerOriginal) : 0),
    undeclaredSplit: fell && trail.isSteady,
  };
}
