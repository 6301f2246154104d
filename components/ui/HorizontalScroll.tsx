import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/scales';

interface HorizontalScrollProps {
  /** A point along the row to scroll into the middle, such as the chosen chip. */
  focusX?: number;
  children: ReactNode;
}

/** A row that scrolls sideways, out to the screen's edges. */
export function HorizontalScroll({ focusX, children }: HorizontalScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (focusX && width > 0)
      scroll.current?.scrollTo({ x: Math.max(0, space.gutter + focusX - width / 2), animated: false });
  }, [focusX, width]);
  return (
    <ScrollView
      ref={scroll}
      onLayout={focusX === undefined ? undefined : ({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  strip: { gap: space.s, paddingHorizontal: space.gutter },
});
