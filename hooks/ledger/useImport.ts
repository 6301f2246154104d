import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '@/core/ledger/model/account';
import { accountHolding } from '@/core/ledger/import/review/alreadyImported';
import { readSheets, EMPTY_FILE, type Answers, type ParsedFile } from '@/core/ledger/import/read/reading';
import { reviewOf, type ImportReview } from '@/core/ledger/import/review/review';
import { FileError, type Sheet } from '@/core/ledger/import/read/sheet';
import { kept } from '@/core/ledger/sync/merge';
import { useAccountScope } from './useAccountScope';
import { useCollectionWrite } from './useCollectionWrite';
import { useFundMarkets } from '../market/useFundMarkets';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTradeCommit } from './useTradeCommit';
import { useTrades } from './useTrades';

export interface OpenedFile {
  name: string;
  sheets: Sheet[];
  atMs: number;
}

export interface ImportView {
  reading: ParsedFile;
  /** Why the whole file cannot be imported. */
  refusal: FileError | null;
  answers: Answers;
  answer: (more: Answers) => void;
  accountId: string;
  chooseAccount: (accountId: string) => void;
  takesDuplicates: boolean;
  takeDuplicates: (takes: boolean) => void;
  /** With those that the import would add. */
  accounts: LedgerAccount[];
  heldCount: number;
  fundName: (code: string) => string;
  pricing: { done: number; total: number } | null;
  lacksPrices: boolean;
  /** Null until every question is answered and every price is here. */
  review: ImportReview | null;
  isSaving: boolean;
  failure: string | undefined;
  save: () => void;
}

function tryReading({ sheets, atMs }: OpenedFile, answers: Answers): Pick<ImportView, 'reading' | 'refusal'> {
  try {
    return { reading: readSheets(sheets, answers, shanghaiDate(atMs)), refusal: null };
  } catch (error) {
    if (error instanceof FileError) return { reading: EMPTY_FILE, refusal: error };
    throw error;
  }
}

export function useImport(file: OpenedFile, onSaved: () => void): ScreenData<ImportView> & { data: ImportView } {
  const [answers, setAnswers] = useState<Answers>({});
  const [chosenAccountId, chooseAccount] = useState<string>();
  const [takesDuplicates, takeDuplicates] = useState(false);
  const scope = useAccountScope();
  const { reading, refusal } = useMemo(() => tryReading(file, answers), [file, answers]);
  const loaded = useFundMarkets(reading.fundCodes);
  const { data: markets, isLoading } = loaded;
  // A fund that failed to load must not pass for one that does not exist.
  const lacksPrices = !isLoading && loaded.hasFailed && markets.size < reading.fundCodes.length;

  const { trades, accounts } = useTrades().data ?? {};
  const likelyAccountId = useMemo(() => accountHolding(reading.trades, trades ?? []), [reading, trades]);
  const accountId = chosenAccountId ?? likelyAccountId ?? scope.accountId ?? DEFAULT_ACCOUNT_ID;

  const [commit, write] = [useTradeCommit(), useCollectionWrite()];
  const saving = useMutation({
    mutationFn: async (review: ImportReview) =>
      (await write('accounts', review.accounts.map(kept))) ?? commit(review.trades.map(kept)),
    onSuccess: (refused) => refused ?? onSaved(),
  });

  const isReady = reading.layout !== null && !reading.question && !isLoading && !lacksPrices;
  const beingSaved = saving.isPending ? saving.variables : null;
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
    refusal,
    answers,
    answer: (more) => setAnswers((before) => ({ ...before, ...more, columns: { ...before.columns, ...more.columns } })),
    accountId,
    chooseAccount,
    takesDuplicates,
    takeDuplicates,
    accounts: [...(accounts ?? []), ...(review?.accounts ?? [])],
    heldCount: beingSaved ? 0 : (trades?.length ?? 0),
    fundName: (code) => markets.get(code)?.fund.name ?? code,
    pricing: isLoading && reading.fundCodes.length > 0 ? { done: markets.size, total: reading.fundCodes.length } : null,
    lacksPrices,
    review,
    isSaving: saving.isPending,
    failure: saving.data?.text,
    save: () => void (review && saving.mutate(review)),
  };
  return { ...useScreenData({ ...loaded, data }), data };
}
