import { openTestConnection } from '@test/openTestConnection'

import { createDatabase } from '../createDatabase'

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)']

async function createNotesDatabase() {
  const connection = await openTestConnection()
  const database = createDatabase(async () => connection, [FIRST_MIGRATION])
  await database.runStatement('INSERT INTO notes VALUES (?)', ['kept'])

  return { connection, database }
}

describe('createDatabase', () => {
  it('applies only the migrations that the file lacks', async () => {
    const { connection } = await createNotesDatabase()

    const database = createDatabase(async () => connection, [FIRST_MIGRATION, ['ALTER TABLE notes ADD rank INTEGER']])

    expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: null }])
  })

  it('undoes a migration that fails halfway', async () => {
    const { connection } = await createNotesDatabase()
    const database = createDatabase(async () => connection, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']])

    await expect(database.openDatabase()).rejects.toThrow('syntax error')

    expect(await connection.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }])
  })

  it('refuses a file from a later release', async () => {
    const { connection } = await createNotesDatabase()

    await expect(createDatabase(async () => connection, []).openDatabase()).rejects.toThrow('user_version 1 is newer')
  })

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const { database } = await createNotesDatabase()

    await Promise.allSettled([
      database.runTransaction(async transaction => {
        await transaction.runStatement('DELETE FROM notes')
        throw new Error('operation failed')
      }),
      database.runStatement('INSERT INTO notes VALUES (?)', ['concurrent'])
    ])

    expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }, { text: 'concurrent' }])
  })
})
