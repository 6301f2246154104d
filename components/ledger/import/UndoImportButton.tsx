import { useState, type ReactElement } from 'react';
import type { PastImport } from '@/core/ledger/import/history';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { undoImport } from '@/stores/ledger/imports';
import { undoText } from '@/locales/text/importing';
import { localDateTime } from '@/locales/text/times';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Pill } from '../../ui/Pill';
import { toast } from '@/lib/common/toast';

export function UndoImportButton({ past }: { past: PastImport }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const undo = useWrite(undoImport, { showsError: true, onDone: () => toast(t('importing.undone')) });
  return (
    <>
      <Pill
        icon="rotate-ccw"
        label={t('importing.undo')}
        spoken={t('importing.undoNamed', { time: localDateTime(past.atMs) })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('importing.undoQuestion')}
          body={undoText(t, past)}
          confirmLabel={t(past.replacedTrades.length > 0 ? 'importing.undoUpdatesAction' : 'importing.undoAction')}
          error={undo.errorText}
          isBusy={undo.isBusy}
          onConfirm={() => undo.run(past)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
