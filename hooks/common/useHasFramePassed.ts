import { useEffect, useState } from 'react';

/** Turns true for good once a frame has been drawn while `isShown`. It is for work that the first frame can do without. */
export function useHasFramePassed(isShown = true): boolean {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const frame = requestAnimationFrame(() => setHasPassed(true));
    return () => cancelAnimationFrame(frame);
  }, [isShown]);
  return hasPassed;
}
