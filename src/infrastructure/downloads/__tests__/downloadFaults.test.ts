import { Platform } from 'react-native'

import { STORAGE_RESERVE_BYTES } from '@/domain/documents/downloadEdition'
import { PROGRESS_SAMPLE_INTERVAL_MS, STALL_TIMEOUT_MS } from '@/domain/documents/runTransfer'
import { calculatePercentage } from '@/domain/documents/summarizeLibrary'
import { getDocumentFile } from '@/infrastructure/documents/documentDirectory'
import { SLOW_PART_INTERVAL_MS } from '@dev/server/injectFaults'
import { nativeSystem } from '@test/documents/fakeNativeDownloadTask'
import { launchLibrary } from '@test/documents/launchLibrary'
import { killProcess, startNativeHarness, waitForReceivedBytes, waitUntil } from '@test/documents/nativeHarness'
import { createManifest, getEditionBytes } from '@test/documents/testEditions'

jest.mock('react-native-blob-util', () => jest.requireActual('@test/documents/fakeBlobUtil'))

const FIRST_EDITION = 'fl-regulations-r1.pdf'
const SECOND_EDITION = 'fl-regulations-r2.pdf'

let server, phone, app

async function launchApp(options?) {
  app = await launchLibrary(phone, options)
  await app.checkForUpdates()
}

async function relaunchApp() {
  app.killAfterSteps(0)
  killProcess()
  await launchApp()
}

const waitForStatus = status => waitUntil(() => app.getJurisdiction('FL').status === status)
const listFiles = () => phone.documentFiles.listFileNames()

function expectSavedEdition(remoteUrl) {
  const bytes = Buffer.from(getDocumentFile(app.getDocument('fl-regulations').saved.fileName).bytesSync())
  expect(bytes.equals(getEditionBytes(remoteUrl))).toBe(true)
}

async function installFlorida() {
  await app.selectJurisdiction('FL')
  await waitForStatus('ready')
}

async function publishUpdate() {
  server.publishManifest(createManifest(2))
  await app.checkForUpdates()
}

async function retryUntilReady() {
  await app.refreshJurisdiction('FL')
  await waitForStatus('ready')
}

// Android reports a drop at once. iOS keeps waiting, until the app's own timeout.
async function waitForDrop(byteCount) {
  await waitForReceivedBytes(byteCount)
  if (Platform.OS === 'ios') jest.advanceTimersByTime(STALL_TIMEOUT_MS + PROGRESS_SAMPLE_INTERVAL_MS)
  await waitForStatus('failed')
}

async function dropFirstEditionAt30(...laterFaults) {
  server.queueFaults(FIRST_EDITION, 'drop-at-30', ...laterFaults)
  await app.selectJurisdiction('FL')
  await waitForDrop(3000)
}

async function stallFirstEdition() {
  server.queueFaults(FIRST_EDITION, 'stall-at-99')
  await app.selectJurisdiction('FL')
  await waitForReceivedBytes(9900)
}

beforeEach(async () => {
  ;({ server, phone } = await startNativeHarness())
  await launchApp()
})

afterEach(() => {
  killProcess()
  server.stopServer()
})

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
    server.stopServer()
    ;({ server, phone } = await startNativeHarness())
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

describe('a killed app', () => {
  it('continues a transfer on relaunch, from its offset on Android', async () => {
    await stallFirstEdition()
    await relaunchApp()
    await waitForStatus('ready')

    expect(server.getRanges(FIRST_EDITION)).toEqual([null, Platform.OS === 'android' ? 'bytes=9900-' : null])
    expectSavedEdition(FIRST_EDITION)
  })

  it('resumes a failed download on relaunch', async () => {
    await dropFirstEditionAt30()
    await relaunchApp()
    await waitForStatus('ready')

    expect(server.getRanges(FIRST_EDITION)).toEqual([null, 'bytes=3000-'])
  })

  it('restarts when the system purged the partial bytes', async () => {
    await dropFirstEditionAt30()
    nativeSystem.temporaryFiles.clear()
    await phone.documentFiles.deleteFile(app.store.getState().records.pendingDownloads[0].fileName)
    await relaunchApp()
    await waitForStatus('ready')

    expect(server.getRanges(FIRST_EDITION)).toEqual([null, null])
  })

  it.each(['download', 'update'])('recovers from a kill at every step of a %s', async operation => {
    const isUpdate = operation === 'update'
    const startOperation = () => (isUpdate ? app.refreshJurisdiction('FL') : app.selectJurisdiction('FL'))
    let stepCount = 0

    for (let isKilled = true; isKilled; stepCount += 1) {
      await app.clearDownloads()
      if (isUpdate) await installFlorida()
      const [oldEdition, newEdition] = [stepCount + 1, stepCount + 2].map(revision => `fl-regulations-r${revision}.pdf`)
      server.publishManifest(createManifest(stepCount + 2))
      await app.checkForUpdates()

      let isAcknowledged = false
      app.killAfterSteps(stepCount)
      void startOperation().then(() => (isAcknowledged = true))
      await waitUntil(() => app.isKilled() || app.getJurisdiction('FL').status === 'ready')
      isKilled = app.isKilled()

      app.killAfterSteps(0)
      killProcess()
      await launchApp({ isOffline: true })
      if (isUpdate) {
        const { edition, saved } = app.getDocument('fl-regulations')
        expect([oldEdition, newEdition]).toContain(edition.remoteUrl)
        expect(await app.verifyDocument(saved)).toBe(true)
      }

      app.connectivity.setOffline(false)
      if (!isAcknowledged) await startOperation()
      await waitForStatus('ready')
      expectSavedEdition(newEdition)
      expect(await listFiles()).toHaveLength(2)
    }
    expect(stepCount).toBeGreaterThan(15)
  })
})

