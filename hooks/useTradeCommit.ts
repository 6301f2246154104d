import { useTranslation } from 'react-i18next';
import { liveTrades, type TradeVersion } from '@/core/ledger/merge';
import { sellBrokenBy } from '@/core/ledger/oversell';
import { MOST_TRADES } from '@/core/ledger/trade';
import { marketAtHand } from '@/lib/market/resources';
import { oversellText } from '@/locales/problems';
import { storedTrades, storeVersion } from '@/stores/ledger';
import { useSession } from '@/stores/session';

export interface Refusal {
  text: string;
  /** The trade being saved is itself the sell that is too large. */
  isOwnOversell?: boolean;
}

/** The one way into the ledger: every add, edit, delete and restore is replayed first. Null means it is stored. */
export function useTradeCommit(): (version: TradeVersion) => Promise<Refusal | null> {
  const { t } = useTranslation();
  const uid = useSession((session) => session.account?.uid);

  async function commit(version: TradeVersion): Promise<Refusal | null> {
    if (uid === undefined) return { text: t('account.signInToSave') };
    const { trade, deleted } = version;
    const trades = liveTrades(await storedTrades(uid));
    const before = trades.find((each) => each.id === trade.id);
    if (!before && !deleted && trades.length >= MOST_TRADES) return { text: t('problem.tooManyTrades') };

    // Moving a trade to another fund changes the history of both.
    for (const code of new Set([trade.fundCode, before?.fundCode ?? trade.fundCode])) {
      const market = await marketAtHand(code);
      if (!market) return { text: t('problem.fundNotAtHand', { code }) };
      const broken = sellBrokenBy({ id: trade.id, trade: deleted ? null : trade }, trades, market);
      if (broken) return { text: oversellText(t, broken, trade.id), isOwnOversell: broken.trade.id === trade.id };
    }
    await storeVersion(uid, version);
    return null;
  }

  return (version) => commit(version).catch(() => ({ text: t('problem.storageFull') }));
}
