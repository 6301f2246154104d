import type { ReactElement } from 'react';
import Svg, { Line, Polyline } from 'react-native-svg';
import { size } from '@/constants/scales';
import type { Curve } from '@/core/market/growth';
import { usePalette } from '@/hooks/common/usePalette';
import { COMPARED_TONES } from '@/components/funds/compare/tones';

/** The drawing's own units. It is stretched to the card's width. */
const [WIDTH, HEIGHT, EDGE] = [300, size.row, 2];

/** Returns on one scale, with a dashed line at zero. It takes no touches, so a tap goes to its card. */
export function EvidenceChart({ curves }: { curves: readonly Curve[] }): ReactElement {
  const { strokes, faint } = usePalette();
  const [days, values] = [
    curves.flatMap((curve) => curve.days),
    [0, ...curves.flatMap((curve) => Array.from(curve.values))],
  ];
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const xOf = (day: number): number => (WIDTH * (day - firstDay)) / (lastDay - firstDay);
  const yOf = (value: number): number =>
    EDGE + (HEIGHT - 2 * EDGE) * (highest === lowest ? 0.5 : (highest - value) / (highest - lowest));
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Line x1={0} x2={WIDTH} y1={yOf(0)} y2={yOf(0)} stroke={faint} strokeWidth={0.5} strokeDasharray="3 4" />
      {curves.map((curve, place) => (
        <Polyline
          key={place}
          points={curve.days.map((day, row) => `${xOf(day)},${yOf(curve.values[row])}`).join(' ')}
          fill="none"
          stroke={strokes[COMPARED_TONES[place]]}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
