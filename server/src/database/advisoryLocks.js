const LOCK_SQL = 'select true as acquired from pg_advisory_lock(hashtextextended($1, 0))'
const TRY_LOCK_SQL = 'select pg_try_advisory_lock(hashtextextended($1, 0)) as acquired'

// An advisory lock ends with its connection, so a killed process never keeps one.
async function runUnderLock (lockPool, lockSql, lockName, callback) {
  const client = await lockPool.connect()
  try {
    const { rows } = await client.query(lockSql, [lockName])
    if (rows[0].acquired) await callback()
    await client.query('select pg_advisory_unlock_all()')
    client.release()
  } catch (error) {
    // Releasing with an error closes the connection.
    client.release(error)
    throw error
  }
}

/** Waits for the lock `lockName`, then runs `callback` under it. */
export function runWithLock (lockPool, lockName, callback) {
  return runUnderLock(lockPool, LOCK_SQL, lockName, callback)
}

/** Runs `callback` under the lock `lockName`, or does nothing if another connection holds that lock. */
export function runUnlessLocked (lockPool, lockName, callback) {
  return runUnderLock(lockPool, TRY_LOCK_SQL, lockName, callback)
}
