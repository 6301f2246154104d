import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareTray } from '@/components/funds/compare/CompareTray';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { BrowseFundsButton } from '@/components/funds/BrowseFundsButton';
import { FundActions } from '@/components/funds/detail/FundActions';
import { FundOverview } from '@/components/funds/detail/FundOverview';
import { WatchButton } from '@/components/funds/detail/WatchButton';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundDetail } from '@/hooks/funds/useFundDetail';

export default function FundRoute(): ReactElement {
  const { t } = useTranslation();
  const { code, period } = useLocalSearchParams<{ code: string; period?: string }>();
  const source = useFundDetail(code);
  const absent = (
    <Prompt picture="search" title={t('fund.unknown.title')} body={t('fund.unknown.body')}>
      <BrowseFundsButton />
    </Prompt>
  );
  return (
    <Screen
      header={
        <BackHeader title={t('fund.title')} parent="/funds">
          {source.data && <WatchButton fund={source.data.fund} />}
        </BackHeader>
      }
      footer={source.data && <FundActions code={code} />}
    >
      <DataFrame source={source} skeleton={['line', 'figure', 'line', 'chart', 'control', 'row']} absent={absent}>
        {(detail) => <FundOverview detail={detail} opensAt={period} />}
      </DataFrame>
      <CompareTray kind="funds" />
    </Screen>
  );
}
