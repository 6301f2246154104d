import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { space } from '@/constants/scales';

interface TouchAreaProps {
  /** Where the finger is, from the area's left edge. A tap stays until the next touch, and a drag until it ends. */
  onTouch: (x: number | null) => void;
  children: ReactNode;
}

/** Reads a chart by touch. The page may take a touch over to scroll, until it has become a sideways drag. */
export function TouchArea({ onTouch, children }: TouchAreaProps): ReactElement {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  // A touch began here, and is neither a tap nor a drag yet.
  const isUndecided = useRef(false);

  function begin({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
    start.current = { pageX, pageY, locationX };
    isUndecided.current = true;
  }

  function isSidewaysDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const [across, down] = [pageX - start.current.pageX, pageY - start.current.pageY].map(Math.abs);
    return isUndecided.current && across > Math.max(space.xs, down);
  }

  // On Android, a later `locationX` is measured in whichever view is under the finger by then.
  function follow({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    isUndecided.current = false;
    onTouch(start.current.locationX + pageX - start.current.pageX);
  }

  function clear(): void {
    isUndecided.current = false;
    onTouch(null);
  }

  return (
    <View
      onMoveShouldSetResponderCapture={isSidewaysDrag}
      // Answering true keeps Android's scroll view from taking a drag that drifts up or down.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={follow}
      onResponderRelease={clear}
      onResponderTerminate={clear}
      style={styles.area}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderRelease={follow}
        onResponderTerminate={clear}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, a drag with the mouse would otherwise select the text around the chart.
  area: { userSelect: 'none' },
});
