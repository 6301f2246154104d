import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SLICE_COLOURS } from '@/constants/palettes';
import { mixOf } from '@/core/portfolios/portfolio';
import { weightChanges } from '@/core/portfolios/rebalance';
import { usePalette } from '@/hooks/common/usePalette';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Dot } from '@/components/charts/Dot';
import { MixBar } from '@/components/charts/MixBar';
import { openFund } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CloseButton } from '../editors/CloseButton';
import { SplitAmountButton } from './SplitAmountButton';
import { WeightTable, type WeightLine } from '../WeightTable';

export function Holdings({ view: { record, curve, isMine, nameOf } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const mix = mixOf(record.target);
  const lines = weightChanges({ before: record.drifted, after: record.target }).map(
    ({ fundCode, beforeBp, afterBp }, index): WeightLine => ({
      fundCode,
      weightsBp: [afterBp, curve.days.length === 0 ? null : beforeBp],
      mark: <Dot colour={afterBp > 0 ? SLICE_COLOURS[index] : hairline} />,
    }),
  );
  return (
    <>
      <SectionTitle title={t('portfolio.holdings')} />
      <Card>
        <MixBar mix={mix} />
        <WeightTable
          headings={[t('portfolio.target'), t(record.isFrozen ? 'portfolio.atClose' : 'portfolio.now')]}
          lines={lines}
          nameOf={nameOf}
          onOpen={openFund}
        />
      </Card>
      {record.status === 'live' && (
        <PillRow>
          <SplitAmountButton mix={mix} nameOf={nameOf} />
          {isMine && <CloseButton record={record} />}
        </PillRow>
      )}
    </>
  );
}
