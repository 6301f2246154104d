import { shortFundName } from '@/core/funds/names';

// In Chinese characters. A row has two lines for a name, and a pill takes at most half a line.
const MAX_ROW_WIDTH = 22;
const MAX_PILL_WIDTH = 9;

export function nameForRow(name: string): string {
  return shortFundName(name, MAX_ROW_WIDTH);
}

export function nameForPill(name: string): string {
  return shortFundName(name, MAX_PILL_WIDTH);
}
