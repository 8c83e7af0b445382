// Tasks are defined when their module loads, so the definitions outlive a test.
export const executorsByTaskName = new Map()

export function defineTask (taskName, executor) {
  executorsByTaskName.set(taskName, executor)
}
