import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/scales';
import { HorizontalScroll } from './HorizontalScroll';
import { IconTile, type TileIcon } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useStripItems } from './useStripItems';

export interface Tile {
  label: string;
  tileIcon: TileIcon;
  onPress: () => void;
}

/** Shortcuts in one low row that scrolls sideways, so that the screen's own list stays in view. */
export function TileStrip({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const drawn = useStripItems(tiles, size.avatar);
  return (
    <HorizontalScroll>
      {drawn.map(({ label, tileIcon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <IconTile {...tileIcon} />
          <Text kind="fine" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: size.avatar, alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
});
