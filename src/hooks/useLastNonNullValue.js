import { useState } from 'react'

/** Returns `value`, or the previous one while it is null, so that a sheet keeps its content as it closes. */
export function useLastNonNullValue (value) {
  const [lastValue, setLastValue] = useState(value)
  if (value !== null && value !== lastValue) setLastValue(value)
  return value ?? lastValue
}
