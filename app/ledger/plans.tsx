import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { PlanList } from '@/components/ledger/plans/PlanList';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function PlansRoute(): ReactElement {
  const { t } = useTranslation();
  const { account } = useLocalSearchParams<{ account?: string }>();
  const add = (): void => router.push({ pathname: '/ledger/plan', params: { account } });
  return (
    <LedgerScreen title={t('plans.title')} footer={<Button icon="plus" label={t('plans.add')} onPress={add} />}>
      <PlanList />
    </LedgerScreen>
  );
}
