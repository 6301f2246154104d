import type { TargetChange } from '../portfolios/rebalance';

/**
 * `portfolioEvents/{id}`: an entry of a public portfolio's log, copied by the server for the Following feed. It has no
 * words, so there is nothing in it for a moderator to hide.
 */
export interface PortfolioEvent<Instant> extends TargetChange {
  id: string;
  authorId: string;
  portfolioId: string;
  seq: number;
  createdAt: Instant;
}
