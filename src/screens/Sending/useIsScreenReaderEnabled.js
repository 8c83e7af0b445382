import { useEffect, useState } from 'react'
import { useAdapters } from '../../contexts/AdaptersContext.js'
import { logError } from '../../utils/logError.js'

export function useIsScreenReaderEnabled () {
  const { screenReader } = useAdapters()
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => { screenReader.isEnabled().then(setIsEnabled, logError) }, [screenReader])
  return isEnabled
}
