import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import type { Position } from '@/core/ledger/accounting/position';
import type { Posting } from '@/core/ledger/accounting/posting';
import { matchOpenings } from '@/core/ledger/matching/matchTrades';
import { NUMBER_FIELDS } from '@/core/ledger/model/entryNumbers';
import { readEntries, switchInEntry, tradesToStore } from '@/core/ledger/model/switchEntry';
import { feeTakesAll, fundCodesOf, TYPE_OF_KIND, type LedgerTrade } from '@/core/ledger/model/trade';
import { fieldsOf, type EntryField, type ReadEntry, type TradeEntry } from '@/core/ledger/model/tradeEntry';
import { savedVersion, liveItems, deletedVersion, withChanges } from '@/core/ledger/sync/merge';
import type { FundMarket } from '@/core/market/dealing';
import { WriteError } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import { commitLedger, OversellError } from '@/stores/ledger/commit';
import { showStoredLedger } from '@/stores/ledger/ledger';
import { NO_EDITS, saveTradeDraft, tradeDraftFor } from '@/stores/ledger/tradeDraft';
import type { Account } from '@/stores/user/session';
import { useNow } from '../common/useNow';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';
import { useFundMarkets } from '../market/useFundMarkets';
import { usePositions } from './usePositions';
import { useTrades } from './useTrades';

/** The fields of one trade. A switch has two of these. */
export interface LegForm extends Omit<ReadEntry, 'errors'> {
  entry: TradeEntry;
  /** Undefined while the fund's prices are not on the device. */
  market: FundMarket | undefined;
  /** What saving would do, and the holding that it would leave. An unfinished sell is previewed as "Sell all". */
  posting: Posting | undefined;
  position: Position | undefined;
  errorOf: (field: EntryField) => string | undefined;
  change: (typed: Partial<TradeEntry>) => void;
  submit: () => void;
}

export interface TradeForm {
  legs: LegForm[];
  today: IsoDate;
  /** A fund's prices could not be loaded, so the trade will be priced later. */
  lacksPrices: boolean;
  /** A trade of the ledger that counts the same units, one of the two being an opening balance. */
  overlap: LedgerTrade | undefined;
  /** Until the user says that the two are separate units, the trade is not saved. */
  countsBoth: boolean;
  setCountsBoth: (countsBoth: boolean) => void;
  /** Why the last save did not happen, to show by the button, since the wrong field may be out of sight. */
  error: string | undefined;
  isDirty: boolean;
  /** It stays true once the trade is saved, while the form closes. */
  isSaving: boolean;
  submit: () => void;
}

interface TradeFormOptions {
  initial: readonly TradeEntry[];
  /** The trades being edited. Empty for a new one. */
  existing: readonly LedgerTrade[];
  onSaved: (trades: readonly LedgerTrade[]) => void;
}

/** A field that is merely unfinished shows no error before the first try to save. */
const UNFINISHED = ['noFund', 'required', 'zero', 'tooSmall', 'notADate'];

/** Only these are previewed before they are finished. */
export function showsUnitsHeld({ kind }: TradeEntry): boolean {
  return TYPE_OF_KIND[kind] === 'sell' || kind === 'adjustment';
}

function firstOverlap(trades: readonly LedgerTrade[], ledger: readonly LedgerTrade[]): LedgerTrade | undefined {
  const [codes, ids] = [fundCodesOf(trades), trades.map(({ id }) => id)];
  const others = ledger.filter(({ fundCode, id }) => codes.includes(fundCode) && !ids.includes(id));
  return [...matchOpenings(trades, others).values()].at(0)?.trade;
}

