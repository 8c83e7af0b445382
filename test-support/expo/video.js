import { useMemo } from 'react'
import { View } from 'react-native'

export function createVideoPlayer (source) {
  return {
    source,
    status: 'readyToPlay',
    play () {},
    pause () {},
    release () {},
    addListener: () => ({ remove () {} }),
    async replaceAsync (nextSource) {
      this.source = nextSource
    },
    async generateThumbnailsAsync (times) {
      return [times].flat().map((time) => ({ uri: `${this.source.uri ?? this.source}#t=${time}` }))
    }
  }
}

export function useVideoPlayer (source) {
  return useMemo(() => createVideoPlayer(source), [source])
}

export function VideoView (props) {
  return <View testID='video-view' {...props} />
}
