import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/core/dates';

/** The time in milliseconds, to the minute. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
