import { Component } from 'react'
import { AppState, Platform } from 'react-native'
import { createCameraRecording } from './cameraRecording.js'
import { createFakePermission } from './permission.js'

const IS_IOS = Platform.OS === 'ios'
const SESSION_PROP_NAMES = ['facing', 'mode', 'videoQuality', 'videoBitrate']

const cameraPermission = createFakePermission()
const microphonePermission = createFakePermission()

export const Camera = {
  getCameraPermissionsAsync: cameraPermission.getResponse,
  requestCameraPermissionsAsync: cameraPermission.requestAccess,
  getMicrophonePermissionsAsync: microphonePermission.getResponse,
  requestMicrophonePermissionsAsync: microphonePermission.requestAccess
}

const INITIAL_STATE = {
  // Set by a test.
  muxerBehavior: IS_IOS ? 'fragmentRewrite' : 'headerRewrite',
  /** Overrides the videoBitrate prop, to keep a long recording small. */
  bitsPerSecond: null,
  /** How recordAsync settles when its recording ends: 'resolve', 'reject' or 'hang'. */
  endOutcome: 'resolve',
  /** What a mounted view reports: 'ready', 'error' or 'hang'. */
  mountOutcome: 'ready',
  isNativeViewMissing: false,

  // Read by a test.
  view: null,
  recording: null,
  mountCount: 0,
  renderCount: 0
}

export const fakeCamera = {
  ...INITIAL_STATE,
  cameraPermission,
  microphonePermission,

  isRecording: () => fakeCamera.recording?.isActive === true,
  endRecording: () => fakeCamera.recording?.end(fakeCamera.endOutcome),

  reset () {
    Object.assign(fakeCamera, INITIAL_STATE)
    cameraPermission.setState()
    microphonePermission.setState()
  }
}

export class CameraView extends Component {
  componentDidMount () {
    if (fakeCamera.view) throw new Error('two camera views are mounted')
    fakeCamera.view = this
    fakeCamera.mountCount += 1
    this.appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') fakeCamera.endRecording()
    })
    if (fakeCamera.mountOutcome === 'ready') this.props.onCameraReady()
    if (fakeCamera.mountOutcome === 'error') this.props.onMountError({ message: 'Camera could not be started' })
  }

  componentDidUpdate (previousProps) {
    if (SESSION_PROP_NAMES.every((name) => previousProps[name] === this.props[name])) return
    fakeCamera.endRecording()
    if (!IS_IOS) this.props.onCameraReady()
  }

  componentWillUnmount () {
    fakeCamera.view = null
    this.appStateSubscription.remove()
    fakeCamera.endRecording()
  }

  async recordAsync (options) {
    if (fakeCamera.isNativeViewMissing) return undefined
    if (this.isRecordPending) throw new Error('A recording is already in progress')
    this.isRecordPending = true
    fakeCamera.recording = createCameraRecording(options, {
      muxerBehavior: fakeCamera.muxerBehavior,
      bitsPerSecond: fakeCamera.bitsPerSecond ?? this.props.videoBitrate,
      onProgress: (progress) => this.props.onRecordingProgress(progress)
    })
    return fakeCamera.recording.promise.finally(() => { this.isRecordPending = false })
  }

  stopRecording () {
    // iOS starts asynchronously, and loses a stop that arrives first.
    if (IS_IOS && fakeCamera.recording?.durationS === 0) return
    fakeCamera.endRecording()
  }

  render () {
    fakeCamera.renderCount += 1
    return null
  }
}
