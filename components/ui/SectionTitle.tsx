import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { Text } from './Text';

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <Text role="heading" kind="section" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
    minHeight: size.target,
    marginBottom: -space.m,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
