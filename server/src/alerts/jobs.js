import { findDueAlertIds } from './queries.js'
import { sendAlert } from './sendAlert.js'

export const alertJobs = [{
  name: 'sendAlert',
  run: (dependencies, { id }) => sendAlert(dependencies, id),
  findDueIds: ({ database, clock }) => findDueAlertIds(database, clock.now())
}]
