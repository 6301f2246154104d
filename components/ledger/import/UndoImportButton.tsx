import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastImport } from '@/core/ledger/import/history';
import { removed } from '@/core/ledger/sync/merge';
import { useCollectionWrite } from '@/hooks/ledger/useCollectionWrite';
import { useTradeCommit } from '@/hooks/ledger/useTradeCommit';
import { localDateTime } from '@/locales/text/times';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Pill } from '../../ui/Pill';
import { toast } from '@/lib/common/toast';

export function UndoImportButton({ past: { atMs, trades, accounts } }: { past: PastImport }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const [commit, write] = [useTradeCommit(), useCollectionWrite()];
  const undo = useMutation({
    mutationFn: async () => (await commit(trades.map(removed))) ?? write('accounts', accounts.map(removed)),
    onSuccess: (refusal) => refusal ?? toast(t('importing.undone')),
  });
  return (
    <>
      <Pill
        icon="rotate-ccw"
        label={t('importing.undo')}
        spoken={t('importing.undoNamed', { time: localDateTime(atMs) })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('importing.undoQuestion')}
          body={t('importing.undoBody', { count: trades.length })}
          confirmLabel={t('importing.undoAction')}
          error={undo.data?.text}
          isBusy={undo.isPending}
          onConfirm={() => undo.mutate()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
