import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { readPercentile, type IndexLevel } from '@/core/user/alerts/subscriptions';
import { VALUATION_MEASURES, type IndexValuation } from '@/core/market/gauges/valuation';
import { changeSubscription } from '@/hooks/user/useAlertSubscriptions';
import { levelNowText } from '@/locales/text/alerts';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Sheet } from '@/components/onDemand';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';

interface IndexLevelSheetProps {
  /** At least one. */
  valuations: readonly IndexValuation[];
  onClose: () => void;
}

export function IndexLevelSheet({ valuations, onClose }: IndexLevelSheetProps): ReactElement {
  const { t } = useTranslation();
  const add = useWrite(changeSubscription, { onDone: onClose, showsError: true });
  const { values, submitCount, handleChange, submitForm } = useFormik<
    Omit<IndexLevel, 'percentile'> & { typed: string }
  >({
    initialValues: { indexCode: valuations[0].indexCode, measure: 'pe', typed: '' },
    onSubmit({ typed, ...subject }) {
      const percentile = readPercentile(typed);
      if (percentile !== null) add.run({ subscription: { ...subject, percentile }, isOn: true });
    },
  });
  const names = new Map(valuations.map(({ indexCode, name }) => [indexCode, name]));
  return (
    <Sheet title={t('alerts.addLevel')} onClose={onClose}>
      <ChoiceField
        look="wrapped"
        label={t('alerts.index')}
        options={[...names.keys()]}
        labelOf={(code) => names.get(code) ?? code}
        value={values.indexCode}
        onChange={handleChange('indexCode')}
      />
      <ChoiceField
        look="wrapped"
        label={t('alerts.measure')}
        options={VALUATION_MEASURES}
        labelOf={(measure) => t(`valuation.figure.${measure}`)}
        value={values.measure}
        onChange={handleChange('measure')}
      />
      <TextField
        inSheet
        label={t('alerts.percentile')}
        hint={levelNowText(t, values, valuations)}
        error={submitCount > 0 && readPercentile(values.typed) === null ? t('alerts.badPercentile') : undefined}
        value={values.typed}
        onChangeText={handleChange('typed')}
        inputMode="numeric"
      />
      <SubmitButton
        error={add.errorText}
        label={t('alerts.save')}
        isBusy={add.isBusy}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
