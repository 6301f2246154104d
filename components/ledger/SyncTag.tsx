import type { ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { useTrades } from '@/hooks/ledger/useTrades';
import { planText, tradeText } from '@/locales/text/trades';
import { useSyncStatus } from '@/stores/ledger/syncStatus';
import { Tag } from '../ui/Tag';
import { FinePrint } from '../ui/Text';

type SyncState = Pick<LedgerView, 'trades' | 'overwrites' | 'unsyncedCount' | 'syncHasFailed'>;

function WaitingTag({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const isBanned = useWriteRestriction()?.cause === 'banned';
  const { progress, fullCollection } = useSyncStatus();
  const denied = useTrades().data?.denied ?? [];
  if (fullCollection) return <Tag tone="warning" icon="alert-triangle" label={t(`sync.full.${fullCollection}`)} />;
  if (progress) {
    const counts = { sent: formatWhole(progress.sentCount), total: formatWhole(progress.totalCount) };
    return <Tag tone="information" icon="upload-cloud" label={t('sync.progress', counts)} />;
  }
  if (denied.length > 0 && !isBanned) {
    const [first] = denied;
    const item = 'name' in first ? first.name : 'every' in first ? planText(t, first) : tradeText(t, first);
    return <Tag tone="warning" icon="alert-triangle" label={t('sync.denied', { count: denied.length, item })} />;
  }
  return <Tag tone="warning" icon="upload-cloud" label={t(isBanned ? 'sync.banned' : 'sync.waiting', { count })} />;
}

export function SyncTag({ ledger }: { ledger: SyncState | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (ledger?.overwrites.length) return <Tag tone="warning" icon="alert-triangle" label={t('sync.toReview')} />;
  if (ledger?.unsyncedCount) return <WaitingTag count={ledger.unsyncedCount} />;
  if (ledger?.syncHasFailed) return <Tag tone="warning" icon="cloud-off" label={t('sync.failed')} />;
  return ledger?.trades.length ? <FinePrint>{t('sync.done')}</FinePrint> : null;
}
