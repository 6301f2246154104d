import { shanghaiDate } from '@/core/common/dates';
import { replay, upgradedTrades } from '@/core/ledger/accounting/replay';
import { isLegacy } from '@/core/ledger/accounting/upgrade';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import { shareFile } from '@/lib/common/device/share';
import { writeToDevice } from '@/lib/common/errors';
import { toast } from '@/lib/common/toast';
import { loadReplayInputs } from '@/stores/ledger/commit';
import { useAsyncAction, type AsyncAction } from '../common/useAsyncAction';
import { useTranslation } from '../common/useTranslation';
import type { Trades } from './useTrades';

type Exported = Pick<Trades, 'trades' | 'accounts'> & Partial<Pick<Trades, 'hasPulled'>>;

async function shareLedger({ trades, accounts }: Exported): Promise<void> {
  const positions = trades.some(isLegacy) ? replay(await loadReplayInputs(trades, accounts)) : [];
  const content = ledgerCsv(upgradedTrades(trades, positions), accounts);
  const name = `ringwood-ledger-${trades.length > 0 ? shanghaiDate(Date.now()) : 'template'}.csv`;
  await writeToDevice(() => shareFile({ name, mimeType: 'text/csv', content }));
}

/** It needs nothing but the device, so it works offline and through a ban. With no trades, the file is a template. */
export function useLedgerExport(): AsyncAction<Exported> {
  const { t } = useTranslation();
  return useAsyncAction(shareLedger, {
    onDone: (_, { hasPulled }) => hasPulled === false && toast(t('exporting.partial'), 'error'),
  });
}
