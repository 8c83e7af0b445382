export { SingleSignOnScreen as default } from '../../src/screens/SingleSignOn/index.js'
