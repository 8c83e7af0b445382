export { SignInCodeScreen as default } from '../../src/screens/SignInCode/index.js'
