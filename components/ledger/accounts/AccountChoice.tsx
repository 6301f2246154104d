import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AccountScope } from '@/hooks/ledger/useAccountScope';
import { useTrades } from '@/hooks/ledger/useTrades';
import { accountName } from '@/locales/text/trades';
import { Choice, ChoiceField } from '@/components/ui/forms/Choice';

const COMBINED = '';

/** Switches a screen between the combined view and one account. With one account there is nothing to choose. */
export function AccountScopeChoice({
  scope: { accounts, accountId, choose },
}: {
  scope: AccountScope;
}): ReactElement | null {
  const { t } = useTranslation();
  return accounts.length < 2 ? null : (
    <Choice
      look="chips"
      label={t('accounts.account')}
      options={[COMBINED, ...accounts.map(({ id }) => id)]}
      labelOf={(id) => (id === COMBINED ? t('accounts.all') : accountName(t, accounts, id))}
      value={accountId ?? COMBINED}
      onChange={(id) => choose(id === COMBINED ? undefined : id)}
    />
  );
}

interface AccountFieldProps {
  label?: string;
  value: string;
  onChange: (accountId: string) => void;
}

export function AccountField({ label, ...choice }: AccountFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const accounts = useTrades().data?.accounts ?? [];
  return accounts.length < 2 ? null : (
    <ChoiceField
      {...choice}
      look="wrapped"
      label={label ?? t('accounts.account')}
      options={accounts.map(({ id }) => id)}
      labelOf={(id) => accountName(t, accounts, id)}
    />
  );
}
