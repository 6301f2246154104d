import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerTrade } from '@/core/ledger/trade';
import { useTradeCommit } from '@/hooks/useTradeCommit';
import { versionText } from '@/locales/trades';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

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
          body={versionText(t, { trade, deleted: false })}
          confirmLabel={t('common.delete')}
          error={removal.data?.text}
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate({ trade, deleted: true })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
