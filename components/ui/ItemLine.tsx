import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { IconTile, type TileIcon } from './IconTile';
import { Text } from './Text';

interface ItemLineProps {
  tileIcon: TileIcon;
  title: string;
  detail: string;
  /** Shown at the line's end. */
  children?: ReactNode;
}

export function ItemLine({ tileIcon, title, detail, children }: ItemLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <IconTile {...tileIcon} />
      <View style={styles.words}>
        <Text kind="row">{title}</Text>
        <Text kind="note" tone="supporting">
          {detail}
        </Text>
      </View>
      {children !== undefined && <View style={styles.end}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: space.hair },
  end: { alignItems: 'flex-end', gap: space.hair, maxWidth: '50%' },
});
