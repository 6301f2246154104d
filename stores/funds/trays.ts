import { MAX_COMPARED } from '@/core/funds/comparison';
import { WriteError } from '@/lib/common/errors';
import { storedOnDevice } from '../common/storedOnDevice';

export type TrayKind = 'funds' | 'managers';

export interface TrayItem {
  id: string;
  name: string;
}

/** What is picked for comparing. */
export const useTrays = storedOnDevice<Record<TrayKind, TrayItem[]>>('trays', { funds: [], managers: [] });

export function addToTray(kind: TrayKind, { id, name }: TrayItem): void {
  const items = useTrays.getState()[kind];
  if (items.some((item) => item.id === id)) return;
  if (items.length >= MAX_COMPARED) throw new WriteError((t) => t('compare.full'));
  useTrays.setState({ [kind]: [...items, { id, name }] });
}

export function removeFromTray(kind: TrayKind, id: string): void {
  useTrays.setState((trays) => ({ [kind]: trays[kind].filter((item) => item.id !== id) }));
}
