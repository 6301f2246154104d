import type { TFunction } from 'i18next';
import { shanghaiDate } from '@/core/common/dates';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import type { Trades } from '@/hooks/ledger/useTrades';
import { shareFile } from '@/lib/common/device/share';
import { toast } from '@/lib/common/toast';

/** It needs nothing but the device, so it works offline and through a ban. With no trades, the file is a template. */
export function shareLedger(
  t: TFunction,
  ledger: Pick<Trades, 'trades' | 'accounts'> & Partial<Trades>,
): Promise<void> {
  const name = `ringwood-ledger-${ledger.trades.length > 0 ? shanghaiDate(Date.now()) : 'template'}.csv`;
  return shareFile({ name, mimeType: 'text/csv', content: ledgerCsv(ledger.trades, ledger.accounts) }).then(
    () => void (ledger.hasPulled === false && toast(t('exporting.partial'), 'error')),
    () => toast(t('exporting.failed'), 'error'),
  );
}
