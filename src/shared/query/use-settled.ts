import { startTransition, useEffect, useState } from 'react';

/** The value once it has stood still for a while, so that typing does not ask at every key. */
export function useSettled<Value>(value: Value, pauseMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    // In a transition, so that the next key need not wait for what the pause set off.
    const timer = setTimeout(() => startTransition(() => setSettled(value)), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