export function useTradeForm({
  initial,
  existing,
  onSaved,
}: TradeFormOptions): ScreenData<TradeForm> & { data: TradeForm } {
  const { t } = useTranslation();
  const latestLedger = useTrades().data?.trades;
  const [ledger, setLedger] = useState(latestLedger);
  const today = shanghaiDate(useNow());
  const [identity] = useState(() => ({ id: newId(), createdAt: Date.now() }));
  const [countsBoth, setCountsBoth] = useState(false);

  // Only what was typed is kept, so every other field follows an edit that arrives from another device.
  const formik = useFormik({
    initialValues: existing.length > 0 ? NO_EDITS : tradeDraftFor(initial[0]),
    onSubmit: () => undefined,
  });
  const edits = formik.values;
  const entries = useMemo(() => {
    const main = { ...initial[0], ...edits.main };
    const { date, ...buy } = initial.at(1) ?? { date: initial[0].date };
    const ownDate = date !== initial[0].date && { date };
    return main.kind === 'switchOut' ? [main, switchInEntry(main, { ...buy, ...ownDate, ...edits.switchIn })] : [main];
  }, [initial, edits]);
  const codes = useMemo(() => fundCodesOf(entries).filter(Boolean), [entries]);
  const { data: markets, ...loading } = useFundMarkets(codes);
  const missingCodes = loading.isLoading ? [] : codes.filter((code) => !markets.has(code));
  const unknownCodes = loading.hasFailed ? [] : missingCodes;

  const { read, trades, previewed, withTrade } = useMemo(() => {
    const tradesOf = (each: ReadEntry[]): LedgerTrade[] | null =>
      tradesToStore(each, entries[0].accountId, existing, identity, ledger);
    const typed = readEntries(entries, markets, today);
    const asSellAll = (): LedgerTrade[] | null =>
      showsUnitsHeld(entries[0])
        ? tradesOf(readEntries([{ ...entries[0], by: 'all', nav: null, fee: null }], markets, today))
        : null;
    const complete = tradesOf(typed);
    const shown = complete ?? tradesOf(typed.slice(0, 1)) ?? asSellAll() ?? [];
    const changes = [...existing.map(deletedVersion), ...shown.map(savedVersion)];
    return { read: typed, trades: complete, previewed: shown, withTrade: withChanges(ledger ?? [], changes) };
  }, [entries, markets, today, existing, identity, ledger]);
  const positions = usePositions(withTrade, codes, { isPreview: true }).data?.positions;

  async function store(account: Account, saved: LedgerTrade[]): Promise<LedgerTrade[]> {
    // A guest's form had no ledger to check against.
    const stored = liveItems((await showStoredLedger(account.uid)).trades.versions);
    if (!countsBoth && firstOverlap(saved, stored)) throw new WriteError(() => t('trade.overlapRefused'));
    await commitLedger(account, {
      trades: [...saved.map(savedVersion), ...existing.slice(saved.length).map(deletedVersion)],
      shown: existing,
    });
    return saved;
  }
  const save = useWrite(store, { showsError: true, onDone: (saved) => onSaved(saved) });
  const isSaving = save.isBusy || !!save.result;
  // The form closes once it has saved, so it does not preview its trade again for the change that it made itself.
  if (ledger !== latestLedger && !isSaving) setLedger(latestLedger);
  // Submitting an unfinished form only shows its errors.
  const submit = (): void => (trades && !hasError ? save.run(trades) : void formik.submitForm());

  const legs = entries.map((entry, place): LegForm => {
    const market = markets.get(entry.fundCode);
    const position = positions?.find((each) => each.market.fund === market?.fund && each.accountId === entry.accountId);
    const posting = position?.postings.find(({ trade }) => trade === previewed[place]);
    const { terms, errors } = read[place];
    return {
      ...read[place],
      entry,
      market,
      position,
      posting,
      errorOf(field) {
        if (field === 'fundCode' && unknownCodes.includes(entry.fundCode))
          return t('error.unknownFund', { code: entry.fundCode });
        const isOversold = place === 0 && save.error instanceof OversellError && save.error.isOwn;
        if (isOversold && field === fieldsOf(entry)[0] && entry.by !== 'all') return t('error.moreThanHeld');
        // Only the replay knows how large "Sell all" and the buy of a switch are.
        if (
          field === 'fee' &&
          terms &&
          posting?.state === 'settled' &&
          feeTakesAll(terms, posting.figures?.amountFen ?? 0)
        )
          return t('error.feeTakesAll');
        const error = errors[field];
        if (!error || (UNFINISHED.includes(error) && formik.submitCount === 0)) return undefined;
        return t(`error.${error}`, { decimals: NUMBER_FIELDS[field === 'nav' ? 'nav' : 'amount'].decimals });
      },
      change(typed) {
        const leg = place === 0 ? 'main' : 'switchIn';
        const changed = { ...edits, [leg]: { ...edits[leg], ...typed } };
        save.reset();
        if (existing.length === 0) saveTradeDraft(initial[0], changed);
        void formik.setValues(changed, false);
      },
      submit,
    };
  });

  const hasError: boolean = !trades || unknownCodes.length > 0 || legs.some((leg) => leg.errorOf('fee'));
  const data: TradeForm = {
    legs,
    today,
    lacksPrices: missingCodes.length > unknownCodes.length,
    overlap: firstOverlap(trades ?? [], ledger ?? []),
    countsBoth,
    setCountsBoth,
    error: formik.submitCount > 0 && hasError ? t('error.checkFields') : save.errorText,
    isDirty: [edits.main, edits.switchIn].some(
      (typed, place) => !shallow({ ...initial[place] }, { ...initial[place], ...typed }),
    ),
    isSaving,
    submit,
  };
  return { ...useScreenData({ ...loading, data }, { funds: [...markets.values()].map(({ fund }) => fund) }), data };
}
