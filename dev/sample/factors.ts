import { randomFor } from './random';
import { SECTORS } from './words';

/** The daily moves that every fund and index shares, one for each trading day. */
export interface Factors {
  market: number[];
  /** Each sector's return over the market's. */
  sectors: number[][];
  overseas: number[];
  bond: number[];
  bondYieldPct: number[];
}

const BOND_DURATION_YEARS = 3;

/** Returns with calm and stormy spells, of a price that wanders from its trend and is slowly pulled back. */
function returnsOf(subject: string, dayCount: number, yearlyTrend: number, dailyVolatility: number): number[] {
  const { normal } = randomFor(subject);
  let storminess = 0;
  let aboveTrend = 0;
  return Array.from({ length: dayCount }, () => {
    storminess = 0.97 * storminess + 0.08 * normal();
    const move = dailyVolatility * Math.exp(storminess) * normal() - 0.003 * aboveTrend;
    aboveTrend += move;
    return Math.expm1(yearlyTrend / 252 + move);
  });
}

export function factorsOver(dayCount: number): Factors {
  const { normal } = randomFor('bond yield');
  let yieldPct = 3.6;
  const bondYieldPct = Array.from({ length: dayCount }, () => (yieldPct += 0.002 * (2.6 - yieldPct) + 0.02 * normal()));
  return {
    market: returnsOf('market', dayCount, 0.06, 0.01),
    sectors: SECTORS.map((sector) => returnsOf(sector.initials, dayCount, 0, 0.006)),
    overseas: returnsOf('overseas', dayCount, 0.09, 0.009),
    bond: bondYieldPct.map(
      (now, dayIndex) => (now / 252 - BOND_DURATION_YEARS * (now - (bondYieldPct[dayIndex - 1] ?? now))) / 100,
    ),
    bondYieldPct,
  };
}
