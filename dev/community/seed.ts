import type { Seeding } from '../seed';

export function seedCommunity(seeding: Seeding): Promise<void> {
  return Promise.resolve(void seeding);
}
