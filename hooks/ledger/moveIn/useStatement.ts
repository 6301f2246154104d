import { useMemo } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import type { NameLookup } from '@/core/funds/catalogue/nameLookup';
import { EMPTY_STATEMENT, readStatement, type Answers, type Statement } from '@/core/ledger/import/read/statement';
import { FileError, type Sheet } from '@/core/ledger/import/sheet';
import { useNameLookup } from './useNameLookup';
import { useWordAnswers } from './useWordAnswers';

export interface OpenedFile {
  name: string;
  sheets: Sheet[];
  atMs: number;
}

export interface ParsedFile {
  statement: Statement;
  /** Why the whole file cannot be read. */
  fileError: FileError | null;
  names: NameLookup | undefined;
}

function tryReading(file: OpenedFile | null, answers: Answers, names?: NameLookup): ParsedFile {
  try {
    const statement = file ? readStatement(file.sheets, answers, shanghaiDate(file.atMs), names) : EMPTY_STATEMENT;
    return { statement, fileError: null, names };
  } catch (error) {
    if (error instanceof FileError) return { statement: EMPTY_STATEMENT, fileError: error, names };
    throw error;
  }
}

/** A file's rows. The market's names are loaded only for a file that has names in it. */
export function useStatement(file: OpenedFile | null, answers?: Answers): ParsedFile {
  const { words } = useWordAnswers();
  const withoutNames = useMemo(() => tryReading(file, { ...answers, words }), [file, answers, words]);
  const names = useNameLookup(withoutNames.statement.needsNames);
  return useMemo(
    () => (names ? tryReading(file, { ...answers, words }, names) : withoutNames),
    [file, answers, words, names, withoutNames],
  );
}
