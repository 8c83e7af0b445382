import { sql } from 'kysely'

/** Identifies a job in the queue and in its advisory lock. A cron job's payload has no `id`. */
export function getJobKey (name, { id = '' }) {
  return `${name}:${id}`
}

/** Replaces any queued job with the same `name` and `payload.id`. In a transaction, the job commits with it. */
export async function enqueueJob (database, name, payload, { delayMs = 0 } = {}) {
  await sql`
    select from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      job_key => ${getJobKey(name, payload)},
      run_at => now() + ${delayMs} * interval '1 millisecond'
    )
  `.execute(database)
}
