import { useState } from 'react';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { savedVersion } from '@/core/ledger/sync/merge';
import { pendingTradesOf, suggestTrades, type Suggestion } from '@/core/ledger/target/suggestion';
import { newId } from '@/lib/common/ids';
import { toast } from '@/lib/common/toast';
import { commitLedger } from '@/stores/ledger/commit';
import type { AsyncAction } from '../common/useAsyncAction';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';
import type { TargetView } from './useAccountTarget';

export const TRADE_MODES = ['buyAndSell', 'buyOnly'] as const;

interface SuggestionEntry {
  newCash: string;
  mode: (typeof TRADE_MODES)[number];
}

export interface SuggestionForm extends SuggestionEntry {
  cashError: string | undefined;
  /** Null while the account is loading, or the new cash cannot be read. */
  suggestion: Suggestion | null;
  recording: AsyncAction;
  change: (typed: Partial<SuggestionEntry>) => void;
}

export function useSuggestion(view: TargetView | null | undefined): SuggestionForm {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<SuggestionEntry>({ newCash: '', mode: 'buyAndSell' });
  const change = (typed: Partial<SuggestionEntry>): void => setEntry((before) => ({ ...before, ...typed }));
  const newCashFen = readNumber('amount', entry.newCash.trim() || '0', true) ?? 0;
  const options = { maySell: entry.mode === 'buyAndSell', buyFeeShareBp: view?.account.buyFeeShareBp };
  const suggestion =
    view && typeof newCashFen === 'number' ? suggestTrades(view.projection, { ...options, newCashFen }) : null;

  const recording = useWrite(
    async (user) => {
      if (!view || !suggestion) return;
      const { account, projection } = view;
      const identity = { id: newId(), accountId: account.id, createdAt: Date.now() };
      const trades = pendingTradesOf(suggestion.trades, projection.dealingDay, identity);
      await commitLedger(user, { trades: trades.map(savedVersion), shown: [account] });
      change({ newCash: '' });
      toast(t('target.recorded', { count: trades.length }));
    },
    { showsError: true },
  );
  const cashError = typeof newCashFen === 'string' ? t(`error.${newCashFen}`, { decimals: 2 }) : undefined;
  return { ...entry, cashError, suggestion, recording, change };
}
