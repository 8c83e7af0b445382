import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'

const TASK_NAME = 'upload-queued-reports'
// The shortest interval that either platform accepts.
const MINIMUM_INTERVAL_MINUTES = 15

function defineTask (runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask()
      return BackgroundTaskResult.Success
    } catch (error) {
      console.error(`background task ${TASK_NAME} failed`, error)
      return BackgroundTaskResult.Failed
    }
  })
}

function registerTask () {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}

export const backgroundTask = { defineTask, registerTask }
