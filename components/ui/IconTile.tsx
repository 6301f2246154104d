import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { radius, size } from '@/constants/scales';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';

export interface Emblem {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: Emblem): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tints[tone] }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
