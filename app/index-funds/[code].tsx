import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IndexFunds } from '@/components/funds/IndexFunds';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function IndexFundsRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen header={<BackHeader title={t('indexFunds.title')} parent="/valuation" />}>
      <IndexFunds indexCode={code} />
    </Screen>
  );
}
