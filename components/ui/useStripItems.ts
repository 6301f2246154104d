import { useWindowDimensions } from 'react-native';
import { size, space } from '@/constants/scales';
import { useHasFramePassed } from '@/hooks/common/useHasFramePassed';

/** The items of a row that scrolls sideways. Its first frame has only as many as can be in view. */
export function useStripItems<Item>(items: readonly Item[], minItemWidth: number): readonly Item[] {
  const width = Math.min(useWindowDimensions().width, size.column) - space.gutter;
  return useHasFramePassed() ? items : items.slice(0, Math.ceil(width / (minItemWidth + space.s)));
}
