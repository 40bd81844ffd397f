import { Mutex } from 'async-mutex'

import type { Database, SqlExecutor } from '@/domain/ports/database'

import { MIGRATIONS } from './migrations'

/**
 * Opens and migrates on first use, and again after a failure. Statements run one at a time, because a transaction on a
 * single SQLite connection would otherwise take in unrelated statements.
 */
export function createDatabase(openConnection: () => Promise<SqlExecutor>, migrations = MIGRATIONS): Database {
  const mutex = new Mutex()
  let connection: SqlExecutor | undefined
  let isMigrated = false

  function runExclusive<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection()
      if (!isMigrated) await migrateDatabase(connection, migrations)
      isMigrated = true

      return operation(connection)
    })
  }

  return {
    openDatabase: () => runExclusive(async () => {}),
    runStatement: (sql, parameters) => runExclusive(executor => executor.runStatement(sql, parameters)),
    getRows: (sql, parameters) => runExclusive(executor => executor.getRows(sql, parameters)),
    runTransaction: operation => runExclusive(executor => runInTransaction(executor, operation))
  }
}

async function migrateDatabase(connection: SqlExecutor, migrations: string[][]): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version')
  const storedVersion = row?.user_version ?? 0
  if (storedVersion > migrations.length) {
    throw new Error(`Database user_version ${storedVersion} is newer than the supported version ${migrations.length}`)
  }

  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.runStatement(statement)
      await connection.runStatement(`PRAGMA user_version = ${storedVersion + offset + 1}`)
    })
  }
}

async function runInTransaction(
  connection: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<void>
): Promise<void> {
  await connection.runStatement('BEGIN')
  try {
    await operation(connection)
    await connection.runStatement('COMMIT')
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the failure of ROLLBACK would hide that cause.
    await connection.runStatement('ROLLBACK').catch(() => {})
    throw error
  }
}
