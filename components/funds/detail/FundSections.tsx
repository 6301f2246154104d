import type { ReactElement } from 'react';
import type { ComparatorChoice } from '@/hooks/funds/useComparator';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { FundCommunity } from '@/components/community/discovery/FundCommunity';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { FundAbout } from './sections/FundAbout';
import { FundCosts } from './sections/FundCosts';
import { FundDiversification } from './sections/FundDiversification';
import { FundExperience } from './sections/FundExperience';
import { FundHoldings } from './sections/FundHoldings';
import { FundManagers } from './sections/FundManagers';
import { FundReturns } from './sections/FundReturns';
import { FundRisk } from './sections/FundRisk';
import { FundScore } from './sections/FundScore';
import { TrackedIndex } from './sections/TrackedIndex';

const TOPICS = ['returns', 'periods', 'ranks', 'benchmark'] as const;
const RISK_TOPICS = ['gainOdds', 'recovery', 'drawdown', 'volatility', 'sharpe'] as const;

/** All that follows a fund's chart. A money fund never falls and holds no stocks, so it has no sections on those. */
export function FundSections({ detail, against }: { detail: FundDetail; against: ComparatorChoice }): ReactElement {
  const { fund, profile, figures } = detail;
  const isMoney = fund.type === 'money';
  return (
    <>
      <FundReturns detail={detail} against={against} />
      {profile && <TrackedIndex detail={detail} profile={profile} benchmark={against.benchmark} />}
      {profile && <FundScore fund={profile} />}
      {!isMoney && <FundExperience detail={detail} />}
      {!isMoney && <FundRisk figures={figures} />}
      {profile && (
        <>
          {!isMoney && <FundDiversification detail={detail} stocks={profile.topHoldings} />}
          <FundCosts profile={profile} />
          <FundManagers fund={profile} />
          {!isMoney && <FundHoldings holdings={profile} />}
          <FundCommunity code={fund.code} />
          <FundAbout profile={profile} />
        </>
      )}
      <MethodsButton topics={isMoney ? [...TOPICS, 'sevenDayYield'] : [...TOPICS, ...RISK_TOPICS]} />
    </>
  );
}
