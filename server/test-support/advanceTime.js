import { milliseconds } from 'date-fns/milliseconds'

/** Moves the test server's clock by `duration`, such as `{ days: 30 }`, and runs the jobs that become due. */
export async function advanceTime (server, duration) {
  server.clock.advance(milliseconds(duration))
  await server.drainJobs()
}
