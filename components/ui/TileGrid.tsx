import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { Card } from './Card';
import { IconTile, type TileIcon } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  label: string;
  tileIcon: TileIcon;
  onPress: () => void;
}

/** Shortcuts to other screens, four to a row on one card. */
export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <Card style={styles.grid}>
      {tiles.map(({ label, tileIcon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <IconTile {...tileIcon} />
          <Text kind="fine" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  tile: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
