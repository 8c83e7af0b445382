import boilerScene from '../artwork/boiler.svg'
import roofScene from '../artwork/roof.svg'

const FACING_MODE_BY_FACING = { back: 'environment', front: 'user' }
const LONG_EDGE = 1280
const SHORT_EDGE = 720
const SCENE_SIZE = 1320
const PAN_AMPLITUDE = (SCENE_SIZE - LONG_EDGE) / 2
const FRAME_INTERVAL_MS = 1000 / 12

export async function hasWebcam () {
  const devices = await navigator.mediaDevices.enumerateDevices()
  return devices.some(({ kind }) => kind === 'videoinput')
}

function createCanvas (width, height) {
  return Object.assign(document.createElement('canvas'), { width, height })
}

async function rasterizeScene ({ uri }) {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const canvas = createCanvas(SCENE_SIZE, SCENE_SIZE)
  canvas.getContext('2d').drawImage(image, 0, 0, SCENE_SIZE, SCENE_SIZE)
  return canvas
}

// Loaded at startup, so that the camera also opens while the browser is offline.
const scenePromisesByFacing = { back: rasterizeScene(roofScene), front: rasterizeScene(boilerScene) }

async function openSceneStream ({ facing, isLandscape }) {
  const scene = await scenePromisesByFacing[facing]
  const canvas = isLandscape ? createCanvas(LONG_EDGE, SHORT_EDGE) : createCanvas(SHORT_EDGE, LONG_EDGE)
  const context = canvas.getContext('2d', { alpha: false })
  const stream = canvas.captureStream()
  const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches

  function drawFrame () {
    const timeS = isMotionReduced ? 0 : performance.now() / 1000
    const x = (canvas.width - SCENE_SIZE) / 2 + PAN_AMPLITUDE * Math.sin(timeS * 0.8)
    const y = (canvas.height - SCENE_SIZE) / 2 + PAN_AMPLITUDE * Math.sin(timeS * 0.5)
    context.drawImage(scene, Math.round(x), Math.round(y))
    if (stream.active) setTimeout(drawFrame, FRAME_INTERVAL_MS)
  }

  drawFrame()
  return stream
}

/** Opens the webcam, or a moving drawn scene on a computer that has none. */
export async function openCameraStream ({ facing, isLandscape }) {
  if (!await hasWebcam()) return openSceneStream({ facing, isLandscape })
  return navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode: FACING_MODE_BY_FACING[facing], width: LONG_EDGE, height: SHORT_EDGE }
  })
}

export function closeCameraStream (stream) {
  for (const track of stream.getTracks()) track.stop()
}
