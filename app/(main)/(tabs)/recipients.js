export { RecipientsScreen as default } from '../../../src/screens/Recipients/index.js'
