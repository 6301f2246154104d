import { useMemo, useState } from 'react';
import { linkedFundCodes } from '@/core/ledger/accounting/replay';
import type { Answers } from '@/core/ledger/import/read/statement';
import { reviewOf, type Destination, type ImportReview } from '@/core/ledger/import/review/review';
import type { LedgerAccount } from '@/core/ledger/model/account';
import type { FundSeries } from '@/core/market/navSeries';
import { useScreenData, type ScreenData } from '@/hooks/common/useScreenData';
import { useWrite } from '@/hooks/common/useWrite';
import { useFundMarkets } from '@/hooks/market/useFundMarkets';
import { saveImport } from '@/stores/ledger/imports';
import { useAccountScope } from '../useAccountScope';
import { useTrades } from '../useTrades';
import { useMarketDate } from './useMarketDate';
import { useStatement, type OpenedFile, type ParsedFile } from './useStatement';

/** What the user decides about the rows, once they are read. */
interface Choices extends Pick<Destination, 'chosenAccountId' | 'takesDuplicates'> {
  reinvestedByHolding: Partial<Record<string, boolean>>;
}

export interface ImportView extends ParsedFile {
  answers: Answers;
  answer: (more: Answers) => void;
  choices: Choices;
  choose: (more: Partial<Choices>) => void;
  /** With those that the import would add. */
  accounts: LedgerAccount[];
  storedCount: number;
  fundOf: (code: string) => FundSeries | undefined;
  pricing: { done: number; total: number } | null;
  lacksPrices: boolean;
  /** Null until the file is read and every price is here. */
  review: ImportReview | null;
  isSaving: boolean;
  saveError: string | undefined;
  save: () => void;
}

export function useImport(file: OpenedFile, onSaved: () => void): ScreenData<ImportView> & { data: ImportView } {
  const [answers, setAnswers] = useState<Answers>({});
  const [choices, setChoices] = useState<Choices>({ reinvestedByHolding: {} });
  const viewedAccountId = useAccountScope().accountId;
  const marketDate = useMarketDate();
  const { trades, accounts } = useTrades().data ?? {};
  const read = useStatement(file, answers);
  const { statement } = read;

  // The units of a stored switch follow from the prices of the fund that it came out of.
  const codes = useMemo(() => linkedFundCodes(trades ?? [], statement.fundCodes), [trades, statement]);
  const loaded = useFundMarkets(codes);
  const { data: markets, isLoading } = loaded;
  // A fund that failed to load must not pass for one that does not exist.
  const lacksPrices = !isLoading && loaded.hasFailed && markets.size < codes.length;

  const saving = useWrite((account, review: ImportReview) => saveImport(account, review, file.atMs), {
    showsError: true,
    onDoneIfMounted: onSaved,
  });

  const isReady =
    statement.layout !== null && !statement.question && !statement.needsNames && !isLoading && !lacksPrices;
  const beingSaved = saving.pendingInput;
  const review = useMemo(() => {
    if (beingSaved) return beingSaved;
    if (!isReady || !trades || !accounts) return null;
    return reviewOf(statement, {
      ...choices,
      trades,
      accounts,
      markets,
      marketDate,
      viewedAccountId,
      nowMs: file.atMs,
      wasReinvested: ({ holding }) => choices.reinvestedByHolding[holding],
    });
  }, [beingSaved, isReady, statement, trades, accounts, markets, marketDate, viewedAccountId, choices, file]);

  const data: ImportView = {
    ...read,
    answers,
    answer: (more) => setAnswers((before) => ({ ...before, ...more, columns: { ...before.columns, ...more.columns } })),
    choices,
    choose: (more) => setChoices((before) => ({ ...before, ...more })),
    accounts: [...(accounts ?? []), ...(review?.accounts ?? [])],
    storedCount: beingSaved ? 0 : (trades?.length ?? 0),
    fundOf: (code) => markets.get(code)?.fund,
    pricing: isLoading && codes.length > 0 ? { done: markets.size, total: codes.length } : null,
    lacksPrices,
    review,
    isSaving: saving.isBusy,
    saveError: saving.errorText,
    save: () => void (review && saving.run(review)),
  };
  return { ...useScreenData({ ...loaded, data }), data };
}
