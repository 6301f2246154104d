import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTwoDecimals } from '@/core/common/format';
import { kindOf, VALUATION_MEASURES, type IndexHistory } from '@/core/market/gauges/valuation';
import { lastMonthsOf } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import { lastDateOf, lastValueOf, type Curve } from '@/core/market/growth';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartLine } from '@/components/charts/plot';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { LineChart } from '@/components/onDemand';
import { Choice } from '@/components/ui/forms/Choice';
import { Headline } from '@/components/ui/Headline';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { ValueHistory } from './ValueHistory';

const VIEWS = [...VALUATION_MEASURES, 'close'] as const;

function Closes({ label, closes }: { label: string; closes: Curve }): ReactElement {
  const [period, setPeriod] = useState<Period>('1y');
  const lines = useMemo(
    (): ChartLine[] => [{ label, curve: lastMonthsOf(closes, PERIOD_MONTHS[period]), tone: 'accent' }],
    [label, closes, period],
  );
  return (
    <>
      <Headline label={`${label} · ${lastDateOf(closes)}`} text={formatTwoDecimals(lastValueOf(closes))} />
      <LineChart key={period} title={label} measure="number" lines={lines} />
      <PeriodChoice reach="years" value={period} onChange={setPeriod} />
    </>
  );
}

export function IndexReport({
  index: { code, name, curves },
  opensAt,
}: {
  index: IndexHistory;
  opensAt?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS.find((each) => each === opensAt) ?? 'pe');
  const label = t(`valuation.figure.${view}`);
  return (
    <>
      <SubjectTitle title={name} detail={code} />
      <Choice
        look="chips"
        label={t('chart.measure')}
        options={VIEWS}
        labelOf={(option) => t(`valuation.figure.${option}`)}
        value={view}
        onChange={setView}
      />
      {view === 'close' ? (
        <Closes label={label} closes={curves.close} />
      ) : (
        <ValueHistory label={label} kind={kindOf(view)} values={curves[view]} percentiles={curves[`${view}Pct`]} />
      )}
      <MethodsButton topics={['valuation', 'percentile']} />
    </>
  );
}
