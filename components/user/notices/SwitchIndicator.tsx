import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/hooks/common/usePalette';

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { brand, faint } = usePalette();
  return <Switch value={isOn} trackColor={{ true: brand, false: faint }} />;
}
