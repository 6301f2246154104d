import { addToTray, removeFromTray, useTrays, type TrayItem, type TrayKind } from '@/stores/funds/trays';
import { useAsyncAction } from '../common/useAsyncAction';

export interface Tray {
  items: TrayItem[];
  add: (item: TrayItem) => void;
  remove: (id: string) => void;
}

/** A comparison is kept on the device, so a guest can change it too. */
export function useTray(kind: TrayKind): Tray {
  return {
    items: useTrays((trays) => trays[kind]),
    add: useAsyncAction((item: TrayItem) => addToTray(kind, item)).run,
    remove: useAsyncAction((id: string) => removeFromTray(kind, id)).run,
  };
}
