import { readFileSync } from 'node:fs'

import { readSettings } from '@/domain/settings/storedSettings'
import { createMemoryStorage } from '@test/fakeDevice'
import expected from '@test/fixtures/version1/expected.json'
import storedSettings from '@test/fixtures/version1/settings.json'
import { openTestConnection } from '@test/openTestConnection'

import { createLibraryRepository } from '../../documents/createLibraryRepository'
import { createEstimateRepository } from '../../estimates/createEstimateRepository'
import { createSpotRepository } from '../../spots/createSpotRepository'
import { createDatabase } from '../createDatabase'

// The fixture stands for what phones already hold: never regenerate it.
const openFixture = () =>
  createDatabase(() => openTestConnection(readFileSync('test/fixtures/version1/tailspot.sqlite')))

describe('data stored by version 1', () => {
  it('keeps every estimate', async () => {
    const estimates = await createEstimateRepository(openFixture()).listEstimates({ offset: 0, limit: 10 })

    expect(estimates).toMatchObject(expected.estimates)
  })

  it('keeps every spot', async () => {
    expect(await createSpotRepository(openFixture()).listSpots()).toMatchObject(expected.spots)
  })

  it('keeps the selection, the saved documents and the pending downloads', async () => {
    expect(await createLibraryRepository(openFixture()).loadRecords()).toMatchObject(expected.library)
  })

  it('keeps every setting', () => {
    expect(readSettings(createMemoryStorage(storedSettings))).toMatchObject({
      units: 'metric',
      radiusMi: 50,
      crashReports: true
    })
  })

  it('migrates to the schema of a fresh install', async () => {
    const readSchema = database => database.getRows('SELECT name, sql FROM sqlite_master ORDER BY name')

    expect(await readSchema(openFixture())).toEqual(await readSchema(createDatabase(openTestConnection)))
  })
})
