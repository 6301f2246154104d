import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** Follows a value once it has stopped changing, so that typing does not ask the server at every key. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
