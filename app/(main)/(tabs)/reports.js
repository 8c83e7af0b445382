export { ReportsScreen as default } from '../../../src/screens/Reports/index.js'
