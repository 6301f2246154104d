import { chartedPeriod } from '../../funds/analysis/fundPeriod';
import { downsampledIndexes, returnsOver } from '../../funds/charts';
import { comparedReturns } from '../../funds/comparison';
import { PERIOD_MONTHS, type Fund } from '../../funds/fund';
import type { FundMarket } from '../../market/dealing';
import { curveOf, growthCurve, lastValueOf, type Curve } from '../../market/growth';
import { packCurve, unpackCurve, type PackedCurve } from '../../market/packedCurve';
import { drawdownsOf } from '../../market/risk';
import { runBacktest, testableFund } from '../../portfolios/backtest/backtest';
import { runDca } from '../../portfolios/dca/dca';
import { mixOf } from '../../portfolios/portfolio';
import type { PortfolioRecord } from '../../portfolios/record/record';
import { afterFeesOf } from '../../portfolios/simulation/afterFees';
import { fundCodesOfEvidence, mixOfEvidence, type Evidence, type EvidenceOf } from './evidence';

/** In the order that a card shows them. All are fractions. */
export const CARD_FIGURES = ['return', 'afterFees', 'maxDrawdown', 'worstReturn'] as const;

export type CardFigure = (typeof CARD_FIGURES)[number];

/** A post's `card`, which the server works out once from its `evidence`. */
export interface EvidenceCard {
  /** The fund's or the portfolio's name. It is empty for several funds, and while a portfolio is hidden. */
  title: string;
  figures: Partial<Record<CardFigure, number | null>>;
  /** Returns, thinned to what a card can draw. Only a comparison has several lines, and names them. */
  lines: { name: string; curve: PackedCurve }[];
  mix: { name: string; weightBp: number }[];
  /** Of a DCA plan's instalment. */
  currency?: string;
  /** What the feed calls itself, so that sample data never passes for real. */
  feedLabel?: string | null;
}

/** What a card's figures come from. */
export interface EvidenceSources {
  /** In the order of `fundCodesOf`. A fund that the market lacks is left out. */
  markets: readonly FundMarket[];
  /** Of the fund that `managedFundCodeOf` names. */
  profile?: Pick<Fund, 'inception' | 'managers'> | null;
  pePercentiles?: Curve;
  record?: PortfolioRecord | null;
}

const CHART_COLUMNS = 60;
const CURVE_DECIMALS = 6;

function lineOf({ days, values }: Curve, name = ''): EvidenceCard['lines'][number] {
  const rows = days.length === 0 ? [] : downsampledIndexes(values, CHART_COLUMNS);
  const thinned = { days: rows.map((row) => days[row]), values: rows.map((row) => values[row]) };
  return { name, curve: packCurve(thinned, CURVE_DECIMALS) };
}

function returnsOf(growth: Curve): Curve {
  return curveOf(growth.days, (_, row) => growth.values[row] - 1);
}

function backtestCard(evidence: EvidenceOf<'backtest'>, { markets }: EvidenceSources): EvidenceCard | null {
  const mix = mixOfEvidence(evidence);
  const funds = markets.map(({ fund, calendar }) => testableFund(fund, calendar));
  const { backtest } = runBacktest({ ...evidence, mix }, funds);
  if (!backtest) return null;
  const { cumulativeReturn, maxDrawdown } = backtest.performance;
  return {
    title: '',
    figures: { return: cumulativeReturn, afterFees: knownAfterFees(afterFeesOf(backtest)), maxDrawdown },
    lines: [lineOf(returnsOf(backtest.curve))],
    mix: mix.map(({ weight }, place) => ({ name: markets[place].fund.name, weightBp: weight })),
  };
}

/** A card has no room to name the funds whose fees the feed lacks, so it then leaves the figure blank. */
export function knownAfterFees(afterFees: {
  return: number | null;
  codesWithoutFees: readonly string[];
}): number | null {
  return afterFees.codesWithoutFees.length === 0 ? afterFees.return : null;
}

function dcaCard(
  evidence: EvidenceOf<'dca'>,
  { markets: [market], pePercentiles }: EvidenceSources,
): EvidenceCard | null {
  const { dca } = runDca(evidence, market, pePercentiles);
  if (!dca || (evidence.indexCode !== null && !pePercentiles)) return null;
  const { value, invested } = dca.curves;
  const returns = curveOf(value.days, (_, row) => invested.values[row] && value.values[row] / invested.values[row] - 1);
  return {
    title: market.fund.name,
    currency: market.fund.terms.currency,
    figures: { return: dca.return, afterFees: dca.afterFees.return, worstReturn: dca.worstReturn },
    lines: [lineOf(returns)],
    mix: [],
  };
}

function fundCard({ period }: EvidenceOf<'funds'>, { markets, profile = null }: EvidenceSources): EvidenceCard | null {
  const [{ fund, calendar }] = markets;
  const growth = growthCurve(fund.type, fund.series);
  const returns = returnsOver(growth, chartedPeriod(period, growth, calendar, profile).days);
  if (!returns) return null;
  const maxDrawdown = Math.max(...drawdownsOf(Float64Array.from(returns.values, (each) => 1 + each)));
  return {
    title: fund.name,
    figures: { return: lastValueOf(returns), ...(fund.type !== 'money' && { maxDrawdown }) },
    lines: [lineOf(returns)],
    mix: [],
  };
}

function comparisonCard({ period }: EvidenceOf<'funds'>, markets: readonly FundMarket[]): EvidenceCard | null {
  if (period === 'ytd' || period === 'manager') return null;
  const growths = markets.map(({ fund }) => growthCurve(fund.type, fund.series));
  const { returns } = comparedReturns(growths, markets[0].calendar, PERIOD_MONTHS[period]);
  const lines = returns.flatMap((each, place) => (each ? lineOf(each.curve, markets[place].fund.name) : []));
  return lines.length === 0 ? null : { title: '', figures: {}, lines, mix: [] };
}

function portfolioCard({ record }: EvidenceSources): EvidenceCard | null {
  if (!record?.isPublic) return null;
  const { name, cumulativeReturn, returnAfterFees, codesWithoutFees, performance, curve, target, fundNames } = record;
  return {
    title: name,
    figures: {
      return: cumulativeReturn,
      afterFees: knownAfterFees({ return: returnAfterFees, codesWithoutFees }),
      maxDrawdown: performance?.maxDrawdown ?? null,
    },
    lines: [lineOf(returnsOf(unpackCurve(curve)))],
    mix: mixOf(target).map(({ fundCode, weight }) => ({ name: fundNames[fundCode] ?? fundCode, weightBp: weight })),
  };
}

/** Null if the inputs give no result, as for an unknown fund, dates outside its history or a private portfolio. */
export function cardOf(evidence: Evidence, sources: EvidenceSources): EvidenceCard | null {
  const { markets } = sources;
  if (markets.length < fundCodesOfEvidence(evidence).length) return null;
  switch (evidence.kind) {
    case 'backtest':
      return backtestCard(evidence, sources);
    case 'dca':
      return dcaCard(evidence, sources);
    case 'funds':
      return markets.length === 1 ? fundCard(evidence, sources) : comparisonCard(evidence, markets);
    case 'portfolio':
      return portfolioCard(sources);
  }
}
