import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisScreen } from '@/components/ledger/reports/AnalysisScreen';
import { RealReturnReport } from '@/components/ledger/reports/RealReturnReport';
import { useRealReturn } from '@/hooks/ledger/useLedgerAnalysis';

export default function RealReturnRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalysisScreen title={t('realReturn.title')} source={useRealReturn()}>
      {(real, ledger) => <RealReturnReport real={real} ledger={ledger} />}
    </AnalysisScreen>
  );
}
