import type { ReactElement } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import type { Tone } from '@/constants/palettes';
import { size, space } from '@/constants/scales';
import { downsampledIndexes } from '@/core/funds/charts';
import type { Curve } from '@/core/market/growth';
import { usePalette } from '@/hooks/common/usePalette';

const [WIDTH, HEIGHT] = [size.avatar, space.xl];

/** A curve's shape at a glance, with no scale. */
export function Sparkline({ curve: { values }, tone = 'accent' }: { curve: Curve; tone?: Tone }): ReactElement | null {
  const stroke = usePalette()[tone];
  if (values.length < 2) return null;
  const rows = downsampledIndexes(values, WIDTH / 2);
  const [lowest, highest] = [Math.min, Math.max].map((pick) => pick(...rows.map((row) => values[row])));
  const depthOf = (row: number): number => (highest === lowest ? 0.5 : (highest - values[row]) / (highest - lowest));
  const points = rows.map((row) => `${(WIDTH * row) / (values.length - 1)},${1 + (HEIGHT - 2) * depthOf(row)}`);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline points={points.join(' ')} fill="none" stroke={stroke} strokeWidth={1.5} strokeLinejoin="round" />
    </Svg>
  );
}
