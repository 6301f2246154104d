import type { FundType } from '@/core/funds/fund';
import type { TileIcon } from '../ui/IconTile';

export const FUND_ICONS: Record<FundType, TileIcon> = {
  equity: { icon: 'trending-up', tone: 'accent' },
  bond: { icon: 'shield', tone: 'information' },
  hybrid: { icon: 'pie-chart', tone: 'paid' },
  index: { icon: 'bar-chart-2', tone: 'warning' },
  money: { icon: 'credit-card', tone: 'supporting' },
  qdii: { icon: 'globe', tone: 'information' },
};
