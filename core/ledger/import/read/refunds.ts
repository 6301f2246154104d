import { groupBy } from '../../../common/collections/groupBy';
import { epochDay, isoDate } from '../../../common/dates';
import type { Fen } from '../../../common/money';
import { tradeKind } from '../../model/trade';
import { saysPartlyRefunded } from '../cells/typeWords';
import type { FileRow, FileTrade } from './rows';

/** A refund follows its buy within a few trading days, which a long holiday stretches to this many days. */
const MAX_REFUND_DAYS = 14;

/** How many of a holding's latest buys a refund is compared with, so that a file full of refunds stays quick. */
const MAX_COMPARED_BUYS = 50;

function isBuyOrRefund(row: FileRow): row is FileTrade {
  return 'terms' in row && tradeKind(row.terms) === 'buy';
}

/** Without times, a day's refunds come after its buys. */
function inTimeOrder(rows: readonly FileTrade[]): FileTrade[] {
  return rows
    .map((row) => ({ row, day: epochDay(row.terms.date), rank: row.type.isVoid ? 1 : 0 }))
    .sort((a, b) => a.day - b.day || a.row.seconds - b.row.seconds || a.rank - b.rank)
    .map(({ row }) => row);
}

/** 申购撤单 may be the cancelled order itself. It is a refund if its money went the other way than a buy's. */
function isRefund({ type, hasMinus }: FileTrade, lastBuy: FileTrade | undefined): boolean {
  return type.isRefund ?? (!!type.isVoid && !!lastBuy && hasMinus !== lastBuy.hasMinus);
}

/** What the buy's own row already says did not go through. */
function unfilledFen({ voidError, terms, figures }: FileTrade): Fen {
  return voidError ? (terms.amount ?? 0) : figures.appliedAmount - (terms.amount ?? 0);
}

/** A buy that fell short by just that sum, or else the latest one of that sum, or else the latest larger one. */
function refundedBuy({ terms: { amount, date } }: FileTrade, earlierBuys: readonly FileTrade[]): FileTrade | undefined {
  if (!amount) return undefined;
  const firstDate = isoDate(epochDay(date) - MAX_REFUND_DAYS);
  const recent = earlierBuys.slice(-MAX_COMPARED_BUYS).filter(({ terms }) => terms.date >= firstDate);
  // A buy with confirmed units went through as it is written.
  const unconfirmed = recent.filter(({ terms }) => terms.units === null);
  return (
    recent.findLast((buy) => unfilledFen(buy) === amount) ??
    unconfirmed.findLast(({ terms }) => terms.amount === amount) ??
    unconfirmed.findLast(({ terms }) => (terms.amount ?? 0) > amount)
  );
}

/** The buy as a statement would list it: cancelled, or applied for in full and filled in part. */
function afterRefund(buy: FileTrade, refundFen: Fen): FileTrade {
  const { voidError } = buy;
  const isCancelled = !!voidError && !(voidError.of === 'cell' && saysPartlyRefunded(voidError.text));
  if (isCancelled || unfilledFen(buy) === refundFen) return buy;
  const paidFen = buy.terms.amount ?? 0;
  if (paidFen === refundFen) return { ...buy, voidError: { of: 'row', reason: 'refunded' } };
  const figures = { ...buy.figures, appliedAmount: paidFen };
  return { ...buy, figures, voidError: null, terms: { ...buy.terms, amount: paidFen - refundFen } };
}

/** A bill lists the money that came back from a buy as a line of its own. This takes it off that buy. */
export function withRefundsApplied(rows: readonly FileRow[]): readonly FileRow[] {
  if (!rows.some((row) => 'terms' in row && row.type.isVoid)) return rows;
  const changed = new Map<FileRow, FileRow>();
  const byHolding = groupBy(rows.filter(isBuyOrRefund), ({ terms, accountName }) => `${terms.fundCode} ${accountName}`);
  for (const own of [...byHolding.values()].filter((each) => each.some(({ type }) => type.isVoid))) {
    const buys: FileTrade[] = [];
    for (const row of inTimeOrder(own)) {
      if (!isRefund(row, buys.at(-1))) {
        buys.push(row);
        continue;
      }
      const { line, terms } = row;
      const buy = refundedBuy(row, buys);
      changed.set(row, buy ? { line, reason: 'refund' } : { line, error: { of: 'row', reason: 'refundWithoutBuy' } });
      if (!buy) continue;
      changed.set(buy, afterRefund(buy, terms.amount ?? 0));
      buys.splice(buys.lastIndexOf(buy), 1);
    }
  }
  return rows.map((row) => changed.get(row) ?? row);
}
