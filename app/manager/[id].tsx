import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareTray } from '@/components/funds/compare/CompareTray';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { ManagerProfile } from '@/components/funds/managers/ManagerProfile';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function ManagerRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<BackHeader title={t('manager.title')} parent="/manager" />}>
      <ManagerProfile id={id} />
      <CompareTray kind="managers" isLowest />
    </Screen>
  );
}
