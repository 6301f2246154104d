import { openCompany, openFund, openIndex, openManager, openStock } from '@/components/links';
import type { TileIcon } from '@/components/ui/IconTile';
import { rememberPick, type SearchKind, type SearchPick } from '@/stores/funds/recentPicks';
import { MANAGER_ICON } from '../managers/ManagerRow';

export const KIND_ICONS: Record<SearchKind, TileIcon> = {
  funds: { icon: 'pie-chart', tone: 'accent' },
  companies: { icon: 'briefcase', tone: 'accent' },
  managers: MANAGER_ICON,
  stocks: { icon: 'crosshair', tone: 'information' },
  indices: { icon: 'bar-chart-2', tone: 'warning' },
};

const OPENERS: Record<SearchKind, (id: string) => void> = {
  funds: openFund,
  companies: openCompany,
  managers: openManager,
  stocks: openStock,
  indices: openIndex,
};

export function openPick(pick: SearchPick): void {
  OPENERS[pick.kind](pick.id);
  rememberPick(pick);
}
