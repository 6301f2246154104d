import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Notice } from '@/components/ui/Notice';
import { FundAbout } from './FundAbout';
import { FundChart } from './FundChart';
import { FundHoldings } from './FundHoldings';
import { FundManagers } from './FundManagers';
import { FundPills } from './FundPills';
import { FundQuote } from './FundQuote';
import { FundReturns } from './FundReturns';
import { FundRisk } from './FundRisk';
import { FundScore } from './FundScore';
import { FundTitle } from '../FundTitle';

export function FundOverview({ detail }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const { fund, profile } = detail;
  return (
    <>
      <FundTitle fund={fund} />
      {fund.stoppedBefore !== null && <Notice tone="warning" text={t('fund.stopped', { date: fund.stoppedBefore })} />}
      <FundQuote detail={detail} />
      <FundPills fund={fund} />
      <FundChart detail={detail} />
      {profile && <FundScore fund={profile} />}
      <FundReturns detail={detail} />
      <FundRisk figures={detail.figures} />
      {profile && (
        <>
          <FundManagers fund={profile} />
          <FundHoldings holdings={profile.topHoldings} />
          <FundAbout profile={profile} />
        </>
      )}
      <MethodsButton topics={['returns', 'periods', 'ranks', 'drawdown', 'volatility', 'sharpe']} />
    </>
  );
}
