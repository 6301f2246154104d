import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addToTray, removeFromTray, useTrays, type TrayItem, type TrayKind } from '@/stores/funds/trays';
import { Pill } from '@/components/ui/Pill';
import { toast } from '@/lib/common/toast';

export function pickForComparing(t: TFunction, kind: TrayKind, item: TrayItem): void {
  if (!addToTray(kind, item)) toast(t('compare.full'), 'error');
}

export function ComparePill({ kind, item }: { kind: TrayKind; item: TrayItem }): ReactElement {
  const { t } = useTranslation();
  const isPicked = useTrays((trays) => trays[kind].some(({ id }) => id === item.id));
  return (
    <Pill
      icon={isPicked ? 'check' : 'columns'}
      label={t(isPicked ? 'compare.picked' : 'compare.pick')}
      isOn={isPicked}
      onPress={() => (isPicked ? removeFromTray(kind, item.id) : pickForComparing(t, kind, item))}
    />
  );
}
