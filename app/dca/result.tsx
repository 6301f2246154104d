import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { DcaReport } from '@/components/portfolios/dca/DcaReport';
import { ShareDcaButton } from '@/components/portfolios/dca/ShareDcaButton';
import { StartPlanButton } from '@/components/portfolios/dca/StartPlanButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { dcaEntryOfLink, type DcaLink } from '@/core/portfolios/dca/dcaEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useDca } from '@/hooks/portfolios/useDca';

export default function DcaResultRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<DcaLink>();
  const { fund, amount, every, from, to, by, index } = params;
  const entry = useMemo(
    () => dcaEntryOfLink({ fund, amount, every, from, to, by, index }),
    [fund, amount, every, from, to, by, index],
  );
  const source = useDca(entry);
  const { result } = source.data;
  const isWaiting = !result && (source.isLoading || source.hasFailed);
  const header = (
    <BackHeader title={t('dca.resultTitle')} parent={{ pathname: '/dca', params }}>
      <ShareDcaButton source={source} />
    </BackHeader>
  );
  return (
    <Screen header={header} footer={result?.dca && <StartPlanButton entry={entry} plan={result.plan} />}>
      <DataFrame
        source={{ ...source, data: isWaiting ? undefined : source.data }}
        skeleton={['line', 'figure', 'card', 'chart']}
      >
        {(view) => <DcaReport view={view} />}
      </DataFrame>
    </Screen>
  );
}
