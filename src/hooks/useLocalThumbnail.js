import { skipToken, useQuery } from '@tanstack/react-query'
import { useAdapters } from '../contexts/AdaptersContext.js'

/** An image source for the video at `path`, or undefined. A mounted caller keeps it after the video is deleted. */
export function useLocalThumbnail (reportId, path) {
  const { videoFiles } = useAdapters()
  return useQuery({
    queryKey: ['thumbnail', reportId],
    queryFn: path ? () => videoFiles.createThumbnail(path) : skipToken,
    staleTime: 'static',
    // The source holds a native bitmap.
    gcTime: 0
  }).data
}
