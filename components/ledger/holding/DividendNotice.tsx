import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDate } from '@/core/common/dates';
import { formatYuan } from '@/core/common/format';
import { dividendTrade, type OwedDividend } from '@/core/ledger/accounting/dividends';
import { kept } from '@/core/ledger/sync/merge';
import { useTradeCommit } from '@/hooks/ledger/useTradeCommit';
import { useTrades } from '@/hooks/ledger/useTrades';
import { accountName } from '@/locales/text/trades';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/lib/common/toast';

/** Asks about the oldest only, since reinvesting it changes what the later ones paid. */
export function DividendNotice({
  fundCode,
  unrecorded: [owed, ...later],
}: {
  fundCode: string;
  unrecorded: readonly OwedDividend[];
}): ReactElement {
  const { t } = useTranslation();
  const commit = useTradeCommit();
  const { trades = [], accounts = [] } = useTrades().data ?? {};
  const record = useMutation({
    mutationFn: (reinvested: boolean) => commit([kept(dividendTrade(fundCode, owed, reinvested, trades))]),
    onSuccess: (refusal) => refusal ?? toast(t('dividend.recorded')),
  });
  const question = t(accounts.length > 1 ? 'dividend.questionIn' : 'dividend.question', {
    account: accountName(t, accounts, owed.accountId),
    date: isoDate(owed.day),
    amount: formatYuan(owed.amountFen),
  });
  return (
    <Notice
      tone="warning"
      text={later.length === 0 ? question : `${question} ${t('dividend.more', { count: later.length })}`}
    >
      <ErrorText>{record.data?.text}</ErrorText>
      <ButtonRow>
        <Button look="outlined" label={t('dividend.cash')} onPress={() => record.mutate(false)} />
        <Button look="outlined" label={t('dividend.reinvested')} onPress={() => record.mutate(true)} />
      </ButtonRow>
    </Notice>
  );
}
