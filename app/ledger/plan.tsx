import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/frame/Screen';
import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { PlanEditor } from '@/components/ledger/plans/PlanEditor';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTrades } from '@/hooks/ledger/useTrades';

export default function PlanRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const ledger = useTrades().data;
  if (ledger) return <PlanEditor ledger={ledger} planId={id} />;
  return (
    <LedgerScreen title={t('plans.title')} parent="/ledger/plans">
      <Page>
        <Skeleton skeleton={['line', 'control', 'line', 'control']} />
      </Page>
    </LedgerScreen>
  );
}
