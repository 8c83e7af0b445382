import { useEffect, useState } from 'react'

/** Returns `value` once it has stayed the same for `delayMs`, and the previous value until then. */
export function useDebouncedValue (value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timeout)
  }, [value, delayMs])
  return debouncedValue
}
