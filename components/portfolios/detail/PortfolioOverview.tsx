import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { shanghaiDate } from '@/core/common/dates';
import { mixParamOf } from '@/core/portfolios/backtest/backtestEntry';
import { mixOf } from '@/core/portfolios/portfolio';
import { pendingKindOf, returnSinceNextNav } from '@/core/portfolios/record/record';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { PostEvidenceButton } from '@/components/community/evidence/PostEvidenceButton';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { EndFigure, FactList } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillGrid } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { performanceFacts } from '../backtest/performanceFacts';
import { CloseButton } from '../editors/CloseButton';
import { ageFact, beforeFeesFact, beforeFeesText, returnFact } from '../figures';
import { openMyTrades } from '../links';
import { MissingFeesNotice, TradingCostsCard } from '../TradingCostsCard';
import { DescriptionCard } from './DescriptionCard';
import { Holdings } from './Holdings';
import { MixSummary } from './MixSummary';
import { OpenedEntry } from './OpenedEntry';
import { PortfolioHeading } from './PortfolioHeading';
import { RecordChart } from './RecordChart';
import { SplitAmountButton } from './SplitAmountButton';

const TOPICS = ['liveRecord', 'afterFees', 'rebalanceAdded', 'lateNavs', 'drift', 'sinceFollowed'] as const;

function SinceFollowed({ view: { curve, curveAfterFees, follow } }: { view: PortfolioView }): ReactElement | null {
  const { t } = useTranslation();
  if (!follow.data) return null;
  const { createdAt } = follow.data;
  const [before, after] = [curve, curveAfterFees].map((each) => returnSinceNextNav(each, createdAt));
  const date = shanghaiDate(createdAt);
  const note =
    before === null
      ? t('portfolio.followedLately', { date })
      : `${t('portfolio.followedOn', { date })} · ${beforeFeesText(t, before)}`;
  return (
    <Card>
      <FactList facts={[{ label: t('portfolio.sinceFollowed'), note, ...percentChange(after) }]} />
    </Card>
  );
}

function Tools({ view: { record, portfolio, openedEntry, isMine, nameOf } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const [mix, isLive] = [mixOf(record.target), record.status === 'live'];
  return (
    <PillGrid>
      {isLive && !openedEntry && (
        <Pill isOn icon="target" label={t('target.offer.open')} onPress={() => openMyTrades(record)} />
      )}
      <Pill
        icon="activity"
        label={t('portfolio.backtest')}
        onPress={() => router.push({ pathname: '/backtest/result', params: { mix: mixParamOf(mix) } })}
      />
      {isLive && <SplitAmountButton mix={mix} nameOf={nameOf} />}
      {record.isPublic && !record.isHidden && (
        <PostEvidenceButton evidence={{ kind: 'portfolio', ownerId: record.ownerId, portfolioId: record.id }} />
      )}
      {isLive && isMine && portfolio && <CloseButton portfolio={portfolio} />}
    </PillGrid>
  );
}

export function PortfolioOverview({ view }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const { record, nameOf } = view;
  const pending = pendingKindOf(record);
  const [annualised, drawdown, ...otherRisks] = performanceFacts(t, record.performance);
  const annualisedAfterFees = { label: t('fees.annualisedAfter'), ...percentChange(record.annualisedAfterFees) };
  return (
    <>
      <PortfolioHeading view={view} />
      <OpenedEntry view={view} />
      <View style={styles.figures}>
        <View style={styles.headline}>
          <Headline {...returnFact(t, record)}>
            <HeadlineNote {...beforeFeesFact(t, record)} />
          </Headline>
        </View>
        <View style={styles.aside}>
          <EndFigure {...drawdown} />
          <EndFigure {...ageFact(t, record)} />
        </View>
      </View>
      <RecordChart view={view} />
      <MixSummary mix={mixOf(record.target)} nameOf={nameOf} />
      {pending && <Notice tone="information" text={t(`portfolio.pending.${pending}`)} />}
      {!record.hasValidFunds && <Notice tone="warning" text={t('portfolio.invalidFunds')} />}
      <MissingFeesNotice names={record.codesWithoutFees.map(nameOf)} />
      <Tools view={view} />
      <SinceFollowed view={view} />
      <DescriptionCard view={view} />
      <Holdings view={view} />
      <SectionTitle title={t('portfolio.risk')} />
      <Card>
        <FactList facts={[annualised, annualisedAfterFees, ...otherRisks]} />
        <FinePrint>{t(record.performance ? 'portfolio.noMoney' : 'portfolio.tooShortForRisk')}</FinePrint>
      </Card>
      {record.returnAfterFees !== null && <TradingCostsCard costs={record} />}
      <MethodsButton topics={[...TOPICS, 'annualised', 'drawdown', 'volatility', 'sharpe']} />
      <SectionTitle title={t('portfolio.log')}>
        <FinePrint>{t('portfolio.entries', { count: record.seq })}</FinePrint>
      </SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.m },
  headline: { flex: 1 },
  aside: { justifyContent: 'space-between', gap: space.xs, maxWidth: '40%' },
});
