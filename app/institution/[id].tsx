import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { InstitutionHoldings } from '@/components/funds/stocks/InstitutionHoldings';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function InstitutionRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<BackHeader title={t('institutions.holdings')} parent="/institution" />}>
      <InstitutionHoldings id={id} />
    </Screen>
  );
}
