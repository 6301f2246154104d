import type { Server } from '@/backend/server';

export function runAlertJobs(server: Server): Promise<void> {
  return Promise.resolve(void server);
}
