import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** `value`, once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices().device;
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => clock.schedule(() => setDebouncedValue(value), delayMs), [clock, value, delayMs]);
  return debouncedValue;
}
