import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shanghaiDateTime } from '@/core/common/dates';
import { IMPORT_OUTCOMES, type ImportReport } from '@/core/market/feed/importReport';
import { formatWhole, MISSING } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFeedHealth } from '@/hooks/community/useModeration';
import { DataFrame } from '@/components/frame/DataFrame';
import { NoDataYet } from '@/components/frame/NoDataYet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

const TONES = { failed: 'danger', skipped: 'warning', held: 'warning', loaded: 'supporting' } as const;
const HEALTH_TONES = { failing: 'danger', delayed: 'warning', working: 'good' } as const;
const INITIAL_ERROR_COUNT = 3;
const ERRORS_PER_PAGE = 30;

const keyOf = ({ job, atMs }: ImportReport): string => `${job}-${atMs}`;

function ReportCard({ report: { job, atMs, counts, problems } }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(INITIAL_ERROR_COUNT);
  return (
    <Card>
      <Text kind="row">{`${t(`staff.feed.job.${job}`)} · ${shanghaiDateTime(atMs)}`}</Text>
      <TagRow>
        {IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
          <Tag
            key={outcome}
            tone={TONES[outcome]}
            label={`${t(`staff.feed.outcome.${outcome}`)} ${formatWhole(counts[outcome])}`}
          />
        ))}
      </TagRow>
      {problems.slice(0, shown).map(({ file, line, outcome, reason }, index) => (
        <View key={index}>
          <Text kind="tag" tone={TONES[outcome]}>
            {line === null ? file : t('staff.feed.atLine', { file, line })}
          </Text>
          <Text selectable kind="note" tone="supporting">
            {reason}
          </Text>
        </View>
      ))}
      {problems.length > shown && (
        <Button look="plain" label={t('staff.feed.more')} onPress={() => setShown(shown + ERRORS_PER_PAGE)} />
      )}
    </Card>
  );
}

export function FeedHealth(): ReactElement {
  const { t } = useTranslation();
  const source = useFeedHealth();
  return (
    <DataFrame
      hasNoFigures
      source={source}
      skeleton={['chart', 'card']}
      rows={{
        of: ({ reports }) => reports.docs,
        keyOf,
        render: (report) => <ReportCard key={keyOf(report)} report={report} />,
        onEnd: source.data?.reports.loadMore,
      }}
    >
      {({ sets, reports }) => {
        const facts = sets.map(({ set, health, latestDate, lastGoodAtMs }) => ({
          label: t(`staff.feed.set.${set}`),
          note:
            health === 'delayed'
              ? t('staff.feed.endsOn', { date: latestDate })
              : t('staff.feed.lastGood', { time: lastGoodAtMs ? shanghaiDateTime(lastGoodAtMs) : MISSING }),
          text: t(`staff.feed.${health}`),
          tone: HEALTH_TONES[health],
        }));
        return (
          <>
            {facts.length === 0 ? (
              <NoDataYet />
            ) : (
              <Card>
                <FactList facts={facts} />
              </Card>
            )}
            <SectionTitle title={t('staff.feed.reports')} />
            {reports.docs.length === 0 && <Text tone="supporting">{t('staff.feed.noReports')}</Text>}
          </>
        );
      }}
    </DataFrame>
  );
}
