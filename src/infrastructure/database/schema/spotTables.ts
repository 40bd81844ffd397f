export const SPOT_TABLES: string[] = [
  `CREATE TABLE spots (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`
]

// Without it, each page of spots sorts the whole table.
export const SPOT_NAME_INDEX = 'CREATE INDEX spots_by_name ON spots (name COLLATE NOCASE, created_at, id)'
