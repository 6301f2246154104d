import { addToTray, removeFromTray, type TrayItem, type TrayKind } from '@/stores/funds/trays';
import { useAsyncAction } from '../common/useAsyncAction';

export interface TrayWrites {
  add: (item: TrayItem) => void;
  remove: (id: string) => void;
}

/** A comparison is kept on the device, so a guest can change it too. */
export function useTrayWrites(kind: TrayKind): TrayWrites {
  return {
    add: useAsyncAction((item: TrayItem) => addToTray(kind, item)).run,
    remove: useAsyncAction((id: string) => removeFromTray(kind, id)).run,
  };
}
