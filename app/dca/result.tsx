import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DcaReport } from '@/components/portfolios/dca/DcaReport';
import { ShareDcaButton } from '@/components/portfolios/dca/ShareDcaButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { dcaEntryOfLink, type DcaLink } from '@/core/portfolios/dca/dcaEntry';
import { useDca } from '@/hooks/portfolios/useDca';

export default function DcaResultRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<DcaLink>();
  const source = useDca(dcaEntryOfLink(params));
  const isWaiting = !source.data.fund && (source.isLoading || source.hasFailed);
  const header = (
    <BackHeader title={t('dca.resultTitle')} parent={{ pathname: '/dca', params }}>
      <ShareDcaButton source={source} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <DataFrame
        source={{ ...source, data: isWaiting ? undefined : source.data }}
        skeleton={['line', 'figure', 'card', 'chart']}
      >
        {(view) => <DcaReport view={view} />}
      </DataFrame>
    </Screen>
  );
}
