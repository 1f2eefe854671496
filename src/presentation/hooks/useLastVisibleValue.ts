import { useEffect, useRef } from 'react';

/** Keeps the last visible `value`, so that an overlay does not go blank while it animates out. */
export function useLastVisibleValue<Value>(
  value: Value,
  isVisible: boolean,
): Value {
  const lastVisibleValue = useRef(value);

  useEffect(() => {
    if (isVisible) {
      lastVisibleValue.current = value;
    }
  }, [value, isVisible]);

  return isVisible ? value : lastVisibleValue.current;
}
