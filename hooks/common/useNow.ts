import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '@/core/common/dates';

/** The time in milliseconds, to the minute unless told. */
export function useNow(everyMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isBehind = useEffectEvent(() => Date.now() - nowMs > everyMs);
  useEffect(() => {
    const update = (): void => setNowMs(Date.now());
    const timer = setInterval(update, everyMs);
    // A tab may have been rendered hours before it is opened, and no timer ran meanwhile.
    const catchUp = isBehind() ? setTimeout(update) : undefined;
    return () => {
      clearInterval(timer);
      clearTimeout(catchUp);
    };
  }, [everyMs]);
  return nowMs;
}
