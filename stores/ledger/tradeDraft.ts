import type { TradeEntry } from '@/core/ledger/model/tradeEntry';
import { useSession } from '../user/session';

/** What the user has typed over the form's first values: in its trade, and in the buy of a switch. */
export interface TradeEdits {
  main: Partial<TradeEntry>;
  switchIn: Partial<TradeEntry>;
}

export const NO_EDITS: TradeEdits = { main: {}, switchIn: {} };

// A browser's back button closes the form with no chance to ask, so what was typed waits here for the form's return.
let draft: { formKey: string; edits: TradeEdits } | null = null;

function keyOf({ fundCode, kind, accountId, amount }: TradeEntry): string {
  return [useSession.getState().account?.uid, fundCode, kind, accountId, amount].join();
}

export function saveTradeDraft(blank: TradeEntry, edits: TradeEdits): void {
  draft = { formKey: keyOf(blank), edits };
}

export function discardTradeDraft(): void {
  draft = null;
}

/** What this user left in this same form. */
export function tradeDraftFor(blank: TradeEntry): TradeEdits {
  return draft?.formKey === keyOf(blank) ? draft.edits : NO_EDITS;
}
