import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import {
  HORIZONS,
  MAX_AUDIENCE_LENGTH,
  MAX_STRATEGY_LENGTH,
  NO_DESCRIPTION,
  type Description,
} from '@/core/portfolios/portfolio';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTranslation } from '@/hooks/common/useTranslation';
import { toast } from '@/lib/common/toast';
import { describePortfolio } from '@/stores/portfolios/portfolios';
import { goBack } from '@/components/frame/Headers';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Page, Screen } from '@/components/frame/Screen';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import type { EditorProps } from './OwnPortfolioLoader';
import { usePortfolioWrite } from './usePortfolioWrite';

export function DescriptionEditor({ portfolio, header }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const stored = portfolio.description ?? NO_DESCRIPTION;
  const { values, dirty, handleChange, submitForm } = useFormik({
    initialValues: { ...stored, horizon: stored.horizon ?? ('unsaid' as const) },
    onSubmit: ({ strategy, audience, horizon }): void =>
      run({ strategy: strategy.trim(), audience: audience.trim(), horizon: horizon === 'unsaid' ? null : horizon }),
  });
  const guard = useLeaveGuard(dirty);
  const { run, button } = usePortfolioWrite(
    (account, description: Description) => describePortfolio(account, portfolio, description),
    {
      onDone() {
        guard.release();
        toast(t('description.saved'));
      },
      onDoneIfMounted: () => goBack('/portfolios'),
    },
  );
  return (
    <Screen
      header={header}
      footer={<SubmitButton {...button} label={t('common.save')} onPress={() => void submitForm()} />}
    >
      <Page>
        <SubjectTitle title={portfolio.name} detail={t('description.lead')} />
        <TextField
          multiline
          autoCorrect
          label={t('description.strategy')}
          placeholder={t('description.strategyExample')}
          hint={`${values.strategy.length} / ${MAX_STRATEGY_LENGTH}`}
          maxLength={MAX_STRATEGY_LENGTH}
          value={values.strategy}
          onChangeText={handleChange('strategy')}
        />
        <TextField
          autoCorrect
          label={t('description.audience')}
          placeholder={t('description.audienceExample')}
          maxLength={MAX_AUDIENCE_LENGTH}
          value={values.audience}
          onChangeText={handleChange('audience')}
        />
        <ChoiceField
          look="wrapped"
          label={t('description.horizon')}
          options={['unsaid', ...HORIZONS]}
          labelOf={(horizon) => t(`description.horizons.${horizon}`)}
          value={values.horizon}
          onChange={handleChange('horizon')}
        />
      </Page>
      <LeaveSheet guard={guard} />
    </Screen>
  );
}
