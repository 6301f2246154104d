import { isoDate, type EpochDay, type IsoDate } from '../../common/dates';
import type { Fen } from '../../common/money';
import { savedVersion, deletedVersion, type Version } from '../sync/merge';
import { TRADE_SCHEMA, type DividendChoice, type LedgerTrade } from './trade';

const NO_FIGURES = { amount: null, units: null, nav: null, fee: 0 };

/** A recorded dividend as only the choice that it shows. The replay ignores the figures that it keeps. */
export function asChoice(record: LedgerTrade, exDate: IsoDate): LedgerTrade {
  return { ...record, date: exDate, dividendChoice: record.units === 0 ? 'cash' : 'reinvest' };
}

/**
 * The changes that make a holding take its dividends one way from a date on. They remove its later choices, which would
 * otherwise win. The id is the same on every device, so two that both choose store one choice.
 */
export function chooseDividends(
  holdingTrades: readonly LedgerTrade[],
  dividendChoice: DividendChoice,
  date: IsoDate,
  nowMs: number,
): Version<LedgerTrade>[] {
  const [{ fundCode, accountId }] = holdingTrades;
  const id = `choice-${fundCode}-${date}-${accountId}`;
  const choice: LedgerTrade = {
    id,
    createdAt: nowMs,
    schema: TRADE_SCHEMA,
    fundCode,
    accountId,
    type: 'dividend',
    date,
    afterCutoff: false,
    dividendChoice,
    ...NO_FIGURES,
  };
  const later = holdingTrades.filter((trade) => trade.dividendChoice && trade.date >= date && trade.id !== id);
  return [savedVersion(choice), ...later.map(deletedVersion)];
}

/** Gives up a recorded dividend's own figure for the calculated one, and keeps only the way in which it was taken. */
export function asCalculated(record: LedgerTrade, payout: { exDay: EpochDay; earnedFen: Fen }): Version<LedgerTrade> {
  if (payout.earnedFen === 0) return deletedVersion(record);
  return savedVersion({ ...asChoice(record, isoDate(payout.exDay)), ...NO_FIGURES, schema: TRADE_SCHEMA });
}
