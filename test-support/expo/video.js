import { EventEmitter } from 'node:events'
import { useMemo } from 'react'
import { Platform, View } from 'react-native'

export function createVideoPlayer (initialSource) {
  const emitter = new EventEmitter()

  function setSource (source) {
    player.source = source
    emitter.emit('sourceChange', { source })
  }

  const player = {
    source: initialSource,
    release () {},

    addListener (eventName, listener) {
      emitter.on(eventName, listener)
      return { remove: () => emitter.off(eventName, listener) }
    },

    /** iOS resolves first, and sets the source later on the main thread. */
    async replaceAsync (source) {
      if (Platform.OS === 'ios') setTimeout(() => setSource(source))
      else setSource(source)
    },

    async generateThumbnailsAsync (times) {
      return player.source ? times.map((time) => ({ uri: `${player.source}#t=${time}` })) : []
    }
  }
  return player
}

export function useVideoPlayer (source) {
  return useMemo(() => createVideoPlayer(source), [source])
}

export function VideoView (props) {
  return <View testID='video-view' {...props} />
}
