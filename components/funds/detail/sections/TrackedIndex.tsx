import type { ReactElement } from 'react';
import { formatPercent, formatPercentile, formatTwoDecimals } from '@/core/common/format';
import { trackingOf } from '@/core/funds/analysis/excess';
import type { Fund } from '@/core/funds/fund';
import type { Benchmark } from '@/core/market/benchmark';
import { valueLevelOf } from '@/core/market/gauges/percentiles';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { useIndexValuation } from '@/hooks/funds/useIndexFunds';
import { openIndex } from '@/components/links';
import { LevelTag } from '@/components/market/gauges/LevelTag';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { FUND_ICONS } from '../../icons';

interface TrackedIndexProps {
  detail: FundDetail;
  profile: Fund;
  benchmark: Benchmark | null;
}

/** How cheap the index that a fund tracks is, and how closely the fund follows it. */
export function TrackedIndex({
  detail: { growth, calendar },
  profile,
  benchmark,
}: TrackedIndexProps): ReactElement | null {
  const { t } = useTranslation();
  const code = profile.indexCode === profile.benchmarkCode ? profile.indexCode : null;
  const valuation = useIndexValuation(code);
  if (code === null && profile.tracks === null && profile.type !== 'index') return null;

  const name = valuation?.name ?? profile.tracks ?? code ?? t('trackedIndex.unnamed');
  const tracking = benchmark && trackingOf(growth, benchmark.growth, calendar);
  const pePct = valuation?.pePct ?? null;
  return (
    <>
      <SectionTitle title={t('trackedIndex.title')} />
      {code === null ? (
        <Card>
          <ItemLine tileIcon={FUND_ICONS.index} title={name} detail={t('trackedIndex.noPrices')} />
        </Card>
      ) : (
        <Card>
          <Touchable onPress={() => openIndex(code)}>
            <ItemLine tileIcon={FUND_ICONS.index} title={name} detail={t('trackedIndex.open')}>
              {pePct !== null && <LevelTag level={valueLevelOf(pePct, 'ratio')} />}
            </ItemLine>
          </Touchable>
          <FactList
            facts={[
              {
                label: t('valuation.figure.pe'),
                text: formatTwoDecimals(valuation?.pe ?? null),
                note: valuation?.date ?? undefined,
              },
              {
                label: t('valuation.figure.pePct'),
                text: formatPercentile(pePct),
                note: valuation?.shortHistories.includes('pe') ? t('valuation.underTenYears') : undefined,
              },
              { label: t('indexFunds.figure.trackingError1y'), text: formatPercent(tracking?.trackingError1y ?? null) },
              { label: t('indexFunds.figure.excessReturn1y'), ...percentChange(tracking?.excessReturn1y ?? null) },
            ]}
          />
        </Card>
      )}
    </>
  );
}
