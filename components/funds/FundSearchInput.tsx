import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

interface FundSearchInputProps {
  value: string;
  onChange: (text: string) => void;
  inSheet?: boolean;
}

export function FundSearchInput({ value, onChange, inSheet }: FundSearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={t('funds.search')}
      placeholder={t('funds.searchHint')}
      value={value}
      onChangeText={onChange}
      inSheet={inSheet}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={60}
      before={<Icon name="search" tone="supporting" />}
      after={
        value !== '' && (
          <IconButton look="plain" icon="x-circle" label={t('funds.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
