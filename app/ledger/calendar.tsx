import type { ReactElement } from 'react';
import { AnalysisScreen } from '@/components/ledger/reports/AnalysisScreen';
import { ProfitCalendarReport } from '@/components/ledger/reports/ProfitCalendarReport';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useProfitCalendar } from '@/hooks/ledger/useLedgerAnalysis';

export default function ProfitCalendarRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalysisScreen title={t('profitCalendar.title')} source={useProfitCalendar()}>
      {(calendar, ledger) => <ProfitCalendarReport calendar={calendar} ledger={ledger} />}
    </AnalysisScreen>
  );
}
