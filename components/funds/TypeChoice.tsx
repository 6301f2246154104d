import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FUND_TYPES, type FundType } from '@/core/funds/fund';
import { Choice } from '../ui/forms/Choice';

const OPTIONS = ['all', ...FUND_TYPES] as const;

interface TypeChoiceProps {
  value: FundType | 'all';
  onChange: (type: FundType | 'all') => void;
  look?: 'chips' | 'wrapped';
}

export function TypeChoice({ look = 'chips', ...choice }: TypeChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      look={look}
      label={t('funds.type')}
      options={OPTIONS}
      labelOf={(type) => t(`fundType.${type}`)}
      {...choice}
    />
  );
}
