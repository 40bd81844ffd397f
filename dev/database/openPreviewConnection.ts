import { Asset } from 'expo-asset'
import { get as readValue, set as writeValue } from 'idb-keyval'
import initSqlJs from 'sql.js'

import type { SqlExecutor } from '@/domain/ports/database'

import { previewControls } from '../controls/previewControls'
import { createSqlJsConnection } from './createSqlJsConnection'

const STORAGE_KEY = 'tailspot.db'

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)/i

/** SQLite in WebAssembly, saved to IndexedDB after each committed write. */
export async function openPreviewConnection(): Promise<SqlExecutor> {
  if (previewControls.getState().database === 'unopenable') throw new Error('file is not a database')

  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri
  })
  const database = new sqlJs.Database(await readValue<Uint8Array>(STORAGE_KEY))
  const connection = createSqlJsConnection(database)
  let isInTransaction = false

  return {
    getRows: connection.getRows,
    runStatement: async (sql, parameters) => {
      if (previewControls.getState().database === 'unwritable' && WRITE_STATEMENT.test(sql))
        throw new Error('disk I/O error')

      await connection.runStatement(sql, parameters)
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) isInTransaction = sql === 'BEGIN'
      // export() reopens the database, which would end an open transaction.
      if (!isInTransaction) await writeValue(STORAGE_KEY, database.export())
    }
  }
}
