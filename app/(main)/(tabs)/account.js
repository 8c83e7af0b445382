export { AccountScreen as default } from '../../../src/screens/Account/index.js'
