import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { size } from '@/constants/scales';
import { formatWhole } from '@/core/common/format';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Text } from '@/components/ui/Text';

const RING = { r: 45, fill: 'none', strokeWidth: 9 };
const LENGTH = 2 * Math.PI * RING.r;

export function ScoreRing({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  const { hairline, brand } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('score.notRated') : t('score.spoken', { score })}
      style={styles.ring}
    >
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={hairline} />
        {!!score && (
          <Circle
            {...RING}
            stroke={brand}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * score) / 100, LENGTH]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <Text kind="feature" allowFontScaling={false}>
        {formatWhole(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: size.row, height: size.row, alignItems: 'center', justifyContent: 'center' },
});
