import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/hooks/ledger/useTrades';
import { Button } from '../ui/Button';
import { shareLedger } from './shareLedger';

export function ExportLedgerButton(): ReactElement | null {
  const { t } = useTranslation();
  const ledger = useTrades().data;
  return ledger?.trades.length ? (
    <Button look="outlined" icon="upload" label={t('exporting.action')} onPress={() => void shareLedger(t, ledger)} />
  ) : null;
}
