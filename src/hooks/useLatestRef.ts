import { useEffect, useRef } from 'react';

/** Lets a long-lived subscription read the current value without resubscribing on each render. */
export function useLatestRef<Value>(value: Value) {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  });
  return ref;
}
