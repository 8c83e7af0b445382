export { ProfileScreen as default } from '../../src/screens/Profile/index.js'
