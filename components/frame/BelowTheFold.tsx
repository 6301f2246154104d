import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Draws its children, and each change of them, a frame late, so that what is in view does not wait for them. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  // The gap keeps whatever follows out of view, so that nothing is seen to jump.
  const [shown, setShown] = useState<ReactNode>(<View style={{ height }} />);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(children)));
    return () => cancelAnimationFrame(frame);
  }, [children]);
  return shown;
}
