import { executorsByTaskName } from './taskManager.js'

export const BackgroundTaskResult = { Success: 1, Failed: 2 }

const optionsByTaskName = new Map()

export async function registerTaskAsync (taskName, options = {}) {
  if (!executorsByTaskName.has(taskName)) throw new Error(`Task '${taskName}' is not defined`)
  if (!optionsByTaskName.has(taskName)) optionsByTaskName.set(taskName, options)
}

export const fakeBackgroundTask = {
  getRegistrations: () => [...optionsByTaskName].map(([taskName, options]) => ({ taskName, ...options })),
  runTasks: () => Promise.all([...optionsByTaskName.keys()].map((taskName) => executorsByTaskName.get(taskName)({}))),
  reset: () => optionsByTaskName.clear()
}
