import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { Tone } from '@/constants/palettes';
import { motion } from '@/constants/scales';
import { MAX_READING_BY_BAND, bandOf, type Band } from '@/core/market/gauges/fearGreed';
import { keysOf } from '@/core/common/collections/records';
import { usePalette } from '@/hooks/common/usePalette';
import { polar } from '@/components/charts/polar';

/** From cold to hot, which reads the same whichever colour gains are. */
export const BAND_TONES: Record<Band, Tone> = {
  extremeFear: 'information',
  fear: 'accent',
  neutral: 'supporting',
  greed: 'warning',
  extremeGreed: 'danger',
};

const BANDS = keysOf(MAX_READING_BY_BAND);
const ARC_RADIUS = 88;
const NEEDLE_LENGTH = 66;
const GAP = 0.6;

function pointAt(reading: number, distance: number): [number, number] {
  return polar(distance, (reading - 50) / 200);
}

function arcOf(place: number): string {
  const [from, to] = [
    place === 0 ? 0 : MAX_READING_BY_BAND[BANDS[place - 1]] + 0.5 + GAP,
    Math.min(100, MAX_READING_BY_BAND[BANDS[place]] + 0.5 - GAP),
  ];
  return `M${pointAt(from, ARC_RADIUS).join()} A${ARC_RADIUS},${ARC_RADIUS} 0 0 1 ${pointAt(to, ARC_RADIUS).join()}`;
}

export function Dial({ reading, width }: { reading: number; width: number }): ReactElement {
  const palette = usePalette();
  const [x, y] = pointAt(reading, NEEDLE_LENGTH);
  return (
    <Svg aria-hidden width={width} height={width * 0.55} viewBox="-100 -100 200 110">
      {BANDS.map((band, place) => (
        <Path
          key={band}
          d={arcOf(place)}
          fill="none"
          stroke={palette.strokes[BAND_TONES[band]]}
          strokeWidth={18}
          strokeOpacity={band === bandOf(reading) ? 1 : motion.disabledOpacity}
        />
      ))}
      <Line x1={0} y1={0} x2={x} y2={y} stroke={palette.main} strokeWidth={4} strokeLinecap="round" />
      <Circle r={7} fill={palette.main} />
    </Svg>
  );
}
