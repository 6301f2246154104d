import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { OutdatedError, type NewEntry, type SeenPortfolio } from '@/lib/portfolios/log';
import { addEntry } from '@/stores/portfolios/portfolios';
import { useAction } from '@/components/frame/useAction';
import type { SubmitErrorProps } from '@/components/ui/forms/SubmitButton';

export interface LogEntryAction {
  seen: SeenPortfolio;
  run: (entry: NewEntry) => void;
  button: SubmitErrorProps & { isBusy: boolean };
}

/** An entry is permanent, so it is made only against the portfolio that the user has been shown. */
export function useLogEntry(opened: SeenPortfolio, onDone: () => void): LogEntryAction {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(opened);
  const [isOutdated, setIsOutdated] = useState(false);
  const { run, isBusy, failure } = useAction(
    (account, entry: NewEntry) =>
      addEntry(account, seen, entry).catch((error: unknown) => {
        setIsOutdated(error instanceof OutdatedError);
        if (error instanceof OutdatedError && error.current?.status === seen.status) setSeen(error.current);
        throw error;
      }),
    { isInForm: true, onDone },
  );
  const bar = useWriteRestriction()?.text;
  return { seen, run, button: { isBusy, bar, failure: failure && isOutdated ? t('portfolio.outdated') : failure } };
}
