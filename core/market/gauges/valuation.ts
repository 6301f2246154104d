import type { IsoDate } from '../../common/dates';
import { curveOf, freshValueOn, lastDateOf, type Curve } from '../growth';
import { recordOf } from '../../common/collections/records';
import { rollingPercentiles, shortHistorySince } from './percentiles';

export const VALUATION_MEASURES = ['pe', 'pb', 'divYield'] as const;

export type ValuationMeasure = (typeof VALUATION_MEASURES)[number];

export function measureKindOf(measure: ValuationMeasure): 'ratio' | 'yield' {
  return measure === 'divYield' ? 'yield' : 'ratio';
}

const VALUATION_FIGURES = [...VALUATION_MEASURES, 'pePct', 'pbPct', 'divYieldPct'] as const;

export type ValuationFigure = (typeof VALUATION_FIGURES)[number];

/** An index's rows in the feed. Each curve has only the days that are not blank. */
export type IndexCurves = Record<'close' | 'turnoverBn' | ValuationMeasure, Curve>;

/** `indices/{code}` holds it with its curves packed. */
export interface IndexHistory<Series = Curve> {
  code: string;
  name: string;
  curves: Record<'close' | ValuationFigure, Series>;
}

/** A row of `market/valuations`: an index on its latest day. */
export interface IndexValuation extends Record<ValuationFigure, number | null> {
  indexCode: string;
  name: string;
  date: IsoDate | null;
  /** The measures whose percentiles are of fewer than ten years. */
  shortHistories: ValuationMeasure[];
}

/** A PE or PB at or below zero comes of losses, and says nothing of price. */
export function positiveOnly({ days, values }: Curve): Curve {
  return curveOf(days, (_, row) => (values[row] > 0 ? values[row] : null));
}

/** A ratio at or below zero stays in its curve, so that the last positive one does not pass for the latest. */
export function valuationCurves({ close, pe, pb, divYield }: IndexCurves): IndexHistory['curves'] {
  return {
    close,
    pe,
    pb,
    divYield,
    pePct: rollingPercentiles(positiveOnly(pe)),
    pbPct: rollingPercentiles(positiveOnly(pb)),
    divYieldPct: rollingPercentiles(divYield),
  };
}

/** Valuations often come a day after the close, so the row is of the last day that has one. */
export function latestValuation({ code, name, curves }: IndexHistory): IndexValuation {
  const days = VALUATION_MEASURES.flatMap((measure) => curves[measure].days.slice(-1)).sort((a, b) => a - b);
  const shown = { ...curves, pe: positiveOnly(curves.pe), pb: positiveOnly(curves.pb) };
  return {
    indexCode: code,
    name,
    date: lastDateOf({ days }),
    ...recordOf(VALUATION_FIGURES, (figure) => freshValueOn(shown[figure], days[days.length - 1])),
    shortHistories: VALUATION_MEASURES.filter((measure) => shortHistorySince(curves[measure]) !== null),
  };
}
