import type { ReactElement } from 'react';
import { AnalysisScreen } from '@/components/ledger/reports/AnalysisScreen';
import { RealReturnReport } from '@/components/ledger/reports/RealReturnReport';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useRealReturn } from '@/hooks/ledger/useLedgerAnalysis';

export default function RealReturnRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalysisScreen title={t('realReturn.title')} source={useRealReturn()}>
      {(real, ledger) => <RealReturnReport real={real} ledger={ledger} />}
    </AnalysisScreen>
  );
}
