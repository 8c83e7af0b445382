export { SsoRedirectScreen as default } from '../../src/screens/SsoRedirect/index.js'
