import { useEffect, useState } from 'react'

/** The epoch time, updated every second. */
export function useNowMs () {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 1000)
    return () => clearInterval(interval)
  }, [])
  return nowMs
}
