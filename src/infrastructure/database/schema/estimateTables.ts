export const ESTIMATE_TABLES: string[] = [
  // species_name and weight_divisor keep a row readable and editable after its species leaves the content.
  `CREATE TABLE catch_estimates (
    id TEXT PRIMARY KEY NOT NULL,
    species_id TEXT NOT NULL,
    species_name TEXT NOT NULL,
    weight_divisor REAL NOT NULL,
    length_in REAL NOT NULL,
    girth_in REAL NOT NULL,
    weight_lb REAL NOT NULL,
    note TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX catch_estimates_by_created_at ON catch_estimates (created_at)'
]
