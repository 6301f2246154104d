import type { Seeding } from '../seed';

export function seedPortfolios(seeding: Seeding): Promise<void> {
  return Promise.resolve(void seeding);
}
