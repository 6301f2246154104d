import type { ReactElement } from 'react';
import { formatPercent } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { weightChanges } from '@/core/portfolios/rebalance';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { openFund } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { FigureTable, SliceDot } from '../FigureTable';

const MAX_SOLD_FUNDS_SHOWN = 10;

/** Each fund's weights and contribution. The funds that were sold out follow, the largest contributions first. */
export function Holdings({ view: { record, curve, nameOf } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const contributionOf = (code: string): number | null => record.contributions[code] ?? null;
  const held = weightChanges({ before: record.drifted, after: record.target });
  const sold = Object.entries(record.contributions)
    .filter(([code]) => !held.some(({ fundCode }) => fundCode === code))
    .sort(([, a], [, b]) => Math.abs(b) - Math.abs(a));
  const shownSold = sold.slice(0, MAX_SOLD_FUNDS_SHOWN).map(([fundCode]) => ({ fundCode, beforeBp: 0, afterBp: 0 }));
  const others = sold.slice(MAX_SOLD_FUNDS_SHOWN);
  const rows = [...held, ...shownSold].map(({ fundCode, beforeBp, afterBp }, place) => ({
    key: fundCode,
    label: nameOf(fundCode),
    mark: <SliceDot place={afterBp > 0 ? place : null} />,
    figures: [
      { text: formatPercent(afterBp / WHOLE_BP) },
      { text: formatPercent(curve.days.length === 0 ? null : beforeBp / WHOLE_BP) },
      percentChange(contributionOf(fundCode)),
    ],
  }));
  const headings = [
    t('portfolio.target'),
    t(record.isFrozen ? 'portfolio.atClose' : 'portfolio.now'),
    t('portfolio.contribution'),
  ];
  return (
    <>
      <SectionTitle title={t('portfolio.holdings')} />
      <Card>
        <FigureTable headings={headings} rows={rows} onOpen={openFund} />
        {others.length > 0 && (
          <FactList
            facts={[
              {
                label: t('portfolio.otherSold', { count: others.length }),
                ...percentChange(sum(others, ([, part]) => part)),
              },
            ]}
          />
        )}
        <FinePrint>{t('portfolio.contributionNote')}</FinePrint>
      </Card>
    </>
  );
}
