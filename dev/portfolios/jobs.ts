import type { Server } from '@/backend/server';

export function runPortfolioJobs(server: Server): Promise<void> {
  return Promise.resolve(void server);
}
