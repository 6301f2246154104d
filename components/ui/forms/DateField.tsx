import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { fromLocalDate, isIsoDate, toLocalDate, type IsoDate } from '@/core/common/dates';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '../Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from '@/components/onDemand';

export interface DateFieldProps extends FieldProps {
  value: string;
  latest: IsoDate;
  onChange: (date: string) => void;
}

export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactElement {
  const { t, language } = useTranslation();
  const { theme, accent } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: toLocalDate(isIsoDate(value) ? value : latest),
    maximumDate: toLocalDate(latest),
    onValueChange: (_: unknown, picked: Date): void => onChange(fromLocalDate(picked)),
  } as const;

  const open = (): void => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true));
  return (
    <>
      <PickerField {...field} value={value} icon="calendar" onPress={open} />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...picker}
            aria-label={field.label}
            display="inline"
            locale={language}
            themeVariant={theme}
            accentColor={accent}
          />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
