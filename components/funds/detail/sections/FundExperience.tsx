import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@/core/common/collections/records';
import { isoDate } from '@/core/common/dates';
import { formatPercent } from '@/core/common/format';
import { HOLDING_MONTHS, holdingExperienceOf } from '@/core/funds/analysis/holdingExperience';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { Meter } from '@/components/charts/Meter';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

export function FundExperience({ detail: { growth, calendar } }: { detail: FundDetail }): ReactElement | null {
  const { t } = useTranslation();
  const experience = useMemo(() => holdingExperienceOf(growth, calendar), [growth, calendar]);
  if (!experience) return null;
  const { gainOdds, longestRecovery, fallFromPeak, peakDay } = experience;
  const [from, to] = [longestRecovery.start, longestRecovery.end].map(isoDate);
  return (
    <>
      <SectionTitle title={t('experience.title')} />
      <Card>
        <Text kind="note" tone="supporting">
          {t('experience.odds', { date: isoDate(growth.days[0]) })}
        </Text>
        {keysOf(HOLDING_MONTHS).map((period) => {
          const odds = gainOdds[period];
          return (
            <Meter
              key={period}
              label={t(`experience.after.${period}`)}
              value={odds && 100 * odds}
              text={formatPercent(odds)}
            />
          );
        })}
      </Card>
      <Card>
        <FactList
          facts={[
            {
              label: t('experience.longestRecovery'),
              text: t('costs.days', { count: longestRecovery.end - longestRecovery.start }),
              note: longestRecovery.isOngoing ? t('experience.ongoing', { from }) : `${from} – ${to}`,
            },
            {
              label: t('experience.belowPeak'),
              text: formatPercent(fallFromPeak),
              note: t('experience.peak', { date: isoDate(peakDay) }),
            },
          ]}
        />
      </Card>
    </>
  );
}
