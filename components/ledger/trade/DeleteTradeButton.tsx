import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removed } from '@/core/ledger/sync/merge';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { useTradeCommit } from '@/hooks/ledger/useTradeCommit';
import { tradeText } from '@/locales/text/trades';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';

export function DeleteTradeButton({ trade, onDeleted }: { trade: LedgerTrade; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const removal = useMutation({
    mutationFn: useTradeCommit(),
    onSuccess(refusal) {
      if (refusal) return;
      setIsAsking(false);
      onDeleted();
    },
  });
  return (
    <>
      <IconButton icon="trash-2" label={t('trade.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('trade.deleteQuestion')}
          body={tradeText(t, trade)}
          confirmLabel={t('common.delete')}
          error={removal.data?.text}
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate([removed(trade)])}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
