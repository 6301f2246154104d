import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IndexFunds } from '@/components/funds/IndexFunds';

export default function IndexFundsRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen header={<BackHeader title={t('indexFunds.title')} parent="/valuation" />}>
      <IndexFunds indexCode={code} />
    </Screen>
  );
}
