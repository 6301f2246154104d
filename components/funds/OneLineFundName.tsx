import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareClassOf } from '@/core/funds/names';
import { Text } from '../ui/Text';

/** A long name is cut before its share class, so that two classes of one fund never look the same. */
export function OneLineFundName({ name, kind }: { name: string; kind: 'row' | 'note' }): ReactElement {
  const shareClass = shareClassOf(name);
  return (
    <View style={styles.name}>
      <Text kind={kind} numberOfLines={1} style={styles.stem}>
        {name.slice(0, name.length - shareClass.length)}
      </Text>
      {shareClass !== '' && (
        <Text kind={kind} numberOfLines={1} style={styles.shareClass}>
          {shareClass}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row' },
  stem: { flexShrink: 1 },
  shareClass: { flexShrink: 0, maxWidth: '70%' },
});
