import { E4, E9 } from '../../common/money';
import type { NavRow } from './navRow';

/** What the accumulated NAV has shown so far. It is the NAV of one original unit plus all that unit was paid. */
export interface PayoutTrail {
  unitsPerOriginal: number;
  paidE4: number | null;
  /** False from an undeclared split on, when accNav − nav moves with the NAV and its rises are no dividends. */
  isSteady: boolean;
}

export interface ImpliedDividend {
  trail: PayoutTrail;
  dividendE8: number;
  undeclaredSplit: boolean;
}

export const NO_PAYOUTS_YET: PayoutTrail = { unitsPerOriginal: 1, paidE4: null, isSteady: true };

/** Some funds publish three decimals. */
const COARSEST_NAV_STEP_E4 = 10;

/** Keeps the import quick when a whole history has been corrected. */
const MAX_ROWS_AHEAD = 20;

/** All that an original unit has been paid up to this row. Null when that is not known. */
function paidUpTo(
  rows: readonly NavRow[],
  index: number,
  paidBeforeE4: number | null,
  unitsPerOriginal: number,
): number | null {
  const row = rows[index];
  // The next accNav includes a dividend that is declared here, and must not imply it a second time.
  if (row.accNavE4 === 0) return row.dividendE8 ? null : paidBeforeE4;
  const paidE4Of = ({ accNavE4, navE4 }: NavRow): number => accNavE4 - navE4 * unitsPerOriginal;
  const ownE4 = paidE4Of(row);
  if (row.state !== 'staleAccNav') return ownE4;
  if (paidBeforeE4 === null) return null;

  // A corrected row still shows whether it is an ex-date, and the next uncorrected one gives the exact amount.
  const next = rows.slice(index + 1, index + 1 + MAX_ROWS_AHEAD).find(({ state }) => state !== 'staleAccNav');
  if (next?.accNavE4 && !next.dividendE8 && next.splitE9 === E9)
    return Math.abs(ownE4 - paidE4Of(next)) < Math.abs(ownE4 - paidBeforeE4) ? paidE4Of(next) : paidBeforeE4;
  return ownE4 - paidBeforeE4 > (row.correctionE4 ?? Infinity) ? ownE4 : paidBeforeE4;
}

/** `before` is the last row that loaded. */
export function impliedDividendOf(
  rows: readonly NavRow[],
  index: number,
  before: NavRow | undefined,
  trail: PayoutTrail,
): ImpliedDividend {
  const row = rows[index];
  const unitsPerOriginal = (trail.unitsPerOriginal * row.splitE9) / E9;
  const paidE4 = paidUpTo(rows, index, trail.paidE4, unitsPerOriginal);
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
