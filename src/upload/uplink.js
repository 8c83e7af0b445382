/** Shares the uplink between reports: the newest Live report sends first, and the others use what it leaves. */
export function createUplink () {
  let priorityTask = null
  let liveRecordingController = new AbortController()

  return {
    /** Runs `task`. Until it settles or a later task takes over, no other report starts a segment. */
    async runWithPriority (reportId, task) {
      const currentTask = { reportId, promise: Promise.resolve().then(task) }
      priorityTask = currentTask
      try {
        await currentTask.promise
      } finally {
        if (priorityTask === currentTask) priorityTask = null
      }
    },

    async waitForAccess (reportId) {
      const isBlocked = () => priorityTask !== null && priorityTask.reportId !== reportId
      while (isBlocked()) await Promise.allSettled([priorityTask.promise])
    },

    /** A signal that is aborted during a Live recording, for work that cannot yield between segments. */
    getLiveRecordingSignal: () => liveRecordingController.signal,

    beginLiveRecording: () => liveRecordingController.abort(),

    endLiveRecording () {
      liveRecordingController = new AbortController()
    }
  }
}
