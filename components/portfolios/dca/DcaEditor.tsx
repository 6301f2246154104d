import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { currencySymbol } from '@/core/common/format';
import { FREQUENCIES } from '@/core/portfolios/dca/dca';
import { DCA_BASES, dcaLinkOf, type DcaEntry } from '@/core/portfolios/dca/dcaEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useDca } from '@/hooks/portfolios/useDca';
import { dcaErrorText } from '@/locales/text/errors';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { FundField } from '@/components/funds/FundField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { FactStrip } from '@/components/ui/figures/Facts';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { dcaFacts } from './dcaFacts';
import { IndexField } from './IndexField';

export function DcaEditor({ initial }: { initial: DcaEntry }): ReactElement {
  const { t } = useTranslation();
  const { values, submitCount, handleChange, submitForm } = useFormik({
    initialValues: initial,
    onSubmit: () => showResult(),
  });
  const source = useDca(values);
  const { market, history, range, errors, result, today, index, indices, lacksIndex } = source.data;
  const fund = market?.fund;

  function showResult(): void {
    if (result?.dca) router.push({ pathname: '/dca/result', params: dcaLinkOf(values, result.plan, index?.code) });
  }
  function errorOf(field: keyof typeof errors): string | undefined {
    return errors[field] && submitCount > 0 ? t(`error.${errors[field]}`, { decimals: 2 }) : undefined;
  }
  function fundError(): string | undefined {
    if (values.fund === '') return submitCount > 0 ? t('error.noFund') : undefined;
    return fund || source.isLoading ? undefined : t('error.fundNotLoaded', { code: values.fund });
  }

  const error = submitCount > 0 ? result?.error : undefined;
  const footer = (
    <>
      {result?.dca && <FactStrip facts={dcaFacts(t, result.dca, fund?.terms.currency)} />}
      {error && (
        <Notice tone="danger" text={dcaErrorText(t, error)}>
          {error.kind === 'startsBeforeHistory' && (
            <Button look="outlined" label={t('dca.startThen')} onPress={() => handleChange('from')(error.date)} />
          )}
        </Notice>
      )}
      <Button icon="play" label={t('dca.calculate')} isBusy={source.isLoading} onPress={() => void submitForm()} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('tools.dca.title')} parent="/tools" />} footer={footer}>
      <DataFrame source={source}>
        {() => (
          <>
            <FundField code={values.fund} fund={fund} error={fundError()} onChange={handleChange('fund')} />
            <TextField
              label={t('dca.amount', { currency: currencySymbol(fund?.terms.currency) })}
              value={values.amount}
              onChangeText={handleChange('amount')}
              error={errorOf('amount')}
              inputMode="decimal"
            />
            <ChoiceField
              label={t('dca.frequency')}
              options={FREQUENCIES}
              labelOf={(every) => t(`dca.every.${every}`)}
              value={values.every}
              onChange={handleChange('every')}
            />
            <ChoiceField
              label={t('dca.basis')}
              options={DCA_BASES}
              labelOf={(by) => t(`dca.by.${by}`)}
              value={values.by}
              onChange={handleChange('by')}
            />
            {values.by === 'valuation' && (
              <IndexField
                index={index}
                indices={indices}
                error={lacksIndex && fund && !source.isLoading ? t('dca.index.missing') : undefined}
                onChange={handleChange('index')}
              />
            )}
            {(['from', 'to'] as const).map((end) => (
              <DateField
                key={end}
                label={t(`backtest.${end}`)}
                hint={history ? t(`dca.bound.${end}`, { date: history[end] }) : undefined}
                error={errorOf(end)}
                value={range[end]}
                latest={today}
                onChange={handleChange(end)}
              />
            ))}
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
