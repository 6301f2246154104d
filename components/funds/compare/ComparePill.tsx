import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrayWrites } from '@/hooks/funds/useTrayWrites';
import { useTrays, type TrayItem, type TrayKind } from '@/stores/funds/trays';
import { Pill } from '@/components/ui/Pill';

export function ComparePill({ kind, item }: { kind: TrayKind; item: TrayItem }): ReactElement {
  const { t } = useTranslation();
  const isPicked = useTrays((trays) => trays[kind].some(({ id }) => id === item.id));
  const tray = useTrayWrites(kind);
  return (
    <Pill
      icon={isPicked ? 'check' : 'columns'}
      label={t(isPicked ? 'compare.picked' : 'compare.pick')}
      isOn={isPicked}
      onPress={() => (isPicked ? tray.remove(item.id) : tray.add(item))}
    />
  );
}
