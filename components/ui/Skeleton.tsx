import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { motion, radius, size, space, textStyles } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useMotion } from '@/stores/common/motion';

export type SkeletonShape = 'line' | 'figure' | 'control' | 'row' | 'card' | 'chart';

export const LIST_SKELETON: readonly SkeletonShape[] = ['row', 'row', 'row', 'row', 'row'];

/** The shape of a screen that is still loading. */
export function Skeleton({ skeleton }: { skeleton: readonly SkeletonShape[] }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().hairline;
  const reducesMotion = useMotion((state) => state.isReduced);
  const pulses = useIsFocused() && !reducesMotion;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 2 * motion.slowMs, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(motion.disabledOpacity), fadeTo(1)]));
    if (pulses) pulse.start();
    return () => pulse.stop();
  }, [opacity, pulses]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('frame.loading')} style={[styles.stack, { opacity }]}>
      {skeleton.map((shape, index) => (
        <View key={index} style={[styles[shape], { backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  line: { width: '45%', height: textStyles.body.lineHeight, borderRadius: radius.tag },
  figure: { width: '70%', height: textStyles.figure.lineHeight, borderRadius: radius.control },
  control: { height: size.control, borderRadius: radius.control },
  row: { height: size.row, borderRadius: radius.card },
  card: { height: size.lowChart, borderRadius: radius.card },
  chart: { height: size.chart + size.row, borderRadius: radius.card },
});
