import { shortFundName } from '@/core/funds/names';

// In Chinese characters. A row has two lines for a name, and a pill takes at most half a line.
const MAX_ROW_WIDTH = 22;
const MAX_PILL_WIDTH = 9;
const MAX_WIDTH_OF_ALL_COLUMNS = 48;

export function nameForRow(name: string): string {
  return shortFundName(name, MAX_ROW_WIDTH);
}

export function nameForColumn(name: string, columnCount: number): string {
  return shortFundName(name, MAX_WIDTH_OF_ALL_COLUMNS / columnCount);
}

export function nameForPill(name: string): string {
  return shortFundName(name, MAX_PILL_WIDTH);
}
