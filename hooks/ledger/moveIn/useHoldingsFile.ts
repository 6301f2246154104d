import { useState } from 'react';
import { EMPTY_STATEMENT, type Statement } from '@/core/ledger/import/read/statement';
import { FileError } from '@/core/ledger/import/sheet';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { pickFile } from '@/lib/ledger/pickFile';
import { sheetsOf } from '@/lib/ledger/readFile';
import { truncated, fileErrorText } from '@/locales/text/importing';
import { useStatement, type OpenedFile } from './useStatement';
import { useTranslation } from '../../common/useTranslation';

export interface HoldingsFile {
  /** Empty unless a list of holdings has been chosen. */
  statement: Statement;
  /** What of the file could not be read. */
  error: string | undefined;
  isBusy: boolean;
  choose: () => void;
}

/** A platform's list of holdings, to compare with the ledger and not to import. */
export function useHoldingsFile(onChosen: () => void): HoldingsFile {
  const { t } = useTranslation();
  const [file, setFile] = useState<OpenedFile | null>(null);
  const opening = useAsyncAction(
    async () => {
      const chosen = await pickFile();
      if (!chosen) return;
      setFile({ name: chosen.name, sheets: await sheetsOf(chosen), atMs: Date.now() });
      onChosen();
    },
    { showsError: true },
  );
  const { statement, fileError } = useStatement(file);
  const isHoldings = statement.layout?.content === 'holdings' && !statement.question;

  function errorText(): string | undefined {
    const error = opening.error ?? fileError;
    if (error) return error instanceof FileError ? fileErrorText(t, error) : t('fileError.notOpened');
    if (file && !isHoldings) return t('platformCheck.notHoldings');
    const lines = truncated(statement.refused.map(({ line }) => line.number).join(', '));
    return lines ? t('platformCheck.unreadRows', { lines }) : undefined;
  }
  return {
    statement: isHoldings ? statement : EMPTY_STATEMENT,
    error: errorText(),
    isBusy: opening.isBusy || statement.needsNames,
    choose: () => opening.run(),
  };
}
