import type { ReactElement } from 'react';
import { AnalysisScreen } from '@/components/ledger/reports/AnalysisScreen';
import { LookThroughReport } from '@/components/ledger/reports/LookThroughReport';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useLookThrough } from '@/hooks/ledger/useLedgerAnalysis';

export default function LookThroughRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalysisScreen title={t('lookThrough.title')} source={useLookThrough()}>
      {(found) => <LookThroughReport found={found} />}
    </AnalysisScreen>
  );
}
