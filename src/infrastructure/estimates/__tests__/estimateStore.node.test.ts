import { createEstimateStore } from '@/domain/estimates/createEstimateStore'
import { GENERIC_SPECIES } from '@/domain/weight/weighedSpecies'
import { seedEstimates } from '@test/estimates/seedEstimates'
import { openTestConnection } from '@test/openTestConnection'

import { createDatabase } from '../../database/createDatabase'
import { createEstimateRepository } from '../createEstimateRepository'

const services = { idGenerator: { createId: () => 'new' }, clock: { getNow: () => new Date(2027, 0, 10) } }
const weighing = { species: GENERIC_SPECIES, lengthIn: 30, girthIn: 20 }

async function createSeededStore(rowCount, override = {}) {
  const database = createDatabase(openTestConnection)
  await seedEstimates(database, Array(rowCount).fill(override))
  const { getState } = createEstimateStore(services, createEstimateRepository(database))

  return { database, getState, getIds: () => getState().estimates.map(estimate => estimate.id) }
}

describe('the estimate store on SQLite', () => {
  it('reads one page and the total count at first', async () => {
    const { getState } = await createSeededStore(120)

    await Promise.all([getState().loadFirstPage(), getState().loadFirstPage()])

    expect([getState().estimates.length, getState().totalCount]).toEqual([50, 120])
  })

  it('neither repeats nor skips a row when writes interleave with page reads', async () => {
    const { getState, getIds } = await createSeededStore(120)
    const { loadFirstPage, loadNextPage, saveEstimate, deleteEstimate } = getState()

    await Promise.all([loadFirstPage(), saveEstimate(weighing), loadNextPage(), deleteEstimate('119'), loadNextPage()])

    expect(getIds()).toEqual(['new', ...Array.from({ length: 119 }, (_, index) => String(118 - index))])
    expect(getState().totalCount).toBe(120)
  })

  it('lists an estimate saved before the first read once', async () => {
    const { getState, getIds } = await createSeededStore(1)

    await getState().saveEstimate(weighing)
    await getState().loadFirstPage()

    expect(getIds()).toEqual(['new', '0'])
  })

  it('orders equal timestamps by insertion, newest first', async () => {
    const { getState, getIds } = await createSeededStore(3, { createdAt: '2026-06-01T00:00:00.000Z' })

    await getState().loadFirstPage()

    expect(getIds()).toEqual(['2', '1', '0'])
  })

  it('stores an update to one row, with its note as plain text', async () => {
    const { getState } = await createSeededStore(2)
    const revision = { ...(await getState().findEstimate('0')), girthIn: 19.25, note: `'); --\n"Señor" 🎣 ?` }

    await getState().updateEstimate(revision)

    expect(await getState().findEstimate('0')).toEqual(revision)
    expect((await getState().findEstimate('1')).note).toBe('')
  })

  it('keeps the rows already read when the next page fails', async () => {
    const { database, getState } = await createSeededStore(60)
    await getState().loadFirstPage()
    jest.spyOn(database, 'getRows').mockRejectedValueOnce(new Error('disk I/O error'))

    await getState().loadNextPage()

    expect([getState().estimates.length, getState().hasLoadFailed]).toEqual([50, true])
  })
})
