import { E2 } from '@/core/common/money';
import type { Evidence } from '@/core/community/evidence/evidence';
import { pathWith } from '@/lib/common/publicLinks';
import { portfolioHref } from '@/components/portfolios/links';

/** The screen with the same inputs, where a reader can change them. */
export function evidenceHref(evidence: Evidence): string {
  switch (evidence.kind) {
    case 'backtest': {
      const { kind, ...link } = evidence;
      return pathWith('/backtest', link);
    }
    case 'dca': {
      const { fundCode: fund, amountFen, every, from, to, indexCode: index } = evidence;
      return pathWith('/dca', {
        fund,
        amount: String(amountFen / E2),
        every,
        from,
        to,
        by: index && 'valuation',
        index,
      });
    }
    case 'funds': {
      const { fundCodes, period } = evidence;
      return fundCodes.length === 1
        ? pathWith(`/fund/${fundCodes[0]}`, { period })
        : pathWith('/compare/funds', { codes: fundCodes.join(), period });
    }
    case 'portfolio':
      return portfolioHref({ ownerId: evidence.ownerId, id: evidence.portfolioId });
  }
}
