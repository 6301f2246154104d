import { useState, type ReactElement } from 'react';
import { measureKindOf, VALUATION_MEASURES, type IndexHistory } from '@/core/market/gauges/valuation';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Choice } from '@/components/ui/forms/Choice';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { IndexPrice } from '../quotes/IndexPrice';
import { ValueHistory } from './ValueHistory';

const VIEWS = [...VALUATION_MEASURES, 'close'] as const;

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
        <IndexPrice code={code} closes={curves.close} />
      ) : (
        <ValueHistory
          label={label}
          kind={measureKindOf(view)}
          values={curves[view]}
          percentiles={curves[`${view}Pct`]}
        />
      )}
      <MethodsButton topics={['valuation', 'percentile']} />
    </>
  );
}
