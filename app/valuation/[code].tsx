import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { openIndexFunds } from '@/components/links';
import { IndexReport } from '@/components/market/gauges/IndexReport';
import { IndexWithoutHistory } from '@/components/market/quotes/IndexPrice';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIndexHistory } from '@/hooks/market/useGauges';

export default function IndexRoute(): ReactElement {
  const { t } = useTranslation();
  const { code, view } = useLocalSearchParams<{ code: string; view?: string }>();
  return (
    <Screen
      header={<BackHeader title={t('valuation.indexTitle')} parent="/valuation" />}
      footer={<Button icon="list" label={t('indexFunds.title')} onPress={() => openIndexFunds(code)} />}
    >
      <DataFrame
        source={useIndexHistory(code)}
        skeleton={['line', 'control', 'figure', 'chart']}
        absent={<IndexWithoutHistory code={code} />}
      >
        {(index) => <IndexReport index={index} opensAt={view} />}
      </DataFrame>
    </Screen>
  );
}
