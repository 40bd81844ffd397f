// `edition` and `manifest` hold validated JSON. `file_name` is relative, because the iOS container moves on app update.
export const DOCUMENT_TABLES: string[] = [
  'CREATE TABLE selected_jurisdictions (id TEXT PRIMARY KEY NOT NULL)',
  `CREATE TABLE saved_documents (
    id TEXT PRIMARY KEY NOT NULL,
    edition TEXT NOT NULL,
    file_name TEXT NOT NULL
  )`,
  `CREATE TABLE pending_downloads (
    id TEXT PRIMARY KEY NOT NULL,
    edition TEXT NOT NULL,
    file_name TEXT NOT NULL,
    resume_data TEXT
  )`,
  `CREATE TABLE last_update_check (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    manifest TEXT NOT NULL,
    checked_at TEXT NOT NULL
  )`
]
