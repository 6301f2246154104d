import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { radius, size } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TileIcon {
  /** An icon, or a place in a ranking. */
  icon: IconName | number;
  tone: Tone;
}

export function IconTile({ icon, tone }: TileIcon): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tints[tone] }]}>
      {typeof icon === 'number' ? (
        <Text kind="row" tone={tone} allowFontScaling={false}>
          {icon}
        </Text>
      ) : (
        <Icon name={icon} tone={tone} />
      )}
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
