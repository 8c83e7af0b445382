export { CaptureScreen as default } from '../../../src/screens/Capture/index.js'
