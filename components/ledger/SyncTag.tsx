import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerView } from '@/hooks/useLedger';
import { Tag } from '../ui/Tag';

type SyncState = Pick<LedgerView, 'trades' | 'overwrites' | 'unsentCount' | 'syncHasFailed'>;

export function SyncTag({ ledger }: { ledger: SyncState | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (ledger?.overwrites.length) return <Tag tone="warning" icon="alert-triangle" label={t('sync.toReview')} />;
  if (ledger?.unsentCount)
    return <Tag tone="warning" icon="upload-cloud" label={t('sync.waiting', { count: ledger.unsentCount })} />;
  if (ledger?.syncHasFailed) return <Tag tone="warning" icon="cloud-off" label={t('sync.failed')} />;
  return ledger?.trades.length ? <Tag tone="accent" icon="check" label={t('sync.done')} /> : null;
}
