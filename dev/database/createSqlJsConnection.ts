import type { Database as SqlJsDatabase } from 'sql.js'

import type { SqlExecutor, SqlValue } from '@/domain/ports/database'

export function createSqlJsConnection(database: SqlJsDatabase): SqlExecutor {
  return {
    runStatement: async (sql, parameters = []) => {
      database.run(sql, parameters)
    },
    getRows: async <Row>(sql: string, parameters: SqlValue[] = []) => {
      const statement = database.prepare(sql, parameters)
      const rows: Row[] = []
      while (statement.step()) rows.push(statement.getAsObject() as Row)
      statement.free()

      return rows
    }
  }
}
