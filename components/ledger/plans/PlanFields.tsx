import type { ReactElement } from 'react';
import { FREQUENCIES } from '@/core/portfolios/dca/dca';
import { LATEST_PLAN_START } from '@/core/ledger/plans/planEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { currencyName } from '@/locales/text/trades';
import type { PlanForm } from '@/hooks/ledger/usePlanForm';
import { FundField } from '../../funds/FundField';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { TextField } from '@/components/ui/forms/Input';
import { SubjectTitle } from '../../ui/SubjectTitle';
import { Text } from '../../ui/Text';
import { AccountField } from '../accounts/AccountChoice';

export function PlanFields({ form, isNew }: { form: PlanForm; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { entry, fund, errorOf, change } = form;
  const currency = currencyName(t, fund);
  const terms = (
    <>
      <AccountField value={entry.accountId} onChange={(accountId) => change({ accountId })} />
      <TextField
        label={t('plans.amount', { currency })}
        hint={t('plans.amountHint')}
        value={entry.amount}
        onChangeText={(amount) => change({ amount })}
        error={errorOf('amount')}
        inputMode="decimal"
      />
      <TextField
        label={t('plans.fee', { currency })}
        hint={t(fund?.terms.buyRateE8 === null ? 'trade.feeHint.noRate' : 'trade.feeHint.blank')}
        value={entry.fee}
        onChangeText={(fee) => change({ fee })}
        error={errorOf('fee')}
        inputMode="decimal"
      />
    </>
  );
  if (!isNew) {
    const schedule = t('plans.since', { every: t(`dca.every.${entry.every}`), date: entry.from });
    return (
      <>
        <SubjectTitle title={fund?.name ?? entry.fundCode} detail={schedule} />
        {terms}
        <CheckRow label={t('plans.pause')} isChecked={entry.isPaused} onChange={(isPaused) => change({ isPaused })} />
        <Text kind="note" tone="faint">
          {t('plans.fixed')}
        </Text>
      </>
    );
  }
  return (
    <>
      <FundField
        code={entry.fundCode}
        fund={fund}
        offersHeldFunds
        error={errorOf('fundCode')}
        onChange={(fundCode) => change({ fundCode })}
      />
      {terms}
      <ChoiceField
        label={t('dca.frequency')}
        options={FREQUENCIES}
        labelOf={(every) => t(`dca.every.${every}`)}
        value={entry.every}
        onChange={(every) => change({ every })}
      />
      <DateField
        label={t('plans.from')}
        hint={t('plans.fromHint')}
        error={errorOf('from')}
        value={entry.from}
        latest={LATEST_PLAN_START}
        onChange={(from) => change({ from })}
      />
    </>
  );
}
