import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundDetail } from '@/hooks/useFundDetail';
import { MethodsButton } from '../frame/MethodsButton';
import { Notice } from '../ui/Notice';
import { FundAbout } from './FundAbout';
import { FundChart } from './FundChart';
import { FundFigureCards } from './FundFigureCards';
import { FundQuote } from './FundQuote';
import { FundTitle } from './FundTitle';

export function FundOverview({ detail }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const { fund, figures, profile } = detail;
  return (
    <>
      <FundTitle fund={fund} />
      {fund.stoppedBefore !== null && <Notice tone="warning" text={t('fund.stopped', { date: fund.stoppedBefore })} />}
      <FundQuote detail={detail} />
      <FundChart detail={detail} />
      <FundFigureCards figures={figures} />
      {profile && <FundAbout profile={profile} />}
      <MethodsButton topics={['returns', 'periods', 'drawdown', 'volatility', 'sharpe']} />
    </>
  );
}
