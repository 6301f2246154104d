import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisScreen } from '@/components/ledger/analysis/AnalysisScreen';
import { LookThroughReport } from '@/components/ledger/analysis/LookThroughReport';
import { useLookThrough } from '@/hooks/useLedgerAnalysis';

export default function LookThroughRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalysisScreen title={t('lookThrough.title')} source={useLookThrough()}>
      {(found) => <LookThroughReport found={found} />}
    </AnalysisScreen>
  );
}
