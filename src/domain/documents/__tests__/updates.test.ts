import { completeTransfers, createFakePhone, flushPromises } from '@test/documents/createFakePhone'
import { launchLibrary } from '@test/documents/launchLibrary'
import { createEdition, createManifest } from '@test/documents/testEditions'

import { findSpeciesRules } from '../findSpeciesRules'

const HOUR_MS = 60 * 60 * 1000

let phone, app, nowMs

const getState = () => app.store.getState()
const getRedDrumPage = () => findSpeciesRules(getState().records.savedDocuments, 'red-drum')[0].pageNumber
const createManifestWith = changes => createManifest(3, [{ ...createEdition('FL', 'regulations', 3), ...changes }])

async function checkManifest(manifest) {
  phone.contentClient.manifest = manifest
  return app.checkForUpdates()
}

async function returnAfterHours(hourCount) {
  nowMs += hourCount * HOUR_MS
  app.appLifecycle.enterForeground()
  await flushPromises()
}

beforeEach(async () => {
  nowMs = Date.UTC(2026, 7, 1)
  phone = { ...(await createFakePhone()), clock: { getNow: () => new Date(nowMs) }, onManifestAccepted: jest.fn() }
  phone.contentClient.manifest = createManifest(2)
  app = await launchLibrary(phone)
  await app.selectJurisdiction('FL')
  await completeTransfers(phone.downloadTransport)
})

describe('the schedule', () => {
  it('checks once at launch', () => expect(phone.contentClient.requestCount).toBe(1))

  it.each([
    [23, 1],
    [25, 2],
    [-25, 2]
  ])('after %i hours, a return to the foreground brings the checks to %i', async (hourCount, expectedCount) => {
    await returnAfterHours(hourCount)

    expect(phone.contentClient.requestCount).toBe(expectedCount)
  })

  it('shares one request between concurrent checks', async () => {
    await Promise.all([app.checkForUpdates(), app.checkForUpdates()])

    expect(phone.contentClient.requestCount).toBe(2)
  })

  it.each([
    [30 * 24, false],
    [30 * 24 + 1, true]
  ])('after %i hours with no successful check, isStale is %s', async (hourCount, isStale) => {
    phone.contentClient.manifest = new Error('Network request failed')
    await returnAfterHours(hourCount)

    expect(getState().isStale).toBe(isStale)
  })

  it('opens the saved documents while the server accepts and never answers', async () => {
    phone.contentClient.manifest = new Promise(() => {})
    app = await launchLibrary(phone)
    await flushPromises()

    expect(getState().checkStatus).toBe('checking')
    expect(await app.verifyDocument(app.getDocument('fl-regulations').saved)).toBe(true)
  })
})

describe('an unusable manifest', () => {
  it.each([
    ['is not an object', '<html>'],
    ['is null', null],
    ['has no documents', createManifest(3, [])],
    ['is older', createManifest(1)],
    ['repeats an id', createManifest(3, [createEdition('FL', 'records'), createEdition('FL', 'records', 2)])],
    ['has a path in an id', createManifestWith({ id: '../SQLite/tailspot' })],
    ['has a path in a version', createManifestWith({ version: '../../x' })],
    ['has a URL on another server', createManifestWith({ remoteUrl: 'http://other.test/a.pdf' })],
    ['has an impossible date', createManifestWith({ editionDate: '2026-02-30' })],
    ['has an absurd size', createManifestWith({ sizeBytes: 1e12 })],
    ['has no hash', createManifestWith({ sha256: undefined })]
  ])('changes nothing when it %s', async (_problem, manifest) => {
    const { records } = getState()

    expect(await checkManifest(manifest)).toBe('rejected')
    expect(getState().records).toBe(records)
    expect(phone.onManifestAccepted).toHaveBeenCalledTimes(1)
  })
})

describe('an accepted manifest', () => {
  it('may have unknown fields', async () => {
    expect(await checkManifest({ ...createManifestWith({ language: 'en' }), banner: 'x' })).toBe('accepted')
  })

  it('is passed on for the species and places refresh', async () => {
    await checkManifest(createManifest(3))

    expect(phone.onManifestAccepted).toHaveBeenLastCalledWith(createManifest(3))
  })

  it('marks a new edition as available, and waits to be asked', async () => {
    await checkManifest(createManifest(3))

    expect(app.getJurisdiction('FL').status).toBe('updateAvailable')
    expect(phone.downloadTransport.findRunningTransfer()).toBeUndefined()
  })

  it('keeps the species pages of the saved edition until its update completes', async () => {
    await checkManifest(createManifest(3))
    await app.refreshJurisdiction('FL')
    expect(getRedDrumPage()).toBe(4)

    await completeTransfers(phone.downloadTransport)
    expect(getRedDrumPage()).toBe(5)
  })

  it('corrects the date of unchanged bytes without a download', async () => {
    await checkManifest(createManifest(3, [{ ...createEdition('FL', 'records'), editionDate: '2026-01-15' }]))

    expect(app.getDocument('fl-records')).toMatchObject({ status: 'ready', edition: { editionDate: '2026-01-15' } })
  })

  it('downloads a document that is new to a selected jurisdiction', async () => {
    await checkManifest(createManifestWith({ id: 'fl-booklet' }))
    await completeTransfers(phone.downloadTransport)

    expect(app.getDocument('fl-booklet').status).toBe('ready')
  })

  it('leaves a withdrawn document readable', async () => {
    await checkManifest(createManifest(3, [createEdition('AL', 'records')]))
    const { published, saved } = app.getDocument('fl-regulations')

    expect(published).toBeNull()
    expect(await app.verifyDocument(saved)).toBe(true)
  })
})
