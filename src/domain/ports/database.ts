export type SqlValue = string | number | null

export type SqlExecutor = {
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>
}

export type Database = SqlExecutor & {
  /** Rejects when the file cannot be opened or migrated. The other methods open it themselves. */
  openDatabase: () => Promise<void>
  /** Commits when `operation` resolves and rolls back when it rejects. No other statement runs meanwhile. */
  runTransaction: (operation: (transaction: SqlExecutor) => Promise<void>) => Promise<void>
}
