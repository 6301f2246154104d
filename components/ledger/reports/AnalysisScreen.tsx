import type { ReactElement } from 'react';
import { YUAN } from '@/core/common/money';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import type { Analysis } from '@/hooks/ledger/useLedgerAnalysis';
import { DataFrame } from '@/components/frame/DataFrame';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { AccountScopeChoice } from '../accounts/AccountChoice';
import { EmptyLedger } from '../EmptyLedger';
import { LedgerScreen } from '../LedgerScreen';

interface AnalysisScreenProps<Findings> {
  title: string;
  source: Analysis<Findings>;
  children: (findings: Findings, ledger: LedgerView) => ReactElement;
}

export function AnalysisScreen<Findings>({ title, source, children }: AnalysisScreenProps<Findings>): ReactElement {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const nothing = ({ trades }: LedgerView): ReactElement =>
    trades.length === 0 ? (
      <EmptyLedger account={scope.accountId} />
    ) : (
      <Prompt picture="clock" title={t('analysis.nothing.title')} body={t('analysis.nothing.body')} />
    );
  return (
    <LedgerScreen title={title}>
      <DataFrame source={source} skeleton={['line', 'figure', 'line', 'chart', 'card']}>
        {({ ledger, findings }) => (
          <>
            <AccountScopeChoice scope={scope} />
            {ledger.unvaluedCount > 0 && (
              <Notice tone="warning" text={t('ledger.unvalued', { count: ledger.unvaluedCount })} />
            )}
            {ledger.holdings.some(({ currency }) => currency !== YUAN) && (
              <Notice tone="information" text={t('analysis.yuanOnly')} />
            )}
            {findings ? children(findings, ledger) : nothing(ledger)}
          </>
        )}
      </DataFrame>
    </LedgerScreen>
  );
}
