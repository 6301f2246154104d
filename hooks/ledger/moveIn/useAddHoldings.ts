import { useFormik } from 'formik';
import { useState } from 'react';
import type { NameLookup } from '@/core/funds/catalogue/nameLookup';
import { matchOpenings, matchTrades, type Match } from '@/core/ledger/matching/matchTrades';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { TRADE_SCHEMA, type LedgerTrade } from '@/core/ledger/model/trade';
import {
  MAX_HELD_ENTRIES,
  readHolding,
  type HeldEntry,
  type HeldError,
  type ReadHolding,
} from '@/core/ledger/moveIn/heldEntry';
import { savedVersion, liveItems } from '@/core/ledger/sync/merge';
import type { FundSeries } from '@/core/market/navSeries';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useScreenData, type ScreenData } from '@/hooks/common/useScreenData';
import { useWrite } from '@/hooks/common/useWrite';
import { useFundMarkets } from '@/hooks/market/useFundMarkets';
import { WriteError } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import { toast } from '@/lib/common/toast';
import { commitLedger } from '@/stores/ledger/commit';
import { showStoredLedger } from '@/stores/ledger/ledger';
import type { Account } from '@/stores/user/session';
import { useAccountScope } from '../useAccountScope';
import { useTrades } from '../useTrades';
import { useNameLookup } from './useNameLookup';
import { useValuesDate, type ValuesDate } from './useValuesDate';
import { useTranslation } from '../../common/useTranslation';

export interface HeldRow extends Omit<ReadHolding, 'errors'> {
  entry: HeldEntry;
  fund: FundSeries | undefined;
  /** Why it would count twice, unless the user says that its units are separate. */
  overlap: string | undefined;
  errorOf: (field: keyof ReadHolding['errors']) => string | undefined;
  change: (typed: Partial<HeldEntry>) => void;
  remove: () => void;
}

export interface AddHoldingsForm {
  /** The latest first, next to the search box. */
  rows: HeldRow[];
  /** Returns the new entries' ids. */
  add: (entries: readonly Omit<HeldEntry, 'id'>[]) => string[];
  names: NameLookup | undefined;
  dateField: ValuesDate;
  accountId: string;
  chooseAccount: (accountId: string) => void;
  guard: LeaveGuard;
  error: string | undefined;
  isBusy: boolean;
  submit: () => void;
}

/** A field that is merely unfinished shows no error before the first try to save. */
const UNFINISHED: HeldError[] = ['noFund', 'required', 'zero', 'tooSmall', 'notANumber', 'ambiguousComma'];

export function useAddHoldings(
  onSaved: (count: number) => void,
): ScreenData<AddHoldingsForm> & { data: AddHoldingsForm } {
  const { t } = useTranslation();
  const viewedAccountId = useAccountScope().accountId;
  const [accountId = viewedAccountId ?? DEFAULT_ACCOUNT_ID, chooseAccount] = useState<string>();
  const { date, field: dateField } = useValuesDate();
  // The list counts as one import, so that it can be undone as one.
  const [openedAtMs] = useState(Date.now);
  const formik = useFormik<{ entries: HeldEntry[] }>({
    initialValues: { entries: [] },
    onSubmit: () => void (isValid && save.run(trades)),
  });
  const { entries } = formik.values;
  const { data: markets, ...loading } = useFundMarkets(entries.map(({ fundCode }) => fundCode));

  const read = entries.map((entry) => readHolding(entry, markets.get(entry.fundCode), date));
  const trades = read.flatMap(({ terms }, place): LedgerTrade[] =>
    terms
      ? [
          {
            ...terms,
            id: entries[place].id,
            accountId,
            createdAt: openedAtMs,
            importedAt: openedAtMs,
            schema: TRADE_SCHEMA,
          },
        ]
      : [],
  );

  /** By id, what the account has that counts each new balance already. */
  function overlapsIn(stored: readonly LedgerTrade[]): Map<string, Match> {
    const own = stored.filter(
      (trade) =>
        trade.accountId === accountId && markets.has(trade.fundCode) && !entries.some(({ id }) => id === trade.id),
    );
    const balances = {
      trades: own.filter(({ isOpening }) => isOpening),
      accounts: [],
      markets,
      calendar: [...markets.values()].at(0)?.calendar ?? [],
    };
    return new Map(
      [...matchTrades(trades, balances), ...matchOpenings(trades, own)].map(([{ id }, match]) => [id, match]),
    );
  }
  const overlaps = overlapsIn(useTrades().data?.trades ?? []);
  function overlapText({ id, fundCode }: HeldEntry, place: number): string | undefined {
    const match = overlaps.get(id);
    if (match) return t('addHoldings.alreadyHeld', { date: match.trade.date });
    return fundCode && entries.slice(place + 1).some((other) => other.fundCode === fundCode)
      ? t('addHoldings.alreadyListed')
      : undefined;
  }
  const isValid =
    !dateField.error &&
    trades.length === entries.length &&
    entries.every((entry, place) => entry.isSeparate || !overlapText(entry, place));

  async function store(account: Account, openings: LedgerTrade[]): Promise<void> {
    // A guest's form had no ledger to check against.
    const found = overlapsIn(liveItems((await showStoredLedger(account.uid)).trades.versions));
    if (entries.some(({ id, isSeparate }) => found.has(id) && !isSeparate))
      throw new WriteError(() => t('error.checkFields'));
    await commitLedger(account, { trades: openings.map(savedVersion) });
  }
  const guard = useLeaveGuard(entries.length > 0);
  const save = useWrite(store, {
    showsError: true,
    onDoneIfMounted() {
      guard.release();
      onSaved(entries.length);
    },
  });

  function setEntries(change: (before: HeldEntry[]) => HeldEntry[]): void {
    save.reset();
    void formik.setValues((before) => ({ entries: change(before.entries) }), false);
  }
  function errorText(error: HeldError | undefined): string | undefined {
    if (
      !error ||
      (formik.submitCount === 0 && UNFINISHED.includes(error)) ||
      (error === 'noPrices' && loading.isLoading)
    )
      return undefined;
    const isOwn = error === 'noPrices' || error === 'noNavYet' || error === 'profitOverValue';
    return isOwn ? t(`addHoldings.error.${error}`) : t(`error.${error}`, { decimals: 2 });
  }

  const data: AddHoldingsForm = {
    rows: entries.map((entry, place) => ({
      ...read[place],
      entry,
      fund: markets.get(entry.fundCode)?.fund,
      overlap: overlapText(entry, place),
      errorOf: (field) => errorText(read[place].errors[field]),
      change: (typed) =>
        setEntries((before) => before.map((each) => (each.id === entry.id ? { ...each, ...typed } : each))),
      remove: () => setEntries((before) => before.filter(({ id }) => id !== entry.id)),
    })),
    add(typed) {
      const added = typed.slice(0, MAX_HELD_ENTRIES - entries.length).map((entry) => ({ ...entry, id: newId() }));
      if (added.length < typed.length) toast(t('addHoldings.tooMany'), 'error');
      setEntries((before) => [...added, ...before]);
      return added.map(({ id }) => id);
    },
    names: useNameLookup(true),
    dateField,
    accountId,
    chooseAccount,
    guard,
    error: formik.submitCount > 0 && !isValid ? t('error.checkFields') : save.errorText,
    isBusy: save.isBusy || loading.isLoading,
    submit: () => void formik.submitForm(),
  };
  return { ...useScreenData({ ...loading, data }), data };
}
