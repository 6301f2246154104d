import type { ReactElement, ReactNode } from 'react';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { accountTargetOf } from '@/core/ledger/target/target';
import { mixOf } from '@/core/portfolios/portfolio';
import { useScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useRecord } from '@/hooks/portfolios/usePortfolio';
import { setAccountTarget } from '@/stores/ledger/target';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { DataFrame } from '@/components/frame/DataFrame';
import { portfolioName } from '@/components/portfolios/figures';
import { PortfolioGone } from '@/components/portfolios/PortfolioGone';
import { Card } from '@/components/ui/Card';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LedgerScreen } from '../LedgerScreen';

interface TargetOfferProps {
  account: LedgerAccount;
  portfolioKey: string;
  /** The choice of account. */
  children: ReactNode;
}

/** Asks before a live portfolio becomes an account's target. */
export function TargetOffer({ account, portfolioKey, children }: TargetOfferProps): ReactElement {
  const { t } = useTranslation();
  const source = useScreenData(useRecord(portfolioKey));
  const taking = useWrite((user) => setAccountTarget(user, account, { portfolioKey }), { showsError: true });
  const footer = source.data && (
    <SubmitButton
      icon="target"
      label={t('target.offer.action')}
      restriction={source.data.record.status === 'closed' ? t('portfolio.statusChanged.closed') : undefined}
      error={taking.errorText}
      isBusy={taking.isBusy}
      onPress={taking.run}
    />
  );
  return (
    <LedgerScreen title={t('target.title')} footer={footer}>
      <DataFrame source={source} skeleton={['card', 'line']} absent={<PortfolioGone />}>
        {({ record }) => (
          <>
            <Card>
              <Text kind="section">{portfolioName(t, record)}</Text>
              <MixBar mix={mixOf(record.target)} />
              <MixLegend mix={mixOf(record.target)} nameOf={(code) => record.fundNames[code] ?? code} />
            </Card>
            <Text tone="supporting">{t('target.offer.body')}</Text>
            {children}
            {accountTargetOf(account) && <Notice tone="warning" text={t('target.offer.replaces')} />}
          </>
        )}
      </DataFrame>
    </LedgerScreen>
  );
}
