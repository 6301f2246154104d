import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitAtLinks } from '@/core/community/links';
import { withoutExtraBlankLines } from '@/core/community/text';
import { linkPrefixes } from '@/lib/common/publicLinks';
import { Text, type TextProps } from '../ui/Text';

/** What a user wrote. Links to Ringwood's own screens can be tapped, and no others. */
export function LinkedText({ text, ...props }: { text: string } & Omit<TextProps, 'children'>): ReactElement {
  const parts = splitAtLinks(withoutExtraBlankLines(text), linkPrefixes());
  return (
    <Text {...props}>
      {parts.map(({ text: words, path }, place) =>
        path === undefined ? (
          words
        ) : (
          <Text
            key={place}
            role="link"
            kind={props.kind}
            tone="accent"
            style={styles.link}
            onPress={() => router.push(path)}
          >
            {words}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
