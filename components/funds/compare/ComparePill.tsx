import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTray } from '@/hooks/funds/useTray';
import type { TrayItem, TrayKind } from '@/stores/funds/trays';
import { Pill } from '@/components/ui/Pill';

export function ComparePill({ kind, item }: { kind: TrayKind; item: TrayItem }): ReactElement {
  const { t } = useTranslation();
  const tray = useTray(kind);
  const isPicked = tray.items.some(({ id }) => id === item.id);
  return (
    <Pill
      icon={isPicked ? 'check' : 'columns'}
      label={t(isPicked ? 'compare.picked' : 'compare.pick')}
      isOn={isPicked}
      onPress={() => (isPicked ? tray.remove(item.id) : tray.add(item))}
    />
  );
}
