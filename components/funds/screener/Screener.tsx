import type { ReactElement } from 'react';
import { listedFundAt } from '@/core/funds/catalogue/families';
import { keysOf } from '@/core/common/collections/records';
import { LIMITS, type ScreenFigure } from '@/core/funds/catalogue/screener';
import type { FundType } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useScreener, type ScreenerResult } from '@/hooks/funds/useScreener';
import { DataFrame } from '@/components/frame/DataFrame';
import { FundRow } from '../FundRow';
import { FilterBar } from './FilterBar';
import { NoFundPasses } from './NoFundPasses';
import { ResearchTiles } from './ResearchTiles';
import { screenFact } from './screenFacts';

const USUAL_FIGURES: ScreenFigure[] = ['return1y', 'maxDrawdown', 'score'];
const MONEY_FUND_FIGURES: ScreenFigure[] = ['return1y', 'yearlyFeePct', 'score'];

/** The figure sorted by, then all those filtered on, then the usual ones until there are three. */
function shownFigures({ filter, order }: ScreenerResult, type: FundType): ScreenFigure[] {
  const usual = type === 'money' ? MONEY_FUND_FIGURES : USUAL_FIGURES;
  const chosen = new Set([order.figure, ...keysOf(filter.limits).map((limit) => LIMITS[limit].figure)]);
  return [...new Set([...chosen, ...usual])].slice(0, Math.max(chosen.size, usual.length));
}

export function Screener(): ReactElement {
  const { t } = useTranslation();
  const source = useScreener();

  function render(row: number, screened: ScreenerResult): ReactElement {
    const fund = listedFundAt(screened.catalogue, row);
    const [figure, ...more] = shownFigures(screened, fund.type).map((each) =>
      screenFact(t, screened.catalogue, row, each, screened.filter.riskPeriod),
    );
    return <FundRow fund={fund} marketDate={source.freshness.asOf} figure={figure} more={more} />;
  }

  return (
    <DataFrame
      source={source}
      skeleton={['row', 'line', 'control', 'card', 'card']}
      rows={{ of: ({ rows }) => rows, keyOf: String, render, inViewCount: 6 }}
    >
      {(screened) => (
        <>
          <ResearchTiles />
          <FilterBar screened={screened} />
          {screened.rows.length === 0 && <NoFundPasses screened={screened} />}
        </>
      )}
    </DataFrame>
  );
}
