import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { size } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

// The same rings as assets/mark.svg. They crowd to one side, as a tree's do.
const RINGS = [
  { cx: 50, cy: 50, r: 46, strokeWidth: 6 },
  { cx: 48, cy: 52, r: 34, strokeWidth: 3.5 },
  { cx: 46, cy: 54, r: 23.5, strokeWidth: 4.5 },
  { cx: 44.5, cy: 55.5, r: 13.5, strokeWidth: 3 },
  { cx: 44, cy: 56, r: 2.5, strokeWidth: 5 },
];

/** Ringwood's mark. */
export function Rings({ width = size.row, colour }: { width?: number; colour?: string }): ReactElement {
  const { brand } = usePalette();
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 100 100">
      {RINGS.map((ring) => (
        <Circle key={ring.r} {...ring} fill="none" stroke={colour ?? brand} />
      ))}
    </Svg>
  );
}
