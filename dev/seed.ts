import type { Server } from '@/backend/common/server';
import { upgradeCommunity } from '@/backend/community/upgrade';
import { seedCommunity } from './community/seed';
import { withoutTriggers, type EmulatorPlan, type Emulators } from './emulators/emulators';
import { seedLearning } from './learning/seed';
import { seedLedger } from './ledger/seed';
import type { Defer } from './common/cleanUp';
import { seedPortfolios } from './portfolios/seed';
import { seedLogins } from './user/seed';

export interface Seeding extends Server {
  plan: EmulatorPlan;
  defer: Defer;
}

/** Runs at every start, after the market's import. Each part adds its samples only if they are missing. */
export function seedSamples({ server, plan }: Emulators, defer: Defer): Promise<void> {
  return withoutTriggers(plan, async () => {
    for (const seed of [seedLogins, seedLedger, seedCommunity, seedPortfolios, seedLearning])
      await seed({ ...server, plan, defer });
    // The emulators run no schedules. This also does for the samples what the triggers would have done.
    await upgradeCommunity(server.db);
  });
}
