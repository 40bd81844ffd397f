import { DOCUMENT_TABLES } from './schema/documentTables'
import { ESTIMATE_TABLES } from './schema/estimateTables'
import { SPOT_NAME_INDEX, SPOT_TABLES } from './schema/spotTables'

/** Entry n takes `PRAGMA user_version` from n to n + 1. Append only: phones hold the result of every released entry. */
export const MIGRATIONS: string[][] = [[...DOCUMENT_TABLES, ...ESTIMATE_TABLES, ...SPOT_TABLES], [SPOT_NAME_INDEX]]
