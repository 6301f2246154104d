import type { ReactElement } from 'react';
import type { RecordSummary } from '@/core/portfolios/record/summary';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { daysText } from '../figures';

export function RecordSummaryFacts({ summary }: { summary: RecordSummary }): ReactElement {
  const { t } = useTranslation();
  const { liveCount: live, closedCount: closed, gainCount: gained, longestAgeDays } = summary;
  return (
    <>
      <FactStrip
        kind="row"
        facts={(['meanReturn', 'bestReturn', 'worstReturn'] as const).map((figure) => ({
          label: t(`portfolios.summary.${figure}`),
          ...percentChange(summary[figure]),
        }))}
      />
      <Text kind="note" tone="supporting">
        {t('portfolios.summary.counts', { live, closed, gained, longest: daysText(t, longestAgeDays) })}
      </Text>
    </>
  );
}

export function RecordSummaryCard({ summary }: { summary: RecordSummary }): ReactElement {
  return (
    <Card>
      <RecordSummaryFacts summary={summary} />
    </Card>
  );
}
