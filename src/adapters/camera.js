import { Camera, CameraView } from 'expo-camera'
import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { Linking, Platform, StyleSheet } from 'react-native'
import { createDeferred } from '../utils/deferred.js'
import { getCameraPath } from './videoFiles.js'

const ANDROID_RELEASE_DELAY_MS = 100

/** Android unbinds every camera when it destroys a camera view, so a new view waits for the removal of the last. */
function useIsPreviousViewReleased () {
  const [isReleased, setIsReleased] = useState(Platform.OS !== 'android')

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsReleased(true), ANDROID_RELEASE_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return isReleased
}

function CameraSession ({ ref, quality, facing, zoom, isTorchOn, onError }) {
  const viewRef = useRef(null)
  const progressListenerRef = useRef(null)
  const [readiness] = useState(createDeferred)
  const isPreviousViewReleased = useIsPreviousViewReleased()

  useImperativeHandle(ref, () => ({
    async recordVideo ({ maxDurationS, onProgress }) {
      await readiness.promise
      progressListenerRef.current = onProgress
      // Without `codec`, iOS records HEVC and ignores videoBitrate.
      const video = await viewRef.current.recordAsync({ codec: 'avc1', maxDuration: maxDurationS })
      return video ? getCameraPath(video.uri) : null
    },
    stopRecording: () => viewRef.current?.stopRecording()
  }), [readiness])

  function handleProgress ({ duration, fileSize }) {
    progressListenerRef.current({ durationS: duration, fileSizeBytes: fileSize })
  }

  return isPreviousViewReleased && (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode='video'
      videoQuality={quality.resolution}
      videoBitrate={quality.bitsPerSecond}
      facing={facing}
      zoom={zoom}
      enableTorch={isTorchOn}
      onCameraReady={() => readiness.resolve()}
      onMountError={onError}
      onRecordingProgress={handleProgress}
    />
  )
}

/**
 * Only `zoom` and `isTorchOn` may change during a recording. `ref` has `stopRecording()` and
 * `recordVideo({ maxDurationS, onProgress })`, which resolves to a `videoFiles` path or null.
 */
function Preview ({ orientation, ...props }) {
  // iOS reports readiness once per mount, and Android fixes the rotation of the video at mount.
  const sessionKey = [props.quality.resolution, props.facing, Platform.OS === 'android' && orientation].join()
  return <CameraSession key={sessionKey} {...props} />
}

export const camera = {
  Preview,

  async getPermissions () {
    return {
      camera: await Camera.getCameraPermissionsAsync(),
      microphone: await Camera.getMicrophonePermissionsAsync()
    }
  },

  async requestPermissions () {
    await Camera.requestCameraPermissionsAsync()
    await Camera.requestMicrophonePermissionsAsync()
  },

  async openSettings () {
    await Linking.openSettings()
  }
}
