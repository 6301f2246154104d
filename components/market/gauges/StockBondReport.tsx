import type { ReactElement } from 'react';
import { formatPercentile, formatPoints } from '@/core/common/format';
import { valueLevelOf } from '@/core/market/gauges/percentiles';
import type { StockBond } from '@/core/market/gauges/stockBond';
import { freshValueOn } from '@/core/market/growth';
import { mapValues } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useBenchmarkName } from '@/hooks/market/useBenchmarkName';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { Text } from '@/components/ui/Text';
import { ValueHistory } from './ValueHistory';

export function StockBondReport({ curves }: { curves: StockBond }): ReactElement {
  const { t } = useTranslation();
  const indexName = useBenchmarkName();
  const { days } = curves.spread;
  // Both yields are of the spread's last day, so that they give the spread shown even when one runs on.
  const { equityYield, bond10y, spreadPct } = mapValues(curves, (curve) => freshValueOn(curve, days[days.length - 1]));
  return (
    <>
      {indexName !== undefined && <SubjectTitle title={indexName} detail={t('stockBond.against')} />}
      <ValueHistory label={t('stockBond.spread')} kind="yield" values={curves.spread} percentiles={curves.spreadPct}>
        <Card>
          {spreadPct !== null && (
            <Text>
              {t(`stockBond.meaning.${valueLevelOf(spreadPct, 'yield')}`) +
                t('stockBond.wider', { share: formatPercentile(spreadPct) })}
            </Text>
          )}
          <FactList
            facts={[
              { label: t('stockBond.equityYield'), text: formatPoints(equityYield) },
              { label: t('stockBond.bondYield'), text: formatPoints(bond10y) },
            ]}
          />
        </Card>
      </ValueHistory>
      <MethodsButton topics={['spread', 'percentile']} />
    </>
  );
}
