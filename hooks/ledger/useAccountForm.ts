import { useFormik } from 'formik';
import { E2, E4 } from '@/core/common/money';
import { readTypedNumber } from '@/core/common/typedNumber';
import { DEFAULT_BUY_FEE_SHARE_BP } from '@/core/funds/fees';
import {
  MAX_ACCOUNT_NAME_LENGTH,
  accountNamed,
  DEFAULT_ACCOUNT_ID,
  isReservedName,
  MAX_ACCOUNTS,
  newAccount,
  tidyName,
  type LedgerAccount,
} from '@/core/ledger/model/account';
import { savedVersion, deletedVersion, type Version } from '@/core/ledger/sync/merge';
import { commitLedger } from '@/stores/ledger/commit';
import type { Account } from '@/stores/user/session';
import { useNow } from '../common/useNow';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';
import { useTrades } from './useTrades';

type AccountEntry = Record<'name' | 'feeSharePct', string>;

export interface AccountForm {
  entry: AccountEntry;
  errors: Partial<AccountEntry>;
  error: string | undefined;
  isBusy: boolean;
  change: (typed: Partial<AccountEntry>) => void;
  submit: () => void;
  remove: () => void;
}

export function useAccountForm(
  opened: LedgerAccount | undefined,
  onDone: (account: LedgerAccount) => void,
): AccountForm {
  const { t } = useTranslation();
  const { accounts = [], trades = [] } = useTrades().data ?? {};
  const existing = accounts.find(({ id }) => id === opened?.id) ?? opened;
  const nowMs = useNow();
  const others = accounts.filter((account) => account !== existing);

  function store(user: Account, version: Version<LedgerAccount>): Promise<void> {
    const choices = trades.filter(
      (trade) => version.deleted && trade.accountId === version.item.id && trade.dividendChoice,
    );
    return commitLedger(user, {
      accounts: [version],
      trades: choices.map(deletedVersion),
      shown: existing && [existing],
    });
  }
  const write = useWrite(store, { showsError: true, onDone: (_, { item }) => onDone(item) });

  // Only what was typed is kept, so the other field follows an edit that arrives from another device.
  const formik = useFormik<Partial<AccountEntry>>({
    initialValues: {},
    onSubmit() {
      if (errors.name || errors.feeSharePct) return;
      write.run(
        savedVersion({
          ...(existing ?? newAccount(name, others, nowMs)),
          name,
          buyFeeShareBp: shareBp === DEFAULT_BUY_FEE_SHARE_BP ? undefined : shareBp,
        }),
      );
    },
  });
  const feeSharePct = String((existing?.buyFeeShareBp ?? DEFAULT_BUY_FEE_SHARE_BP) / E2);
  const entry = { name: existing?.name ?? '', feeSharePct, ...formik.values };
  const name = tidyName(entry.name);
  const { scaled: shareBp, error: shareError } = readTypedNumber(entry.feeSharePct, 2, 'percent');

  function nameError(): string | undefined {
    if (name === '' && existing?.id === DEFAULT_ACCOUNT_ID) return undefined;
    if (name === '' || name.length > MAX_ACCOUNT_NAME_LENGTH) return t('error.nameLength');
    if (isReservedName(name)) return t('accounts.nameReserved');
    if (accountNamed(others, name)) return t('accounts.nameTaken');
    return !existing && others.length >= MAX_ACCOUNTS ? t('accounts.tooMany') : undefined;
  }
  const feeError = shareError ?? ((shareBp ?? 0) > E4 ? 'overHundred' : undefined);
  const errors = { name: nameError(), feeSharePct: feeError && t(`error.${feeError}`, { decimals: 2 }) };

  return {
    entry,
    errors: formik.submitCount > 0 && !write.isBusy ? errors : {},
    error: write.errorText,
    isBusy: write.isBusy,
    change(typed) {
      write.reset();
      void formik.setValues((before) => ({ ...before, ...typed }), false);
    },
    submit: () => void formik.submitForm(),
    remove: () => existing && write.run(deletedVersion(existing)),
  };
}
