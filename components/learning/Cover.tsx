import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/palettes';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from '../ui/Icon';
import { Rings } from '../ui/Rings';

export interface CoverProps {
  icon: IconName;
  tone: Tone;
  /** Across its card, and not a square at its side. */
  isWide?: boolean;
}

/** A cover that is drawn in code, since there is no storage for uploaded pictures. */
export function Cover({ icon, tone, isWide }: CoverProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      aria-hidden
      colors={[palette.tints[tone], palette.tints.supporting]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, isWide ? styles.wide : styles.square, { backgroundColor: palette.tints[tone] }]}
    >
      <View style={styles.rings}>
        <Rings width={isWide ? size.chart : size.shortInput} colour={tint(palette[tone])} />
      </View>
      <View>
        <Icon name={icon} tone={tone} size={isWide ? 'feature' : 'large'} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.control },
  wide: { height: size.shortInput, paddingHorizontal: space.section },
  square: { width: size.row, height: size.row, alignItems: 'center' },
  rings: { position: 'absolute', right: -space.xl, bottom: -space.xl },
});
