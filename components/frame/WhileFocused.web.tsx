import { useIsFocused } from 'expo-router';
import { Activity, memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { WhileFocusedProps } from './WhileFocused';

const Frozen = memo(
  function Frozen({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);

/** In a browser a covered screen has no size, so its list would draw, and fetch, all of its rows to fill it. */
export function WhileFocused<Rows>({ rows, children }: WhileFocusedProps<Rows>): ReactElement {
  const isCovered = !useIsFocused();
  // FlashList throws if it loses a row before its effects have run again, so its rows change a moment after it shows.
  const [wasCovered, setWasCovered] = useState(isCovered);
  if (isCovered && !wasCovered) setWasCovered(true);
  useEffect(() => {
    const timer = setTimeout(() => setWasCovered(isCovered));
    return () => clearTimeout(timer);
  }, [isCovered]);
  const [shownRows, setShownRows] = useState(rows);
  if (!isCovered && !wasCovered && rows !== shownRows) setShownRows(rows);
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <Frozen isFrozen={isCovered}>{children(shownRows)}</Frozen>
    </Activity>
  );
}
