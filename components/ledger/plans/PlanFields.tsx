import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES } from '@/core/dca/dca';
import { LATEST_PLAN_START } from '@/core/ledger/planEntry';
import { decimalText } from '@/core/typedNumber';
import type { PlanForm } from '@/hooks/usePlanForm';
import { FundField } from '../../funds/FundField';
import { CheckRow } from '../../ui/CheckRow';
import { ChoiceField } from '../../ui/Choice';
import { DateField } from '../../ui/DateField';
import { ErrorText } from '../../ui/Field';
import { TextField } from '../../ui/Input';
import { SubjectTitle } from '../../ui/SubjectTitle';
import { Text } from '../../ui/Text';
import { AccountField } from '../AccountChoice';

export function PlanFields({ form, isNew }: { form: PlanForm; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { entry, fund, fundError, errorOf, change } = form;
  const terms = (
    <>
      <AccountField value={entry.accountId} onChange={(accountId) => change({ accountId })} />
      <TextField
        label={t('dca.amount')}
        hint={t('plans.amountHint')}
        value={entry.amount}
        onChangeText={(amount) => change({ amount })}
        error={errorOf('amount')}
        inputMode="decimal"
      />
      <TextField
        label={t('plans.fee')}
        placeholder={decimalText(0, 2)}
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
        <ErrorText>{fundError}</ErrorText>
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
      <FundField code={entry.fundCode} fund={fund} error={fundError} onChange={(fundCode) => change({ fundCode })} />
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
