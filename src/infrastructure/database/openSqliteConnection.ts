import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlExecutor } from '@/domain/ports/database'

export async function openSqliteConnection(): Promise<SqlExecutor> {
  // Android shares cached connections between wrappers, and closes one when any wrapper is garbage collected.
  const database = await openDatabaseAsync('tailspot.db', { useNewConnection: true })
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000')

  return {
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters)
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters)
  }
}
