export { ReportDetailScreen as default } from '../../../src/screens/ReportDetail/index.js'
