import { useTranslation } from 'react-i18next';
import { liveItems, type Version } from '@/core/ledger/sync/merge';
import { sellBrokenBy } from '@/core/ledger/accounting/oversell';
import { fundCodesOf, MAX_TRADES, type LedgerTrade } from '@/core/ledger/model/trade';
import { marketAtHand } from '@/lib/market/resources';
import { oversellText } from '@/locales/text/errors';
import { storedLedger, storeVersions } from '@/stores/ledger/ledger';
import { useSession } from '@/stores/user/session';

export interface Refusal {
  text: string;
  /** A trade being saved is itself the sell that is too large. */
  isOwnOversell?: boolean;
}

/** The one way into the ledger: every add, edit, delete, import and undo is replayed first. Null means it is stored. */
export function useTradeCommit(): (changes: readonly Version<LedgerTrade>[]) => Promise<Refusal | null> {
  const { t } = useTranslation();
  const uid = useSession((session) => session.account?.uid);

  async function commit(changes: readonly Version<LedgerTrade>[]): Promise<Refusal | null> {
    if (uid === undefined) return { text: t('account.signInToSave') };
    const trades = liveItems((await storedLedger(uid)).trades.versions);
    const changedIds = new Set(changes.map(({ item }) => item.id));
    const [before, after] = [trades.filter(({ id }) => changedIds.has(id)), liveItems(changes)];
    const growth = after.length - before.length;
    if (growth > 0 && trades.length + growth > MAX_TRADES) return { text: t('error.tooManyTrades') };

    // Moving a trade to another fund changes the history of both.
    for (const code of fundCodesOf([...before, ...after])) {
      const market = await marketAtHand(code);
      if (!market) return { text: t('error.fundNotAtHand', { code }) };
      const broken = sellBrokenBy(changes, trades, market);
      if (!broken) continue;
      const isOwnOversell = changedIds.has(broken.trade.id);
      return { text: oversellText(t, broken, isOwnOversell ? broken.trade.id : ''), isOwnOversell };
    }
    await storeVersions(uid, 'trades', changes);
    return null;
  }

  return (changes) => commit(changes).catch(() => ({ text: t('error.storageFull') }));
}
