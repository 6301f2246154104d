import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { CompanyFunds } from '@/components/funds/CompanyFunds';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function CompanyRoute(): ReactElement {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name: string }>();
  return (
    <Screen header={<BackHeader title={t('fund.company')} parent="/funds" />}>
      <CompanyFunds name={name} />
    </Screen>
  );
}