describe('a deselected jurisdiction', () => {
  it('leaves no partial file when it was downloading', async () => {
    await stallFirstEdition()
    await app.deselectJurisdiction('FL')

    expect(await listFiles()).toEqual([])
    expect(app.getJurisdiction('FL').status).toBe('none')
  })

  it('is not revived by a transfer that missed its cancellation', async () => {
    nativeSystem.missesCancel = true
    server.queueFaults(FIRST_EDITION, 'slow')
    await app.selectJurisdiction('FL')
    await waitUntil(() => server.getRanges(FIRST_EDITION).length === 1)
    await app.deselectJurisdiction('FL')
    jest.advanceTimersByTime(100 * SLOW_PART_INTERVAL_MS)
    await waitUntil(() => nativeSystem.tasks[0].isSettled)

    expect(nativeSystem.tasks[0].bytes).toHaveLength(10_000)
    expect(await listFiles()).toEqual([])
    expect(app.getJurisdiction('FL')).toMatchObject({ isSelected: false, status: 'none' })
  })

  it('ends with exactly its two files after quick changes of mind', async () => {
    await Promise.all([1, 2, 3].flatMap(() => [app.selectJurisdiction('FL'), app.deselectJurisdiction('FL')]))
    expect(await listFiles()).toEqual([])

    await installFlorida()
    expect(await listFiles()).toHaveLength(2)
  })
})

describe('low storage', () => {
  it('refuses a download before any request, with the space needed', async () => {
    nativeSystem.freeBytes = 4000
    await app.selectJurisdiction('FL')
    await waitUntil(() => app.getDocument('fl-records').status === 'failed')

    expect(app.getJurisdiction('FL').neededBytes).toBe(STORAGE_RESERVE_BYTES + 16_000)
    expect(server.getRanges(FIRST_EDITION)).toEqual([])
  })

  it('succeeds once the stated space is freed', async () => {
    nativeSystem.freeBytes = 4000
    await app.selectJurisdiction('FL')
    await waitUntil(() => app.getDocument('fl-records').status === 'failed')
    nativeSystem.freeBytes += app.getJurisdiction('FL').neededBytes
    await retryUntilReady()

    expectSavedEdition(FIRST_EDITION)
  })

  it('reports a disk that fills during an update, and keeps the old edition', async () => {
    await installFlorida()
    await publishUpdate()
    server.queueFaults(SECOND_EDITION, 'slow')
    await app.refreshJurisdiction('FL')
    await waitUntil(() => server.getRanges(SECOND_EDITION).length === 1)
    nativeSystem.freeBytes = 0
    jest.advanceTimersByTime(SLOW_PART_INTERVAL_MS)
    await waitForStatus('failed')

    expect(app.getJurisdiction('FL')).toMatchObject({ failure: { reason: 'storage' }, neededBytes: 5_010_000 })
    expectSavedEdition(FIRST_EDITION)
  })
})

describe('a damaged file', () => {
  it.each([
    ['missing', file => file.delete()],
    ['truncated', file => file.write('%PDF-')],
    ['corrupt', file => file.write(new Uint8Array(10_000))]
  ])('is found %s at launch, and restored by Re-download', async (_damage, damageFile) => {
    await installFlorida()
    damageFile(getDocumentFile(app.getDocument('fl-regulations').saved.fileName))
    await relaunchApp()
    await waitForStatus('damaged')
    await retryUntilReady()

    expectSavedEdition(FIRST_EDITION)
    expect(server.getRanges('fl-records-r1.pdf')).toHaveLength(1)
  })
})
