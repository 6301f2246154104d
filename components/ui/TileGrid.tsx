import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { size, space } from '@/constants/scales';
import { Card } from './Card';
import { HorizontalScroll } from './HorizontalScroll';
import { IconTile, type TileIcon } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  label: string;
  tileIcon: TileIcon;
  onPress: () => void;
}

function Shortcut({ label, tileIcon, onPress, style }: Tile & { style: ViewStyle }): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.tile, style]}>
      <IconTile {...tileIcon} />
      <Text kind="fine" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Shortcuts in one low row that scrolls sideways, for a screen whose own list must stay in view. */
export function TileStrip({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <HorizontalScroll>
      {tiles.map((tile) => (
        <Shortcut key={tile.label} {...tile} style={styles.inStrip} />
      ))}
    </HorizontalScroll>
  );
}

/** Shortcuts to other screens, four to a row on one card. */
export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <Card style={styles.grid}>
      {tiles.map((tile) => (
        <Shortcut key={tile.label} {...tile} style={styles.inGrid} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  inGrid: { width: '25%' },
  inStrip: { minWidth: size.avatar, paddingHorizontal: 0 },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
