import { latestDate, type EpochDay, type IsoDate } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { YUAN, type Fen } from '../../common/money';
import { periodDays } from '../../funds/figures';
import type { Calendar } from '../../market/calendar';
import { marketsByCode, type FundMarket } from '../../market/dealing';
import { lastDateOf } from '../../market/growth';
import { isSilent } from '../../market/status';
import type { Mix } from '../../portfolios/mix';
import type { Lot } from '../accounting/lots';
import type { Position } from '../accounting/position';
import { replay, type ReplayInputs } from '../accounting/replay';
import { fundCodesOf } from '../model/trade';
import { marketValueFen } from '../reports/valuation';

/** A fund that the account holds, or that its target names. */
export interface ProjectedHolding {
  fundCode: string;
  /** In basis points. It is 0 for a fund that is not in the target. */
  weight: number;
  valueFen: Fen;
  lots: readonly Lot[];
  /** Null if no order could be priced, because the fund is unknown, has no NAV or has gone silent. */
  market: FundMarket | null;
}

/** An account as it will be once its pending trades are dealt, if no NAV moves. */
export interface Projection {
  /** The target's funds in its order, and then the others. */
  holdings: ProjectedHolding[];
  /** The target's. */
  currency: string;
  /** Held funds that are in another currency, or whose prices are not at hand. */
  leftOutCodes: string[];
  /** The fees of the trades that are waiting for a NAV. */
  pendingFeesFen: Fen;
  dealingDay: EpochDay;
}

/** Repeats a fund's latest NAV up to a day, so that a replay settles the trades that are waiting for one. */
function withNavsUntil({ fund }: FundMarket, calendar: Calendar, lastDay: EpochDay): FundMarket {
  const { days, navE4, accNavE4, incomePer10kE4, events } = fund.series;
  const addedDays = periodDays(calendar, days.at(-1) ?? lastDay, lastDay).slice(1);
  const extended = (column: number[], value = 0): number[] => column.concat(addedDays.map(() => value));
  const series = {
    days: days.concat(addedDays),
    navE4: extended(navE4, navE4.at(-1)),
    accNavE4: extended(accNavE4),
    incomePer10kE4: extended(incomePer10kE4),
    events,
  };
  return { fund: { ...fund, series }, calendar };
}

/**
 * `inputs` has one account's trades, with the markets of their funds and of the target's. Until the market date is at
 * hand, the latest NAV date of those funds stands in for it.
 */
export function projectAccount(
  inputs: ReplayInputs,
  target: Mix,
  dealingDay: EpochDay,
  marketDate?: IsoDate | null,
): Projection {
  const known = [...inputs.markets.values()];
  const knownDays = known.at(0)?.calendar ?? [];
  const calendar = knownDays.includes(dealingDay) ? knownDays : [...knownDays, dealingDay];
  const markets = marketsByCode(known.map((market) => withNavsUntil(market, calendar, dealingDay)));
  const positions = new Map(replay({ ...inputs, markets }).map((position) => [position.market.fund.code, position]));

  const latestNavDate = latestDate([marketDate, ...known.map(({ fund }) => lastDateOf(fund.series))]);
  function pricedMarket(code: string): FundMarket | null {
    const navDate = lastDateOf(inputs.markets.get(code)?.fund.series ?? { days: [] });
    return navDate === null || isSilent(navDate, calendar, latestNavDate ?? navDate)
      ? null
      : (markets.get(code) ?? null);
  }
  function pendingFeesOf({ market, postings }: Position): Fen {
    const lastNavDay = inputs.markets.get(market.fund.code)?.fund.series.days.at(-1) ?? Infinity;
    return sum(postings, ({ day, figures }) => (day > lastNavDay && figures ? figures.feeFen : 0));
  }
  function holdingOf(fundCode: string, weight: number): ProjectedHolding {
    const position = positions.get(fundCode);
    const valueFen = (position && marketValueFen(position)) ?? 0;
    return { fundCode, weight, valueFen, lots: position?.lots ?? [], market: pricedMarket(fundCode) };
  }

  const currencyOf = (code: string): string | undefined => markets.get(code)?.fund.terms.currency;
  const currency = target.map(({ fundCode }) => currencyOf(fundCode)).find(Boolean) ?? YUAN;
  const otherCodes = fundCodesOf(inputs.trades).filter(
    (code) => positions.get(code)?.unitsE2 !== 0 && !target.some(({ fundCode }) => fundCode === code),
  );
  const all = [...target, ...otherCodes.map((fundCode) => ({ fundCode, weight: 0 }))];
  const isLeftOut = (code: string): boolean =>
    markets.has(code) ? currencyOf(code) !== currency : inputs.trades.some(({ fundCode }) => fundCode === code);
  return {
    holdings: all.flatMap(({ fundCode, weight }) => (isLeftOut(fundCode) ? [] : holdingOf(fundCode, weight))),
    leftOutCodes: all.map(({ fundCode }) => fundCode).filter(isLeftOut),
    pendingFeesFen: sum([...positions], ([code, position]) => (isLeftOut(code) ? 0 : pendingFeesOf(position))),
    currency,
    dealingDay,
  };
}
