import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { spanReturn, spanSince } from '@/core/funds/analysis/excess';
import { returnPeriodStart, yearlyReturns } from '@/core/funds/figures';
import { RETURN_FIELDS, RETURN_PERIODS } from '@/core/funds/fund';
import { quartileOf } from '@/core/funds/scores/peerRankings';
import type { Curve } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ComparatorChoice } from '@/hooks/funds/useComparator';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { peersText } from '../../kindText';
import { ReturnsTable, type ReturnRow } from './ReturnsTable';

function byPeriod(t: TFunction, detail: FundDetail, other: Curve | undefined): ReturnRow[] {
  const { growth, calendar, figures, ranks } = detail;
  return RETURN_PERIODS.filter((period) => period !== 'ytd' || detail.hasNavThisYear).map((period) => ({
    label: t(`period.${period}`),
    note: ranks[period] ? t('fund.rankAmongPeers', { ...ranks[period] }) : undefined,
    quartile: quartileOf(ranks[period]),
    own: figures[RETURN_FIELDS[period]],
    other: other ? spanReturn(other, spanSince(growth, returnPeriodStart(growth, period)), calendar) : null,
  }));
}

function byYear(t: TFunction, { growth, calendar, ranks, profile }: FundDetail, other: Curve | undefined): ReturnRow[] {
  return yearlyReturns(growth).map(({ year, value, isPartial, ...span }, place) => {
    const quartile = place === 0 && isPartial ? quartileOf(ranks.ytd) : profile?.quartiles[year];
    const notes = [quartile && t(`fund.quartile.q${quartile}`), isPartial && t('fund.partYear')].filter(Boolean);
    return {
      label: year,
      note: notes.join(' · ') || undefined,
      quartile,
      own: value,
      other: other ? spanReturn(other, span, calendar) : null,
    };
  });
}

const VIEWS = { byPeriod, byYear };

export function FundReturns({ detail, against }: { detail: FundDetail; against: ComparatorChoice }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<keyof typeof VIEWS>('byPeriod');
  const { comparator } = against;
  const notes = [
    detail.profile && t('fund.peersAre', { peers: peersText(t, detail.profile) }),
    comparator?.dividends && `${comparator.name} ${t(`chart.dividends.${comparator.dividends}`)}`,
  ];
  return (
    <>
      <SectionTitle title={t('fund.returns')} />
      <Card>
        <Choice
          label={t('fund.returns')}
          options={['byPeriod', 'byYear'] as const}
          labelOf={(option) => t(`fund.${option}`)}
          value={view}
          onChange={setView}
        />
        <ReturnsTable
          rows={VIEWS[view](t, detail, comparator?.growth)}
          otherName={comparator?.growth.days.length ? comparator.name : undefined}
        />
        {detail.profile && <FinePrint>{notes.filter(Boolean).join(' · ')}</FinePrint>}
      </Card>
    </>
  );
}
