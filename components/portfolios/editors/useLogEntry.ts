import { useState } from 'react';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { OutdatedError, type NewLogEntry, type PortfolioSnapshot } from '@/lib/portfolios/log';
import { addLogEntry } from '@/stores/portfolios/portfolios';
import { useWrite } from '@/hooks/common/useWrite';
import type { SubmitErrorProps } from '@/components/ui/forms/SubmitButton';

export interface LogEntryAction {
  seen: PortfolioSnapshot;
  run: (entry: NewLogEntry) => void;
  button: SubmitErrorProps & { isBusy: boolean };
}

/** An entry is permanent, so it is made only against the portfolio that the user has been shown. */
export function useLogEntry(opened: PortfolioSnapshot, onDone: () => void): LogEntryAction {
  const [seen, setSeen] = useState(opened);
  const { run, isBusy, errorText } = useWrite(
    (account, entry: NewLogEntry) =>
      addLogEntry(account, seen, entry).catch((error: unknown) => {
        if (error instanceof OutdatedError && error.current?.status === seen.status) setSeen(error.current);
        throw error;
      }),
    { showsError: true, onDone },
  );
  const restriction = useWriteRestriction()?.text;
  return { seen, run, button: { isBusy, restriction, error: errorText } };
}
