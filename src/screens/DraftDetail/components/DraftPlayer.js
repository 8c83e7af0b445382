import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useVideoPlayer, VideoView } from 'expo-video'
import { StyleSheet, View } from 'react-native'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { radii, useIsShortWindow } from '../../../theme/index.js'

function Video ({ uri }) {
  const player = useVideoPlayer(uri)
  // Android's default SurfaceView ignores the rounded corners of its parent.
  return <VideoView player={player} nativeControls contentFit='contain' surfaceType='textureView' style={styles.video} />
}

export function DraftPlayer ({ path }) {
  const { videoFiles } = useAdapters()
  // A mounted player would keep playing under the next screen.
  const isFocused = useIsFocused()
  // A lower frame keeps the reason for a failure in view on a small phone.
  const aspectRatio = useIsShortWindow() ? 2 : 1.5
  const { data: uri } = useQuery({
    queryKey: ['videoUri', path],
    queryFn: () => videoFiles.getUri(path),
    staleTime: 'static'
  })
  return <View style={[styles.frame, { aspectRatio }]}>{uri && isFocused && <Video uri={uri} />}</View>
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: 'black' },
  video: { width: '100%', height: '100%' }
})
