import { LinearGradient } from 'expo-linear-gradient'
import { memo, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { useTheme } from '../../../theme/index.js'
import { VIDEO_QUALITY_BY_MODE } from '../recorder/videoQuality.js'

// `zoom` ranges from 0 to 1. Doubling the distance between the fingers adds this much.
const ZOOM_PER_DOUBLING = 0.2
const SCALE_BY_ACCESSIBILITY_ACTION = { increment: Math.SQRT2, decrement: Math.SQRT1_2 }
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const GRADIENT_LOCATIONS = [0, 0.22, 0.62, 1]

export const CameraPreview = memo(function CameraPreview ({ cameraRef, mode, ...previewProps }) {
  const { Preview } = useAdapters().camera
  const { colors } = useTheme()
  const [zoom, setZoom] = useState(0)

  function scaleZoom (scale) {
    setZoom((currentZoom) => Math.min(1, Math.max(0, currentZoom + Math.log2(scale) * ZOOM_PER_DOUBLING)))
  }

  const pinchGesture = usePinchGesture({
    runOnJS: true,
    testID: 'zoom-gesture',
    onUpdate: ({ scaleChange }) => scaleZoom(scaleChange)
  })

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        accessible
        // iOS maps role='slider' to no trait, so VoiceOver could not adjust it.
        accessibilityRole='adjustable'
        aria-label='Camera zoom'
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(zoom * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => scaleZoom(SCALE_BY_ACCESSIBILITY_ACTION[nativeEvent.actionName])}
        onTouchStart={() => Keyboard.dismiss()}
        style={styles.fill}
      >
        <Preview ref={cameraRef} quality={VIDEO_QUALITY_BY_MODE[mode]} zoom={zoom} {...previewProps} />
        <LinearGradient
          colors={[colors.backdrop, 'transparent', 'transparent', colors.backdrop]}
          locations={GRADIENT_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
