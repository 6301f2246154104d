import { MAX_COMPARED } from '@/core/funds/comparison';
import { storedOnDevice } from '../common/storedOnDevice';

export type TrayKind = 'funds' | 'managers';

export interface TrayItem {
  id: string;
  name: string;
}

/** What is picked for comparing. */
export const useTrays = storedOnDevice<Record<TrayKind, TrayItem[]>>('trays', { funds: [], managers: [] });

/** False when the tray is full. */
export function addToTray(kind: TrayKind, { id, name }: TrayItem): boolean {
  const items = useTrays.getState()[kind];
  if (items.some((item) => item.id === id)) return true;
  if (items.length >= MAX_COMPARED) return false;
  useTrays.setState({ [kind]: [...items, { id, name }] });
  return true;
}

export function removeFromTray(kind: TrayKind, id: string): void {
  useTrays.setState((trays) => ({ [kind]: trays[kind].filter((item) => item.id !== id) }));
}
