export { RecipientFormScreen as default } from '../../../src/screens/RecipientForm/index.js'
