import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { deletedVersion } from '@/core/ledger/sync/merge';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { tradeText } from '@/locales/text/trades';
import { commitLedger } from '@/stores/ledger/commit';

interface DeleteTradeButtonProps {
  /** One trade, or both legs of a switch. */
  trades: readonly LedgerTrade[];
  currency: string | undefined;
  onDeleted: () => void;
}

export function DeleteTradeButton({ trades, currency, onDeleted }: DeleteTradeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const removal = useWrite(commitLedger, { showsError: true, onDone: onDeleted });
  return (
    <>
      <IconButton icon="trash-2" label={t('trade.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t(trades.length > 1 ? 'trade.deleteSwitchQuestion' : 'trade.deleteQuestion')}
          body={trades.map((trade) => tradeText(t, trade, currency)).join('\n')}
          confirmLabel={t('common.delete')}
          error={removal.errorText}
          isBusy={removal.isBusy}
          onConfirm={() => removal.run({ trades: trades.map(deletedVersion) })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
