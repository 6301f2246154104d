import type { ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import type { Manager } from '@/core/funds/managers/manager';
import { SCORE_PARTS } from '@/core/funds/scores/scores';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Managers } from '@/hooks/funds/useManagers';
import { sizeText, yearsText } from '@/locales/text/figures';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Radar } from '../scores/Radar';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CompareTable, type CompareRow } from './CompareTable';
import { ComparisonChart } from './ComparisonChart';
import { COMPARED_TONES } from './tones';

export function ManagerComparisonTable({ managers, calendar }: Managers): ReactElement {
  const { t } = useTranslation();
  const row = (label: string, valueOf: (manager: Manager) => number | null): CompareRow => ({
    label,
    values: managers.map(valueOf),
    format: formatWhole,
    best: 'max',
  });
  const rows = [
    row(t('score.title'), (manager) => manager.score),
    ...SCORE_PARTS.map((part) => row(t(`score.part.${part}`), (manager) => manager.subScores?.[part] ?? null)),
    {
      ...row(t('manager.tenure'), (manager) => manager.tenureYears),
      format: (years: number | null): string => yearsText(t, years),
    },
    { ...row(t('manager.fundsNow'), (manager) => manager.fundCount), best: undefined },
    {
      label: t('manager.size'),
      values: managers.map(({ sizeBn }) => sizeBn),
      format: (sizeBn: number | null): string => sizeText(t, sizeBn),
    },
  ];
  const shapes = managers.flatMap(({ subScores }, place) =>
    subScores ? { parts: subScores, tone: COMPARED_TONES[place] } : [],
  );
  return (
    <>
      <ComparisonChart compared={managers.map(({ name, curve }) => ({ name, growth: curve }))} calendar={calendar} />
      <SectionTitle title={t('compare.figures')} />
      {shapes.length > 0 && (
        <Card>
          <Radar shapes={shapes} />
        </Card>
      )}
      <CompareTable compared={managers} rows={rows} />
      <MethodsButton topics={['managerCurve', 'managerScore', 'scoreParts', 'skill']} />
    </>
  );
}
