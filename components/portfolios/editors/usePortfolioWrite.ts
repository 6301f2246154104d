import { useState } from 'react';
import type { ActionOptions } from '@/hooks/common/useAsyncAction';
import { useWrite } from '@/hooks/common/useWrite';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { OutdatedError, StatusChangedError, type NewLogEntry, type PortfolioSnapshot } from '@/lib/portfolios/log';
import { addLogEntry } from '@/stores/portfolios/portfolios';
import type { Account } from '@/stores/user/session';
import type { SubmitErrorProps } from '@/components/ui/forms/SubmitButton';

export interface PortfolioWrite<Input> {
  run: (input: Input) => void;
  button: SubmitErrorProps & { isBusy: boolean };
}

export interface LogEntryWrite extends PortfolioWrite<NewLogEntry> {
  seen: PortfolioSnapshot;
}

/** A write to the user's own portfolio. Its button is disabled once another device has made the write impossible. */
export function usePortfolioWrite<Input>(
  write: (account: Account, input: Input) => Promise<void>,
  options: Pick<ActionOptions<Input, unknown>, 'onDone' | 'onDoneIfMounted'>,
): PortfolioWrite<Input> {
  const { run, isBusy, error, errorText } = useWrite(write, { ...options, showsError: true });
  const restriction = useWriteRestriction()?.text;
  return {
    run,
    button: { isBusy, error: errorText, restriction: error instanceof StatusChangedError ? errorText : restriction },
  };
}

/** An entry is permanent, so it is made only against the portfolio that the user has been shown. */
export function useLogEntry(opened: PortfolioSnapshot, onDone: () => void): LogEntryWrite {
  const [seen, setSeen] = useState(opened);
  const write = usePortfolioWrite(
    (account, entry: NewLogEntry) =>
      addLogEntry(account, seen, entry).catch((error: unknown) => {
        if (error instanceof OutdatedError) setSeen(error.current);
        throw error;
      }),
    { onDone },
  );
  return { ...write, seen };
}
