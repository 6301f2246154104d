import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { keysOf } from '@/core/common/collections/records';
import { isoDate } from '@/core/common/dates';
import { formatPercent, MISSING } from '@/core/common/format';
import { HOLDING_MONTHS, holdingExperienceOf, type HoldingExperience } from '@/core/funds/analysis/holdingExperience';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { Meter } from '@/components/charts/Meter';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import type { Fact } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

function recoveryFact(
  t: TFunction,
  { hasFallen, longestRecovery: { start, end, isOngoing } }: HoldingExperience,
): Fact {
  const label = t('experience.longestRecovery');
  if (!hasFallen) return { label, text: MISSING, note: t('experience.neverFell') };
  const [from, to] = [start, end].map(isoDate);
  const note = isOngoing ? t('experience.ongoing', { from }) : `${from} – ${to}`;
  return { label, text: t('costs.days', { count: end - start }), note };
}

export function FundExperience({ detail: { growth, calendar } }: { detail: FundDetail }): ReactElement | null {
  const { t } = useTranslation();
  const experience = useMemo(() => holdingExperienceOf(growth, calendar), [growth, calendar]);
  if (!experience) return null;
  const { gainOdds, fallFromPeak, peakDay } = experience;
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
            recoveryFact(t, experience),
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
