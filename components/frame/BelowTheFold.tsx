import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Draws its children just after the screen's first frame, so that what is in view does not wait for them. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  // The gap keeps whatever follows out of view, so that nothing is seen to jump.
  return isDrawn ? children : <View style={{ height }} />;
}
