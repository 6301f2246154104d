import { useMemo, useState } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '@/core/ledger/model/account';
import { accountHolding } from '@/core/ledger/import/review/alreadyImported';
import { readSheets, EMPTY_FILE, type Answers, type ParsedFile } from '@/core/ledger/import/read/reading';
import { reviewOf, type ImportReview } from '@/core/ledger/import/review/review';
import { FileError, type Sheet } from '@/core/ledger/import/read/sheet';
import { kept } from '@/core/ledger/sync/merge';
import type { FundSeries } from '@/core/market/navSeries';
import { commitLedger } from '@/stores/ledger/commit';
import { useAccountScope } from './useAccountScope';
import { useWrite } from '../common/useWrite';
import { useFundMarkets } from '../market/useFundMarkets';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTrades } from './useTrades';

export interface OpenedFile {
  name: string;
  sheets: Sheet[];
  atMs: number;
}

export interface ImportView {
  reading: ParsedFile;
  /** Why the whole file cannot be imported. */
  fileError: FileError | null;
  answers: Answers;
  answer: (more: Answers) => void;
  accountId: string;
  chooseAccount: (accountId: string) => void;
  takesDuplicates: boolean;
  takeDuplicates: (takes: boolean) => void;
  /** With those that the import would add. */
  accounts: LedgerAccount[];
  heldCount: number;
  fundOf: (code: string) => FundSeries | undefined;
  pricing: { done: number; total: number } | null;
  lacksPrices: boolean;
  /** Null until every question is answered and every price is here. */
  review: ImportReview | null;
  isSaving: boolean;
  saveError: string | undefined;
  save: () => void;
}

function tryReading({ sheets, atMs }: OpenedFile, answers: Answers): Pick<ImportView, 'reading' | 'fileError'> {
  try {
    return { reading: readSheets(sheets, answers, shanghaiDate(atMs)), fileError: null };
  } catch (error) {
    if (error instanceof FileError) return { reading: EMPTY_FILE, fileError: error };
    throw error;
  }
}

export function useImport(file: OpenedFile, onSaved: () => void): ScreenData<ImportView> & { data: ImportView } {
  const [answers, setAnswers] = useState<Answers>({});
  const [chosenAccountId, chooseAccount] = useState<string>();
  const [takesDuplicates, takeDuplicates] = useState(false);
  const scope = useAccountScope();
  const { reading, fileError } = useMemo(() => tryReading(file, answers), [file, answers]);
  const loaded = useFundMarkets(reading.fundCodes);
  const { data: markets, isLoading } = loaded;
  // A fund that failed to load must not pass for one that does not exist.
  const lacksPrices = !isLoading && loaded.hasFailed && markets.size < reading.fundCodes.length;

  const { trades, accounts } = useTrades().data ?? {};
  const likelyAccountId = useMemo(() => accountHolding(reading.trades, trades ?? []), [reading, trades]);
  const accountId = chosenAccountId ?? likelyAccountId ?? scope.accountId ?? DEFAULT_ACCOUNT_ID;

  const saving = useWrite(
    (account, review: ImportReview) =>
      commitLedger(account, { accounts: review.accounts.map(kept), trades: review.trades.map(kept) }),
    { showsError: true, onDoneIfMounted: onSaved },
  );

  const isReady = reading.layout !== null && !reading.question && !isLoading && !lacksPrices;
  const beingSaved = saving.pendingInput;
  const review = useMemo(
    () =>
      beingSaved ??
      (isReady && trades && accounts
        ? reviewOf(reading, { trades, accounts, markets, accountId, takesDuplicates, nowMs: file.atMs })
        : null),
    [beingSaved, isReady, reading, trades, accounts, markets, accountId, takesDuplicates, file],
  );

  const data: ImportView = {
    reading,
    fileError,
    answers,
    answer: (more) => setAnswers((before) => ({ ...before, ...more, columns: { ...before.columns, ...more.columns } })),
    accountId,
    chooseAccount,
    takesDuplicates,
    takeDuplicates,
    accounts: [...(accounts ?? []), ...(review?.accounts ?? [])],
    heldCount: beingSaved ? 0 : (trades?.length ?? 0),
    fundOf: (code) => markets.get(code)?.fund,
    pricing: isLoading && reading.fundCodes.length > 0 ? { done: markets.size, total: reading.fundCodes.length } : null,
    lacksPrices,
    review,
    isSaving: saving.isBusy,
    saveError: saving.errorText,
    save: () => void (review && saving.run(review)),
  };
  return { ...useScreenData({ ...loaded, data }), data };
}
