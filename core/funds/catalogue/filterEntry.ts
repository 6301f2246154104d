import { E2, roundScaled } from '../../common/money';
import { keysOf, recordOf } from '../../common/collections/records';
import { readTypedNumber, type NumberError } from '../../common/typedNumber';
import { LIMITS, limitsOn, type FundFilter, type Limit, type ScreenFigure } from './screener';

/** The filter form, as typed. */
export type FilterEntry = Omit<FundFilter, 'limits'> & Record<Limit, string>;

export type LimitErrors = Partial<Record<Limit, NumberError | 'minAboveMax' | 'overHundred'>>;

export const RETURN_FIGURES = ['return6m', 'returnYtd', 'return1y', 'return3y', 'return5y'] as const;
export const SIGNED_FIGURES: readonly ScreenFigure[] = [...RETURN_FIGURES, 'sharpe'];

/** Typed in percent. The catalogue has fees in percent too, and the others as fractions. */
const FRACTION_FIGURES = [...RETURN_FIGURES, 'maxDrawdown'] as const;
const PERCENT_FIGURES = [...FRACTION_FIGURES, 'yearlyFeePct', 'buyFeePct'] as const;
const MINUS = /^\s*[-−－]/;

export function isPercentFigure(figure: ScreenFigure): figure is (typeof PERCENT_FIGURES)[number] {
  return PERCENT_FIGURES.some((each) => each === figure);
}

/** How many of the form's units make one of the catalogue's. Size is typed in billions, or in Chinese in yi. */
function typedPerOne(limit: Limit, sizeUnitsPerBn: number): number {
  const { figure } = LIMITS[limit];
  if (figure === 'sizeBn') return sizeUnitsPerBn;
  return FRACTION_FIGURES.some((each) => each === figure) ? E2 : 1;
}

export function entryOfFilter({ limits, ...rest }: FundFilter, sizeUnitsPerBn: number): FilterEntry {
  const textOf = (limit: Limit): string => {
    const value = limits[limit];
    return value === undefined ? '' : String(roundScaled(value * typedPerOne(limit, sizeUnitsPerBn), E2) / E2);
  };
  return { ...rest, ...recordOf(keysOf(LIMITS), textOf) };
}

/** The filter has the limits that could be read. */
export function readFilterEntry(
  entry: FilterEntry,
  sizeUnitsPerBn: number,
): { filter: FundFilter; errors: LimitErrors } {
  const limits: FundFilter['limits'] = {};
  const errors: LimitErrors = {};
  for (const limit of keysOf(LIMITS).filter((each) => entry[each].trim() !== '')) {
    const { figure } = LIMITS[limit];
    const isNegative = SIGNED_FIGURES.includes(figure) && MINUS.test(entry[limit]);
    const unit = isPercentFigure(figure) ? 'percent' : 'plain';
    const { scaled, error } = readTypedNumber(isNegative ? entry[limit].replace(MINUS, '') : entry[limit], 2, unit);
    if (error) errors[limit] = error;
    else if ((figure === 'score' || figure === 'maxDrawdown') && scaled > 100 * E2) errors[limit] = 'overHundred';
    else limits[limit] = (isNegative ? -scaled : scaled) / (E2 * typedPerOne(limit, sizeUnitsPerBn));

    const [min] = limitsOn(figure);
    if ((limits[min] ?? -Infinity) > (limits[limit] ?? Infinity)) errors[min] = 'minAboveMax';
  }
  const { type, category, riskPeriod, includesSilent } = entry;
  return { filter: { type, category, riskPeriod, includesSilent, limits }, errors };
}
