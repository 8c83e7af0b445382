import { deleteObjects } from '../retention/deleteObjects.js'

export const accountJobs = [{
  name: 'deleteAccountObjects',
  run: (dependencies, { objectKeys }) => deleteObjects(dependencies, objectKeys)
}]
