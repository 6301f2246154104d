import { useMemo, useState, type ReactElement } from 'react';
import { chartedPeriod, type FundPeriod } from '@/core/funds/analysis/fundPeriod';
import { RETURN_PERIODS } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useComparator } from '@/hooks/funds/useComparator';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { BanNotice } from '@/components/community/BanNotice';
import { BelowTheFold } from '@/components/frame/BelowTheFold';
import { Notice } from '@/components/ui/Notice';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { kindText } from '../kindText';
import { FundSections } from './FundSections';
import { FundChart } from './top/FundChart';
import { FundHeadline } from './top/FundHeadline';
import { FundPills } from './top/FundPills';
import { FundSummary } from './top/FundSummary';

const LINKED_PERIODS: FundPeriod[] = [...RETURN_PERIODS, 'all', 'manager'];

export function FundOverview({ detail, opensAt }: { detail: FundDetail; opensAt?: string }): ReactElement {
  const { t } = useTranslation();
  const { fund, profile, growth, calendar, figures } = detail;
  const against = useComparator(detail);
  const [period, setPeriod] = useState<FundPeriod>(
    LINKED_PERIODS.find((each) => each === opensAt) ?? (figures.return1y === null ? 'all' : '1y'),
  );
  const charted = useMemo(() => chartedPeriod(period, growth, calendar, profile), [period, growth, calendar, profile]);
  return (
    <>
      <SubjectTitle title={fund.name} detail={`${fund.code} · ${kindText(t, fund.type, profile?.category)}`} />
      {fund.stoppedBefore !== null && <Notice tone="warning" text={t('fund.stopped', { date: fund.stoppedBefore })} />}
      <FundHeadline detail={detail} charted={charted} />
      <FundSummary detail={detail} charted={charted} />
      <FundChart detail={detail} charted={charted} against={against} onPeriodChange={setPeriod} />
      <BanNotice />
      <FundPills fund={fund} period={period} />
      <BelowTheFold>
        <FundSections detail={detail} against={against} />
      </BelowTheFold>
    </>
  );
}
