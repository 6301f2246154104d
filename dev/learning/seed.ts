import type { Seeding } from '../seed';

export function seedLearning(seeding: Seeding): Promise<void> {
  return Promise.resolve(void seeding);
}
