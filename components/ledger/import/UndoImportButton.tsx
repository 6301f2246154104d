import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastImport } from '@/core/ledger/import/history';
import { removed } from '@/core/ledger/sync/merge';
import { useWrite } from '@/hooks/common/useWrite';
import { commitLedger } from '@/stores/ledger/commit';
import { localDateTime } from '@/locales/text/times';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Pill } from '../../ui/Pill';
import { toast } from '@/lib/common/toast';

export function UndoImportButton({ past: { atMs, trades, accounts } }: { past: PastImport }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const undo = useWrite(commitLedger, { showsError: true, onDone: () => toast(t('importing.undone')) });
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
          error={undo.errorText}
          isBusy={undo.isBusy}
          onConfirm={() => undo.run({ trades: trades.map(removed), accounts: accounts.map(removed) })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
