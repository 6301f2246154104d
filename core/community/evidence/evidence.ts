import type { FundPeriod } from '../../funds/analysis/fundPeriod';
import type { BacktestRequest, BacktestSettings } from '../../portfolios/backtest/backtest';
import { entryOfLink, mixOfEntry, mixParamOf } from '../../portfolios/backtest/backtestEntry';
import type { DcaPlan } from '../../portfolios/dca/dca';
import type { Mix } from '../../portfolios/mix';

/** The inputs of a result that a post carries. This is all that its author writes: the server works out the figures. */
export type Evidence =
  /** `mix` is as in a backtest's link, such as "000001:60,000002:40". */
  | ({ kind: 'backtest'; mix: string } & BacktestSettings)
  /** With an index, the plan is by that index's valuation. */
  | ({ kind: 'dca'; fundCode: string; indexCode: string | null } & DcaPlan)
  /** One fund's chart, or a comparison of several. */
  | { kind: 'funds'; fundCodes: string[]; period: FundPeriod }
  | { kind: 'portfolio'; ownerId: string; portfolioId: string };

export type EvidenceOf<Kind extends Evidence['kind']> = Extract<Evidence, { kind: Kind }>;

export function backtestEvidence({ mix, from, to, rebalance }: BacktestRequest): Evidence {
  return { kind: 'backtest', mix: mixParamOf(mix), from, to, rebalance };
}

export function dcaEvidence({ amountFen, every, from, to }: DcaPlan, fundCode: string, indexCode?: string): Evidence {
  return { kind: 'dca', fundCode, indexCode: indexCode ?? null, amountFen, every, from, to };
}

export function mixOfEvidence({ mix }: EvidenceOf<'backtest'>): Mix {
  return mixOfEntry(entryOfLink({ mix }).weights);
}

/** The funds whose NAVs it needs. A portfolio's figures come from its record instead. */
export function fundCodesOfEvidence(evidence: Evidence): string[] {
  switch (evidence.kind) {
    case 'backtest':
      return mixOfEvidence(evidence).map(({ fundCode }) => fundCode);
    case 'dca':
      return [evidence.fundCode];
    case 'funds':
      return evidence.fundCodes;
    case 'portfolio':
      return [];
  }
}

/** The fund whose managers it needs, if it is a chart of the time since they took over. */
export function managedFundCodeOf(evidence: Evidence): string | null {
  return evidence.kind === 'funds' && evidence.period === 'manager' ? evidence.fundCodes[0] : null;
}

/** A simulation is chosen with hindsight, and the others show what really happened. */
export function isSimulated({ kind }: Evidence): boolean {
  return kind === 'backtest' || kind === 'dca';
}
