import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { kept } from '@/core/ledger/sync/merge';
import { sellableE2At } from '@/core/ledger/accounting/oversell';
import { overlapOf, type LedgerTrade } from '@/core/ledger/model/trade';
import {
  fieldsOf,
  NUMBER_FIELDS,
  readEntry,
  type EntryField,
  type ReadEntry,
  type TradeEntry,
} from '@/core/ledger/model/tradeEntry';
import type { FundSeries } from '@/core/market/navSeries';
import type { UnitsE2 } from '@/core/common/money';
import { newId } from '@/lib/common/ids';
import { useSession } from '@/stores/user/session';
import { saveTradeDraft, withTradeDraft } from '@/stores/ledger/tradeDraft';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTradeCommit, type Refusal } from './useTradeCommit';
import { useTrades } from './useTrades';

export interface TradeForm extends Omit<ReadEntry, 'errors'> {
  entry: TradeEntry;
  fund: FundSeries | undefined;
  today: IsoDate;
  /** What "Sell all" would sell. Null for a guest, and for other kinds of trade. */
  sellableE2: UnitsE2 | null;
  /** A trade of the ledger that counts the same units, one of the two being an opening balance. */
  overlap: LedgerTrade | undefined;
  /** Until the user says that the two are separate units, the trade is not saved. */
  countsBoth: boolean;
  setCountsBoth: (countsBoth: boolean) => void;
  errorOf: (field: EntryField) => string | undefined;
  /** Why the last save did not happen, to show by the button, since the field at reason may be out of sight. */
  refusal: string | undefined;
  isDirty: boolean;
  isSaving: boolean;
  change: (typed: Partial<TradeEntry>) => void;
  submit: () => void;
}

interface TradeFormOptions {
  initial: TradeEntry;
  /** The trade being edited, if one is. */
  existing: LedgerTrade | undefined;
  onSaved: (trade: LedgerTrade) => void;
  onGuest: () => void;
}

export function useTradeForm({
  initial,
  existing,
  onSaved,
  onGuest,
}: TradeFormOptions): ScreenData<TradeForm> & { data: TradeForm } {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  const trades = useTrades().data?.trades;
  const commit = useTradeCommit();
  const today = shanghaiDate(useNow());
  // One id for the life of the form, so that a double tap saves one trade.
  const [identity] = useState(() => ({ id: existing?.id ?? newId(), createdAt: existing?.createdAt ?? Date.now() }));
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [countsBoth, setCountsBoth] = useState(false);

  const formik = useFormik({ initialValues: existing ? initial : withTradeDraft(initial), onSubmit: () => save() });
  const entry = formik.values;
  const markets = useFundMarkets([entry.fundCode]);
  const market = markets.data.get(entry.fundCode);
  const { terms, errors, dealing } = readEntry(entry, market, today);
  const trade = terms && { ...terms, ...identity, accountId: entry.accountId, importedAt: existing?.importedAt };
  const overlap = trade && trades ? overlapOf(trade, trades) : undefined;
  const isSavable = trade !== null && (countsBoth || !overlap);

  async function save(): Promise<void> {
    if (!isSavable) return;
    if (isGuest) return onGuest();
    const refused = await commit([kept(trade)]);
    setRefusal(refused);
    if (!refused) onSaved(trade);
  }

  const { type, accountId, date, afterCutoff } = entry;
  const canSell = type === 'sell' && !isGuest && !errors.date;
  const sellableE2 = useMemo(
    () =>
      canSell && market && trades ? sellableE2At({ ...identity, accountId, date, afterCutoff }, trades, market) : null,
    [canSell, market, trades, identity, accountId, date, afterCutoff],
  );

  function errorOf(field: EntryField): string | undefined {
    if (field === 'fundCode' && entry.fundCode && !market && !markets.isLoading)
      return t('error.fundNotAtHand', { code: entry.fundCode });
    if (refusal?.isOwnOversell && field === fieldsOf(entry)[0]) return t('error.moreThanHeld');
    const error = errors[field];
    // A field that is merely unfinished is not scolded before the first try to save.
    const isUnfinished = error === 'required' || error === 'zero' || error === 'tooSmall' || error === 'notADate';
    if (!error || (isUnfinished && formik.submitCount === 0)) return undefined;
    if (field === 'fundCode') return t('error.noFund');
    return t(`error.${error}`, { decimals: field === 'date' ? 0 : NUMBER_FIELDS[field].decimals });
  }

  const data: TradeForm = {
    entry,
    fund: market?.fund,
    today,
    terms,
    dealing,
    sellableE2,
    overlap,
    countsBoth,
    setCountsBoth,
    errorOf,
    refusal:
      formik.submitCount > 0 && !isSavable ? t(terms ? 'trade.overlapRefused' : 'error.checkFields') : refusal?.text,
    isDirty: JSON.stringify(entry) !== JSON.stringify(initial),
    isSaving: formik.isSubmitting,
    change(typed) {
      setRefusal(null);
      if (!existing) saveTradeDraft(initial, { ...entry, ...typed });
      void formik.setValues((before) => ({ ...before, ...typed }), false);
    },
    submit: () => void formik.submitForm(),
  };
  return { ...useScreenData({ ...markets, data }, { funds: market && [market.fund] }), data };
}
