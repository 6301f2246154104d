import { isoDate, type EpochDay } from '../../common/dates';
import { unitsE2For, worthFen, type Fen, type UnitsE2 } from '../../common/money';
import { confirmationDay } from '../../funds/fees';
import type { Dealing, FundMarket } from '../../market/dealing';
import { unitsAtCloseE2, type Position } from '../accounting/position';
import { linkedFundCodes, replay, type ReplayInputs } from '../accounting/replay';
import { TRADE_SCHEMA, type LedgerTrade, type TradeTerms } from '../model/trade';
import { savedVersion, withChanges, type Version } from '../sync/merge';
import { possibleExplanations, type Explanation } from './causes';
import { openingAt } from './heldEntry';

export const MEASURES = ['value', 'units'] as const;

/** What the platform shows of a holding: its value in fen, or its units in hundredths. */
export interface PlatformFigure {
  measure: (typeof MEASURES)[number];
  size: number;
  costFen?: Fen;
}

/** One fund in one account, at the NAV that the platform's figures are of. */
export interface CheckedHolding {
  market: FundMarket;
  accountId: string;
  dealing: Dealing;
  /** Its plans' instalments that wait to be confirmed. */
  due: readonly LedgerTrade[];
}

export interface Comparison {
  /** `unconfirmed`: they differ only by orders that the platform has yet to confirm. */
  verdict: 'agrees' | 'unconfirmed' | 'differs' | 'notInLedger';
  /** The platform's units less the ledger's. */
  gapE2: UnitsE2;
  explanation: Explanation | null;
  /** What makes them agree with no cause known: an adjustment, or an opening balance for a fund that the ledger lacks. */
  correction: TradeTerms | null;
}

export interface HoldingCheck {
  unitsE2: UnitsE2;
  compare: (figure: PlatformFigure) => Comparison;
}

/** A cause is likely if it leaves no more of the difference than this, or than the rounding of each trade's units. */
const MAX_UNEXPLAINED_SHARE = 0.02;

function adjustmentOf(fundCode: string, day: EpochDay, gapE2: UnitsE2): TradeTerms {
  const figures = { amount: null, units: Math.abs(gapE2), nav: null, fee: 0 };
  return {
    fundCode,
    type: gapE2 > 0 ? 'buy' : 'sell',
    date: isoDate(day),
    afterCutoff: false,
    ...figures,
    isAdjustment: true,
  };
}

/** The units that the platform would show before it confirms the last order, the last two, and so on. */
function unitsBeforeConfirmations({ postings, market }: Position, unitsE2: UnitsE2, day: EpochDay): UnitsE2[] {
  const waiting = postings.filter(
    (posting) => posting.figures?.navE4 && posting.day <= day && confirmationDay(market, posting.day) > day,
  );
  let leftE2 = unitsE2;
  return waiting.reverse().map((posting) => (leftE2 -= posting.unitsE2));
}

export function storedCorrection(
  terms: TradeTerms,
  identity: Pick<LedgerTrade, 'id' | 'accountId' | 'createdAt'>,
): Version<LedgerTrade> {
  return savedVersion({ ...terms, ...identity, schema: TRADE_SCHEMA });
}

/** Compares a holding with its platform's figure. Each possible cause is tried by replaying its correction. */
export function holdingCheckOf(
  { market, accountId, dealing, due }: CheckedHolding,
  ledger: ReplayInputs,
  nowMs: number,
): HoldingCheck {
  const { code } = market.fund;
  const linked = new Set(linkedFundCodes(ledger.trades, [code]));
  const trades = ledger.trades.filter((trade) => trade.accountId === accountId && linked.has(trade.fundCode));
  const positionWith = (changes: readonly Version<LedgerTrade>[]): Position | undefined =>
    replay({ ...ledger, trades: withChanges(trades, changes) }).find((each) => each.market.fund.code === code);
  const position = positionWith([]);
  const unitsE2 = position ? unitsAtCloseE2(position, dealing.day) : 0;

  let tried: (Explanation & { correctedE2: UnitsE2 })[] | undefined;
  function explain(held: Position, platformE2: UnitsE2, roundingE2: UnitsE2): Explanation | null {
    tried ??= possibleExplanations(held, due, dealing.day, nowMs).flatMap((explanation) => {
      const corrected = positionWith(explanation.changes);
      return corrected && corrected.counts.oversold <= held.counts.oversold
        ? { ...explanation, correctedE2: unitsAtCloseE2(corrected, dealing.day) }
        : [];
    });
    const leftE2 = ({ correctedE2 }: { correctedE2: UnitsE2 }): UnitsE2 => Math.abs(platformE2 - correctedE2);
    const gapE2 = Math.abs(platformE2 - unitsE2);
    const maxLeftE2 = Math.min(gapE2 / 4, Math.max(MAX_UNEXPLAINED_SHARE * gapE2, roundingE2 + held.postings.length));
    return (
      tried
        .filter((each) => leftE2(each) <= maxLeftE2)
        .sort((a, b) => leftE2(a) - leftE2(b))
        .at(0) ?? null
    );
  }

  function compare({ measure, size, costFen }: PlatformFigure): Comparison {
    const platformE2 = measure === 'units' ? size : unitsE2For(size, dealing.navE4);
    // A value is rounded to the fen, so it tells the units only that closely.
    const roundingE2 = measure === 'units' ? 0 : Math.max(1, unitsE2For(1, dealing.navE4));
    const isShown = (heldE2: UnitsE2): boolean => Math.abs(platformE2 - heldE2) <= roundingE2;
    const found = { gapE2: platformE2 - unitsE2, explanation: null, correction: null };
    if (isShown(unitsE2)) return { ...found, verdict: 'agrees' };
    if (!position)
      return {
        ...found,
        verdict: 'notInLedger',
        correction: openingAt(dealing, code, platformE2, costFen ?? Math.max(1, worthFen(platformE2, dealing.navE4))),
      };
    if (unitsBeforeConfirmations(position, unitsE2, dealing.day).some(isShown))
      return { ...found, verdict: 'unconfirmed' };
    const correction = adjustmentOf(code, dealing.day, found.gapE2);
    return { ...found, verdict: 'differs', explanation: explain(position, platformE2, roundingE2), correction };
  }
  return { unitsE2, compare };
}
