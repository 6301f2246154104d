import { randomLcg, randomNormal } from 'd3-random';
import { sha256 } from '@/backend/common/hashes';

export interface Random {
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  normal: () => number;
}

/** Each subject draws from its own stream, so that neither the market's size nor today's date changes its past. */
export function randomFor(subject: string): Random {
  const next = randomLcg(parseInt(sha256(subject).slice(0, 8), 16));
  return {
    between: (least, most) => least + next() * (most - least),
    chance: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)],
    normal: randomNormal.source(next)(),
  };
}
