import type { JurisdictionId } from '@/domain/documents/jurisdictions'
import type { SavedDocument } from '@/domain/documents/libraryState'
import type { ContentManifest, PublishedDocument } from '@/domain/documents/manifest'
import type { LibraryRepository } from '@/domain/documents/ports'
import type { Database, SqlExecutor, SqlValue } from '@/domain/ports/database'

type DocumentRow = { edition: string; file_name: string }

function parseDocumentRow(row: DocumentRow): SavedDocument {
  return { edition: JSON.parse(row.edition) as PublishedDocument, fileName: row.file_name }
}

function serializeDocument({ edition, fileName }: SavedDocument): SqlValue[] {
  return [edition.id, JSON.stringify(edition), fileName]
}

// Each table holds a dozen rows at most, so rewriting it is simpler than tracking each row.
async function replaceRows(transaction: SqlExecutor, tableName: string, rows: SqlValue[][]): Promise<void> {
  await transaction.runStatement(`DELETE FROM ${tableName}`)
  if (rows.length === 0) return
  const placeholders = rows.map(row => `(${row.map(() => '?').join(', ')})`).join(', ')
  await transaction.runStatement(`INSERT INTO ${tableName} VALUES ${placeholders}`, rows.flat())
}

export function createLibraryRepository(database: Database): LibraryRepository {
  return {
    async loadRecords() {
      const [checkRows, selectedRows, savedRows, pendingRows] = await Promise.all([
        database.getRows<{ manifest: string; checked_at: string }>('SELECT * FROM last_update_check'),
        database.getRows<{ id: JurisdictionId }>('SELECT * FROM selected_jurisdictions ORDER BY rowid'),
        database.getRows<DocumentRow>('SELECT * FROM saved_documents ORDER BY rowid'),
        database.getRows<DocumentRow & { resume_data: string | null }>('SELECT * FROM pending_downloads ORDER BY rowid')
      ])
      const [checkRow] = checkRows

      return {
        lastCheck: checkRow
          ? { manifest: JSON.parse(checkRow.manifest) as ContentManifest, checkedAt: checkRow.checked_at }
          : null,
        selectedIds: selectedRows.map(row => row.id),
        savedDocuments: savedRows.map(parseDocumentRow),
        pendingDownloads: pendingRows.map(row => ({ ...parseDocumentRow(row), resumeData: row.resume_data }))
      }
    },

    saveRecords: (previous, { lastCheck, selectedIds, savedDocuments, pendingDownloads }) =>
      database.runTransaction(async transaction => {
        if (lastCheck && lastCheck !== previous.lastCheck) {
          const row = [1, JSON.stringify(lastCheck.manifest), lastCheck.checkedAt]
          await replaceRows(transaction, 'last_update_check', [row])
        }
        if (selectedIds !== previous.selectedIds) {
          const rows = selectedIds.map(id => [id])
          await replaceRows(transaction, 'selected_jurisdictions', rows)
        }
        if (savedDocuments !== previous.savedDocuments) {
          await replaceRows(transaction, 'saved_documents', savedDocuments.map(serializeDocument))
        }
        if (pendingDownloads !== previous.pendingDownloads) {
          const rows = pendingDownloads.map(download => [...serializeDocument(download), download.resumeData])
          await replaceRows(transaction, 'pending_downloads', rows)
        }
      })
  }
}
