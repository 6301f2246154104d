import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Tone } from '@/constants/palettes';
import { size, textStyles } from '@/constants/scales';
import type { ScoreParts } from '@/core/funds/scores/measures';
import { SCORE_PARTS } from '@/core/funds/scores/scores';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { polar } from '@/components/charts/polar';
import { Text } from '@/components/ui/Text';

const RADIUS = 70;
const HALF = size.chart / 2;
const LABEL_SPREAD = { x: 1.5, y: 1.25 };

/** A part that does not apply is skipped, since a corner at the centre would read as a score of zero. */
function outline(valueOf: (part: keyof ScoreParts) => number | null): string {
  return SCORE_PARTS.flatMap((part, place) => {
    const value = valueOf(part);
    return value === null ? [] : polar((RADIUS * value) / 100, place / SCORE_PARTS.length).join();
  }).join(' ');
}

/** The five parts as a shape. Screen readers get them from the figures that always stand beside it. */
export function Radar({ shapes }: { shapes: readonly { parts: ScoreParts; tone: Tone }[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.radar}>
      <Svg viewBox={`${-HALF} ${-HALF} ${size.chart} ${size.chart}`}>
        {[25, 50, 75, 100].map((level) => (
          <Polygon key={level} points={outline(() => level)} fill="none" stroke={palette.faint} strokeOpacity={0.35} />
        ))}
        {shapes.map(({ parts, tone }) => (
          <Polygon
            key={tone}
            points={outline((part) => parts[part])}
            fill={palette.tints[tone]}
            stroke={palette[tone]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {SCORE_PARTS.map((part, place) => {
        const [x, y] = polar(RADIUS, place / SCORE_PARTS.length);
        return (
          <Text
            key={part}
            kind="fine"
            tone="supporting"
            align="center"
            allowFontScaling={false}
            style={[styles.label, { left: HALF + x * LABEL_SPREAD.x, top: HALF + y * LABEL_SPREAD.y }]}
          >
            {t(`score.part.${part}`)}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { alignSelf: 'center', width: size.chart, height: size.chart },
  label: {
    position: 'absolute',
    width: size.row,
    marginLeft: -size.row / 2,
    marginTop: -textStyles.fine.lineHeight / 2,
  },
});
