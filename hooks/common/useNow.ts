import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/core/common/dates';

/** The time in milliseconds, to the minute unless told. */
export function useNow(everyMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs;
}
