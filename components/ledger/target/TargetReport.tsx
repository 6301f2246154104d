import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import { formatMoney, formatPercent } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { driftsOf, largestDrift } from '@/core/ledger/target/drift';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { TargetView } from '@/hooks/ledger/useAccountTarget';
import type { SuggestionForm } from '@/hooks/ledger/useSuggestion';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { pointsChange, pointsText, portfolioName } from '@/components/portfolios/figures';
import { FigureTable, SliceDot } from '@/components/portfolios/FigureTable';
import { portfolioHref } from '@/components/portfolios/links';
import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/figures/Headline';
import { Icon } from '@/components/ui/Icon';
import { ItemLine } from '@/components/ui/ItemLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RecordComparison } from './RecordComparison';
import { SuggestedTrades } from './SuggestedTrades';

export function TargetReport({ view, form }: { view: TargetView; form: SuggestionForm }): ReactElement {
  const { t } = useTranslation();
  const { account, record, projection, pendingCount, nameOf } = view;
  const { holdings, currency, leftOutCodes } = projection;
  const drifts = driftsOf(holdings);
  const value = formatMoney(
    sum(holdings, ({ valueFen }) => valueFen),
    currency,
  );
  const rows = drifts.map(({ fundCode, actual, target, drift }, place) => ({
    key: fundCode,
    label: nameOf(fundCode),
    mark: <SliceDot place={target > 0 ? place : null} />,
    figures: [
      { text: formatPercent(actual) },
      { text: formatPercent(target) },
      { text: pointsChange(drift).text, tone: 'main' as const },
    ],
  }));
  return (
    <>
      <Card onPress={record ? () => router.push(portfolioHref(record)) : undefined}>
        <ItemLine
          tileIcon={{ icon: 'target', tone: 'accent' }}
          title={record ? portfolioName(t, record) : t('target.ownMix')}
          detail={t('target.since', { date: shanghaiDate(account.targetSinceMs ?? 0) })}
        >
          {record && <Icon name="chevron-right" tone="faint" />}
        </ItemLine>
      </Card>
      {record?.status === 'closed' && <Notice tone="warning" text={t('target.closed')} />}
      <Headline label={t('target.largestDrift')} text={pointsText(t, largestDrift(drifts))}>
        <Text kind="note" tone="supporting">
          {pendingCount === 0
            ? t('target.value', { value })
            : t('target.valueWithPending', { value, count: pendingCount })}
        </Text>
      </Headline>
      <Card>
        <FigureTable headings={[t('portfolio.now'), t('portfolio.target'), t('target.drift')]} rows={rows} />
      </Card>
      {leftOutCodes.length > 0 && (
        <Notice
          tone="information"
          text={t('target.leftOut', { names: leftOutCodes.map(nameOf).join(t('fees.listSeparator')) })}
        />
      )}
      <SuggestedTrades view={view} form={form} />
      {record && <RecordComparison comparison={view.comparison} />}
      <MethodsButton topics={record ? ['target', 'againstRecord'] : ['target']} />
    </>
  );
}
