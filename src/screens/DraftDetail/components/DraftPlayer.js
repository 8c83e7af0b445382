import { useQuery } from '@tanstack/react-query'
import { useVideoPlayer, VideoView } from 'expo-video'
import { StyleSheet, View } from 'react-native'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { radii } from '../../../theme/index.js'

function Video ({ uri }) {
  const player = useVideoPlayer(uri)
  // Android's default SurfaceView ignores the rounded corners of its parent.
  return <VideoView player={player} nativeControls contentFit='contain' surfaceType='textureView' style={styles.video} />
}

export function DraftPlayer ({ path }) {
  const { videoFiles } = useAdapters()
  const { data: uri } = useQuery({
    queryKey: ['videoUri', path],
    queryFn: () => videoFiles.getUri(path),
    staleTime: 'static'
  })
  return <View style={styles.frame}>{uri && <Video uri={uri} />}</View>
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radii.card, backgroundColor: 'black' },
  video: { width: '100%', height: '100%' }
})
