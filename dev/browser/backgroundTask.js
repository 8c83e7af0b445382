// A hidden tab keeps its timers, so the foreground engine covers what the task does on a phone.
export const backgroundTask = {
  defineTask: () => {},
  registerTask: async () => {}
}
