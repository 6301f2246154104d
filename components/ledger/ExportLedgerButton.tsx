import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useLedgerExport } from '@/hooks/ledger/useLedgerExport';
import { useTrades } from '@/hooks/ledger/useTrades';
import { Button } from '../ui/Button';

export function ExportLedgerButton(): ReactElement | null {
  const { t } = useTranslation();
  const ledger = useTrades().data;
  const exporting = useLedgerExport();
  return ledger?.trades.length ? (
    <Button
      look="outlined"
      icon="upload"
      label={t('exporting.action')}
      onPress={() => exporting.run(ledger)}
      isBusy={exporting.isBusy}
    />
  ) : null;
}
