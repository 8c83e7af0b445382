import { useEffect, useImperativeHandle, useRef } from 'react'
import { useWindowDimensions } from 'react-native'
import { closeCameraStream, hasWebcam, openCameraStream } from './cameraStream.js'
import { startStreamRecorder } from './streamRecorder.js'

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }

function Preview ({ ref, quality, facing, zoom, isTorchOn, onError }) {
  const videoRef = useRef(null)
  const streamPromiseRef = useRef(null)
  const recorderRef = useRef(null)
  const { width, height } = useWindowDimensions()
  const isLandscape = width > height

  useEffect(() => {
    const video = videoRef.current
    const streamPromise = openCameraStream({ facing, isLandscape })
    streamPromiseRef.current = streamPromise
    streamPromise.then((stream) => { video.srcObject = stream }, onError)
    return () => { streamPromise.then(closeCameraStream, console.error) }
  }, [facing, isLandscape, onError])

  useImperativeHandle(ref, () => ({
    async recordVideo (options) {
      const stream = await streamPromiseRef.current
      recorderRef.current = startStreamRecorder(stream, { ...options, bitsPerSecond: quality.bitsPerSecond })
      return recorderRef.current.pathPromise
    },
    stopRecording: () => recorderRef.current?.stop()
  }), [quality])

  const style = { ...VIDEO_STYLE, scale: String(1 + zoom * 4), filter: isTorchOn ? 'brightness(1.15)' : 'none' }
  return <video ref={videoRef} style={style} autoPlay muted playsInline aria-hidden />
}

async function getPermissionState (name) {
  // The drawn scene needs no permission.
  if (!await hasWebcam()) return 'granted'
  const { state } = await navigator.permissions.query({ name })
  return state
}

async function getPermission (name) {
  const state = await getPermissionState(name)
  return {
    status: state === 'prompt' ? 'undetermined' : state,
    granted: state === 'granted',
    canAskAgain: state !== 'denied'
  }
}

export const camera = {
  Preview,

  async getPermissions () {
    return { camera: await getPermission('camera'), microphone: await getPermission('microphone') }
  },

  async requestPermissions () {
    try {
      closeCameraStream(await openCameraStream({ facing: 'back' }))
    } catch (error) {
      // getPermissions reports a refusal.
      if (error.name !== 'NotAllowedError') throw error
    }
  },

  async openSettings () {
    window.alert('On a phone this opens Settings. In a browser, use the site settings in the address bar.')
  }
}
