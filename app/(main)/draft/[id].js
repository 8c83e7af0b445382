export { DraftDetailScreen as default } from '../../../src/screens/DraftDetail/index.js'
