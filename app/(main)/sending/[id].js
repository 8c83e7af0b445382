export { SendingScreen as default } from '../../../src/screens/Sending/index.js'
