import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shanghaiDate } from '@/core/common/dates';
import { pendingKindOf, returnSinceNextNav } from '@/core/portfolios/record/record';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { performanceFacts } from '../backtest/performanceFacts';
import { Byline } from '@/components/community/people/Byline';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { percentChange } from '@/components/ui/figures';
import { Headline } from '@/components/ui/Headline';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { activePeriodText, returnFact } from '../figures';
import { Holdings } from './Holdings';
import { RecordChart } from './RecordChart';
import { StatusTags } from '../StatusTags';

function SinceFollowed({ view: { curve, follow } }: { view: PortfolioView }): ReactElement | null {
  const { t } = useTranslation();
  if (!follow.data) return null;
  const gain = returnSinceNextNav(curve, follow.data.createdAt);
  const note = t(gain === null ? 'portfolio.followedLately' : 'portfolio.followedOn', {
    date: shanghaiDate(follow.data.createdAt),
  });
  return (
    <Card>
      <FactList facts={[{ label: t('portfolio.sinceFollowed'), note, ...percentChange(gain) }]} />
    </Card>
  );
}

export function PortfolioOverview({ view }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const { record } = view;
  const pending = pendingKindOf(record);
  return (
    <>
      <Card>
        <TagRow>
          <StatusTags record={record} />
        </TagRow>
        <Text role="heading" kind="feature">
          {record.name}
        </Text>
        <Byline uid={record.ownerId} />
      </Card>
      <Headline {...returnFact(t, record)}>
        <Text kind="note" tone="supporting">
          {activePeriodText(t, record)} · {t('portfolio.beforeFees')}
        </Text>
      </Headline>
      {pending && <Notice tone="information" text={t(`portfolio.pending.${pending}`)} />}
      <SinceFollowed view={view} />
      <RecordChart view={view} />
      <Holdings view={view} />
      <SectionTitle title={t('portfolio.risk')} />
      <Card>
        <FactList facts={performanceFacts(t, record.performance)} />
        {!record.performance && (
          <Text kind="note" tone="faint">
            {t('portfolio.tooShortForRisk')}
          </Text>
        )}
      </Card>
      <MethodsButton
        topics={['liveRecord', 'lateNavs', 'drift', 'sinceFollowed', 'annualised', 'drawdown', 'volatility', 'sharpe']}
      />
      <SectionTitle title={t('portfolio.log')}>
        <Text kind="note" tone="faint">
          {t('portfolio.entries', { count: record.seq })}
        </Text>
      </SectionTitle>
    </>
  );
}
