// Append only: `PRAGMA user_version` is the number of migrations that a database has run.
const MIGRATIONS = [
  `CREATE TABLE IF NOT EXISTS queueItems (
    reportId TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    state TEXT NOT NULL,
    isInterrupted INTEGER NOT NULL DEFAULT 0,
    mode TEXT NOT NULL,
    jobName TEXT,
    recordedAt TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    recipientIds TEXT NOT NULL,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    isLocationMocked INTEGER NOT NULL DEFAULT 0,
    durationS REAL NOT NULL DEFAULT 0,
    sizeBytes INTEGER NOT NULL DEFAULT 0,
    localFileUri TEXT,
    digest TEXT,
    segmentsUploaded INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    lastAttemptAt TEXT,
    nextTryAt TEXT,
    shareUrl TEXT,
    leaseId TEXT,
    leaseRenewedAtMs INTEGER
  );
  CREATE TABLE IF NOT EXISTS pendingDeletions (
    reportId TEXT PRIMARY KEY,
    userId TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS recipients (
    userId TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    email TEXT,
    phone TEXT,
    isDefault INTEGER NOT NULL,
    pendingChange TEXT,
    revision INTEGER NOT NULL DEFAULT 0,
    syncError TEXT,
    PRIMARY KEY (userId, id)
  );
  CREATE TABLE IF NOT EXISTS keyValues (
    userId TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (userId, key)
  );`
]

export async function migrateDatabase (database) {
  const { user_version: appliedCount } = await database.getFirstAsync('PRAGMA user_version')
  for (let index = appliedCount; index < MIGRATIONS.length; index++) {
    await database.execAsync(`BEGIN; ${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}; COMMIT;`)
  }
}
