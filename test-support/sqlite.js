import sqlite from 'node-sqlite3-wasm'

/** A real SQLite database behind the part of expo-sqlite's async API that also works in the browser. */
export function openTestDatabase (filePath = ':memory:') {
  const connection = new sqlite.Database(filePath)
  // No test cuts the power, and fsync is slow on a loaded machine.
  connection.exec('PRAGMA synchronous = OFF')
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => connection.get(sql, parameters),
    getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
    closeAsync: async () => connection.close()
  }
}
