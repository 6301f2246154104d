import type { TradeEntry } from '@/core/ledger/model/tradeEntry';
import { useSession } from '../user/session';

// A browser's back button closes the form with no chance to ask, so what was typed waits here for the form's return.
let unfinished: { formKey: string; entry: TradeEntry } | null = null;

function keyOf(blank: TradeEntry): string {
  return [useSession.getState().account?.uid, blank.fundCode, blank.type, blank.accountId].join();
}

export function saveTradeDraft(blank: TradeEntry, entry: TradeEntry): void {
  unfinished = { formKey: keyOf(blank), entry };
}

export function discardTradeDraft(): void {
  unfinished = null;
}

/** What this user left in this same form, or else the blank one. */
export function withTradeDraft(blank: TradeEntry): TradeEntry {
  return unfinished?.formKey === keyOf(blank) ? unfinished.entry : blank;
}
