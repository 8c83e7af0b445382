import pg from 'pg'

// SQLSTATE: connection exception, transaction rollback, insufficient resources, object not in
// prerequisite state, operator intervention, system error, and a read-only standby after a failover.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57|58|25006)/
const SOCKET_ERROR_CODES = ['EAI_AGAIN', 'ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'ENOTFOUND', 'EPIPE', 'ETIMEDOUT']
// pg gives its own connection errors no code.
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/

export function isTransientDatabaseError (error) {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code)
  return SOCKET_ERROR_CODES.includes(error.code) || CONNECTION_MESSAGE_PATTERN.test(error.message)
}

/** Whether a trigger refused a change to a completed report. */
export function isImmutabilityViolation (error) {
  return error instanceof pg.DatabaseError && error.constraint === 'report_immutable'
}
