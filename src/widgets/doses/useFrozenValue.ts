import { useState } from 'react';

/** Returns `value`, or its last unfrozen version while `isFrozen`, as when a sheet slides out. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && value !== lastValue) {
    setLastValue(value);
  }
  return isFrozen ? lastValue : value;
}
