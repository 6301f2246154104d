import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { RISK_PERIODS } from '@/core/funds/fund';
import {
  entryOfFilter,
  isPercentFigure,
  readFilterEntry,
  RETURN_FIGURES,
  SIGNED_FIGURES,
} from '@/core/funds/catalogue/filterEntry';
import {
  countFamilies,
  LIMITS,
  limitsOn,
  NO_FILTER,
  type FundFilter,
  type ScreenFigure,
} from '@/core/funds/catalogue/screener';
import { useTranslation } from '@/hooks/common/useTranslation';
import { sizeUnitsPerBn } from '@/locales/text/figures';
import { setFilter } from '@/stores/funds/screener';
import { Blocks } from '@/components/frame/Screen';
import { KindChoice } from '../KindChoice';
import { Sheet } from '@/components/onDemand';
import { Button, ButtonRow } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { ErrorText, Field } from '@/components/ui/forms/Field';
import { Input } from '@/components/ui/forms/Input';
import { Text } from '@/components/ui/Text';
import { figureLabel } from './screenFacts';

interface FilterSheetProps {
  catalogue: Catalogue;
  initial: FundFilter;
  onClose: () => void;
}

// The decimal keypads have no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function FilterSheet({ catalogue, initial, onClose }: FilterSheetProps): ReactElement {
  const { t, language } = useTranslation();
  const sizeUnits = sizeUnitsPerBn(language);
  const { values, handleChange, setValues, submitForm } = useFormik({
    initialValues: entryOfFilter(initial, sizeUnits),
    validate: (entry) => readFilterEntry(entry, sizeUnits).errors,
    onSubmit(entry) {
      setFilter(readFilterEntry(entry, sizeUnits).filter);
      onClose();
    },
  });
  const { filter, errors } = readFilterEntry(values, sizeUnits);
  const isReadable = Object.keys(errors).length === 0;

  function limitField(figure: ScreenFigure): ReactElement {
    const label = figureLabel(t, figure, values.riskPeriod);
    const error = limitsOn(figure)
      .flatMap((limit) => errors[limit] ?? [])
      .at(0);
    return (
      <Field key={figure} label={label} error={error && t(`error.${error}`, { decimals: 2 })}>
        <View style={styles.pair}>
          {limitsOn(figure).map((limit) => (
            <View key={limit} style={styles.half}>
              <Input
                inSheet
                label={`${label}, ${t(`screener.${LIMITS[limit].side}`)}`}
                placeholder={t(`screener.${LIMITS[limit].side}`)}
                value={values[limit]}
                onChangeText={handleChange(limit)}
                isWrong={limit in errors}
                keyboardType={SIGNED_FIGURES.includes(figure) ? SIGNED_KEYPAD : 'decimal-pad'}
                after={
                  figure !== 'sharpe' && (
                    <Text kind="note" tone="supporting">
                      {isPercentFigure(figure) ? '%' : t(`screener.unit.${figure}`)}
                    </Text>
                  )
                }
              />
            </View>
          ))}
        </View>
      </Field>
    );
  }

  const footer = (
    <>
      <ErrorText>{isReadable ? undefined : t('screener.checkFields')}</ErrorText>
      <ButtonRow>
        <Button
          look="outlined"
          label={t('screener.reset')}
          onPress={() => void setValues(entryOfFilter(NO_FILTER, sizeUnits))}
        />
        <Button
          label={isReadable ? t('screener.show', { count: countFamilies(catalogue, filter) }) : t('screener.showNone')}
          onPress={() => void submitForm()}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet isTall title={t('screener.filters')} footer={footer} onClose={onClose}>
      <Blocks>
        <Field label={t('funds.type')}>
          <KindChoice
            look="wrapped"
            catalogue={catalogue}
            value={values}
            onChange={(kind) => void setValues({ ...values, ...kind })}
          />
        </Field>
        {(['score', 'sizeBn', ...RETURN_FIGURES] as const).map(limitField)}
        <ChoiceField
          label={t('fund.riskPeriod')}
          options={RISK_PERIODS}
          labelOf={(period) => t(`period.${period}`)}
          value={values.riskPeriod}
          onChange={handleChange('riskPeriod')}
        />
        {(['maxDrawdown', 'sharpe', 'yearlyFeePct', 'buyFeePct', 'yearsOnFund', 'tenureYears'] as const).map(
          limitField,
        )}
        <View style={styles.check}>
          <CheckRow
            label={t('screener.includeSilent')}
            isChecked={!!values.includesSilent}
            onChange={(includesSilent) => void setValues({ ...values, includesSilent })}
          />
        </View>
      </Blocks>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
  check: { paddingVertical: space.s },
});
