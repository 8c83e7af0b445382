import { deleteObjects } from './deleteObjects.js'

export const accountJobs = [{ name: 'deleteAccountObjects', run: deleteObjects }]
