import { PROGRESS_SAMPLE_INTERVAL_MS, STALL_TIMEOUT_MS } from '@/domain/documents/runTransfer'
import { calculatePercentage } from '@/domain/documents/summarizeLibrary'
import { SLOW_PART_INTERVAL_MS } from '@dev/server/injectFaults'
import {
  app,
  dropFirstEditionAt30,
  expectSavedEdition,
  FIRST_EDITION,
  installFlorida,
  launchApp,
  listFiles,
  publishUpdate,
  retryUntilReady,
  SECOND_EDITION,
  server,
  setUpFreshInstall,
  stallFirstEdition,
  tearDownScenario,
  waitForDrop,
  waitForStatus
} from '@test/documents/faultScenario'
import { waitForReceivedBytes, waitUntil } from '@test/documents/nativeHarness'
import { createManifest } from '@test/documents/testEditions'

jest.mock('react-native-blob-util', () => jest.requireActual('@test/documents/fakeBlobUtil'))

beforeEach(async () => {
  await setUpFreshInstall()
  await launchApp()
})

afterEach(tearDownScenario)

describe('an unreliable connection', () => {
  it('resumes after drops at 30% and 60%, and the bytes match', async () => {
    await dropFirstEditionAt30('drop-at-60')
    await app.refreshJurisdiction('FL')
    await waitForDrop(6000)
    await retryUntilReady()

    expect(server.getRanges(FIRST_EDITION)).toEqual([null, 'bytes=3000-', 'bytes=6000-'])
    expectSavedEdition(FIRST_EDITION)
  })

  it('fails 30 s after a stall at 99%, starts the next file, and completes on Retry', async () => {
    await stallFirstEdition()

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1)
    expect(app.getDocument('fl-regulations').status).toBe('downloading')
    jest.advanceTimersByTime(PROGRESS_SAMPLE_INTERVAL_MS + 1)
    await waitUntil(() => app.getDocument('fl-records').status === 'ready')
    expect(app.getJurisdiction('FL')).toMatchObject({ status: 'failed', failure: { reason: 'timeout' } })

    await retryUntilReady()
    expect(server.getRanges(FIRST_EDITION)).toEqual([null, 'bytes=9900-'])
    expectSavedEdition(FIRST_EDITION)
  })

  it('fails after 30 s when the server accepts and never answers', async () => {
    server.queueFaults(FIRST_EDITION, 'no-response')
    await app.selectJurisdiction('FL')
    await waitUntil(() => server.getRanges(FIRST_EDITION).length === 1)
    jest.advanceTimersByTime(STALL_TIMEOUT_MS)
    await waitForStatus('failed')

    await retryUntilReady()
    expect(server.getRanges(FIRST_EDITION)).toEqual([null, null])
  })

  it('keeps a slow but steady download going for minutes', async () => {
    server.queueFaults(FIRST_EDITION, 'slow')
    await app.selectJurisdiction('FL')
    await waitUntil(() => server.getRanges(FIRST_EDITION).length === 1)
    for (let partCount = 1; partCount < 100; partCount += 1) {
      jest.advanceTimersByTime(SLOW_PART_INTERVAL_MS)
      await waitForReceivedBytes(partCount * 100)
    }
    jest.advanceTimersByTime(SLOW_PART_INTERVAL_MS)
    expect(calculatePercentage(app.store.getState(), ({ id }) => id === 'fl-regulations')).toBe(99)

    await waitForStatus('ready')
    expect(server.getRanges(FIRST_EDITION)).toEqual([null])
  })

  it('keeps a jurisdiction selected offline on a fresh install, and downloads when a connection returns', async () => {
    tearDownScenario()
    await setUpFreshInstall()
    server.queueFaults('manifest.json', 'status-500', 'status-500')
    await launchApp({ isOffline: true })
    await app.selectJurisdiction('FL')
    await app.checkForUpdates()
    expect(app.getJurisdiction('FL')).toMatchObject({ isSelected: true, status: 'waiting', documents: [] })

    app.connectivity.setOffline(false)
    await waitForStatus('ready')
    expectSavedEdition(FIRST_EDITION)
  })
})

describe('a wrong response', () => {
  it.each([
    ['status-404', 'server'],
    ['status-500', 'server'],
    ['captive-portal', 'verification'],
    ['wrong-bytes', 'verification']
  ])('fails an update on %s, and keeps the old edition', async (fault, reason) => {
    await installFlorida()
    await publishUpdate()
    server.queueFaults(SECOND_EDITION, fault)
    await app.refreshJurisdiction('FL')
    await waitForStatus('failed')

    expect(app.getJurisdiction('FL').failure).toEqual({ reason })
    expectSavedEdition(FIRST_EDITION)
    expect(await listFiles()).toHaveLength(2)

    await retryUntilReady()
    expectSavedEdition(SECOND_EDITION)
    expect(await listFiles()).toHaveLength(2)
  })

  it.each([
    ['ignore-range', [null, 'bytes=3000-']],
    ['status-416', [null, 'bytes=3000-', null]],
    ['wrong-bytes', [null, 'bytes=3000-', null]]
  ])('restarts cleanly when a resumed request meets %s', async (fault, expectedRanges) => {
    await dropFirstEditionAt30(fault)
    await retryUntilReady()

    expect(server.getRanges(FIRST_EDITION)).toEqual(expectedRanges)
    expectSavedEdition(FIRST_EDITION)
  })

  it('restarts with the new edition when the old one is withdrawn during a partial download', async () => {
    await dropFirstEditionAt30()
    server.publishManifest(createManifest(2))
    server.removeFile(FIRST_EDITION)
    await retryUntilReady()

    expect(server.getRanges(SECOND_EDITION)).toEqual([null])
    expectSavedEdition(SECOND_EDITION)
    expect(await listFiles()).toHaveLength(2)
  })

  it('abandons a running download when a check finds a newer edition', async () => {
    await stallFirstEdition()
    await publishUpdate()
    await waitForStatus('ready')

    expectSavedEdition(SECOND_EDITION)
    expect(await listFiles()).toHaveLength(2)
  })
})
