export { NotFoundScreen as default } from '../src/screens/NotFound/index.js'
