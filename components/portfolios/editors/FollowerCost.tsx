import type { ReactElement } from 'react';
import { formatMoney, formatPercent } from '@/core/common/format';
import type { Target } from '@/core/portfolios/portfolio';
import { estimateCost } from '@/core/portfolios/record/followerResults';
import { lacksFees } from '@/core/portfolios/simulation/follower';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundMarkets } from '@/hooks/market/useFundMarkets';
import type { EditablePortfolio } from '@/lib/portfolios/reads';
import { Card } from '@/components/ui/Card';
import { FactList, FactStrip } from '@/components/ui/figures/Facts';
import { MissingFeesNotice } from '../TradingCostsCard';

const EXAMPLE_FEN = 1_000_000;

interface FollowerCostProps extends Pick<EditablePortfolio, 'results' | 'pendingEntries'> {
  after: Target;
}

/** What a rebalance will cost somebody who has followed from the start. */
export function FollowerCost({ results, pendingEntries, after }: FollowerCostProps): ReactElement {
  const { t } = useTranslation();
  const entries = [...pendingEntries, { at: useNow(), after }];
  const codes = [results.drifted, ...entries.map((entry) => entry.after)].flatMap((target) => Object.keys(target));
  const { data: markets, isLoading, hasFailed } = useFundMarkets(codes);
  const first = [...markets.values()].at(0);
  const cost =
    first && !isLoading && !hasFailed ? estimateCost(results.followerLots, entries, first.calendar, markets) : null;
  const total = cost && cost.sellFees + cost.buyFees;
  const [fees, amount] = [total && Math.round(total * EXAMPLE_FEN), EXAMPLE_FEN].map((fen) =>
    formatMoney(fen, first?.fund.terms.currency),
  );
  return (
    <>
      <Card>
        <FactList
          facts={[
            {
              label: t('rebalance.cost.total'),
              note: t('rebalance.cost.example', { fees, amount }),
              text: formatPercent(total),
            },
          ]}
        />
        <FactStrip
          facts={(['sold', 'sellFees', 'buyFees'] as const).map((part) => ({
            label: t(`rebalance.cost.${part}`),
            text: formatPercent(cost && cost[part]),
          }))}
        />
      </Card>
      <MissingFeesNotice names={[...markets.values()].filter(lacksFees).map(({ fund }) => fund.name)} />
    </>
  );
}
