import { useEffect, useId } from 'react'

const activeTags = new Set()

export function useKeepAwake () {
  const tag = useId()
  useEffect(() => {
    activeTags.add(tag)
    return () => { activeTags.delete(tag) }
  }, [tag])
}

export const fakeKeepAwake = {
  isAwake: () => activeTags.size > 0,
  reset: () => activeTags.clear()
}
