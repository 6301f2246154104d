import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/forms/Input';
import { Prompt } from '../ui/Prompt';

interface SearchInputProps {
  subject: 'portfolios' | 'funds' | 'managers' | 'stocks' | 'circles' | 'community';
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  /** In place of the subject's own. */
  hint?: string;
  inSheet?: boolean;
  autoFocus?: boolean;
}

export function SearchInput({
  subject,
  value,
  onChange,
  onFocus,
  hint,
  inSheet,
  autoFocus,
}: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={t(`search.${subject}.label`)}
      placeholder={hint ?? t(`search.${subject}.hint`)}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      inSheet={inSheet}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={60}
      before={<Icon name="search" tone="supporting" />}
      after={
        value !== '' && (
          <IconButton look="plain" icon="x-circle" label={t('search.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

export function NoMatches({ subject }: Pick<SearchInputProps, 'subject'>): ReactElement {
  const { t } = useTranslation();
  return <Prompt picture="search" title={t(`search.${subject}.none`)} body={t(`search.${subject}.advice`)} />;
}
