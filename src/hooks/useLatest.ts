import { useEffect, useRef } from 'react';

/** A ref to the last rendered `value`, for subscriptions that should outlive a render. */
export function useLatest<Value>(value: Value) {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  });
  return ref;
}
