import { useIsFocused } from 'expo-router';
import { Activity, memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';

const Frozen = memo(
  function Frozen({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);

/** In a browser a covered screen has no size, so its list would draw, and fetch, all of its rows to fill it. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused();
  // FlashList throws if it loses a row before its effects have run again, so its rows change a moment after it shows.
  const [wasCovered, setWasCovered] = useState(isCovered);
  if (isCovered && !wasCovered) setWasCovered(true);
  useEffect(() => {
    const timer = setTimeout(() => setWasCovered(isCovered));
    return () => clearTimeout(timer);
  }, [isCovered]);
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <Frozen isFrozen={wasCovered}>{children}</Frozen>
    </Activity>
  );
}
