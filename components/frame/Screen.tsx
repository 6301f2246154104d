import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

interface ScreenProps {
  /** Stays at the top. */
  header: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { page, hairline } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: page, paddingTop: insets.top }]}>
      <View style={styles.header}>{header}</View>
      <View style={styles.fill}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { borderColor: hairline, paddingBottom: insets.bottom + space.m }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Blocks in a column, a gutter apart. */
export function Blocks({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.blocks}>{children}</View>;
}

/** How every scrolling body is padded, and how it treats the keyboard. */
export function usePageProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
> {
  const paddingBottom = useSafeAreaInsets().bottom + space.section;
  return {
    contentContainerStyle: { paddingHorizontal: space.gutter, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    // Without it, a keyboard cannot scroll a page that holds no control.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
  };
}

export function Page({ children, refreshControl }: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactElement {
  return (
    <ScrollView {...usePageProps()} refreshControl={refreshControl}>
      <Blocks>{children}</Blocks>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.m, paddingHorizontal: space.gutter, paddingVertical: space.m },
  footer: { gap: space.m, paddingHorizontal: space.gutter, paddingTop: space.m, borderTopWidth: size.border },
  blocks: { gap: space.gutter },
});
