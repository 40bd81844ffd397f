import { Platform } from 'react-native'

import { STORAGE_RESERVE_BYTES } from '@/domain/documents/downloadEdition'
import { getDocumentFile } from '@/infrastructure/documents/documentDirectory'
import { SLOW_PART_INTERVAL_MS } from '@dev/server/injectFaults'
import { nativeSystem } from '@test/documents/fakeNativeDownloadTask'
import {
  app,
  dropFirstEditionAt30,
  expectSavedEdition,
  FIRST_EDITION,
  installFlorida,
  launchApp,
  listFiles,
  phone,
  publishUpdate,
  relaunchApp,
  retryUntilReady,
  SECOND_EDITION,
  server,
  setUpFreshInstall,
  stallFirstEdition,
  tearDownScenario,
  waitForStatus
} from '@test/documents/faultScenario'
import { killProcess, waitUntil } from '@test/documents/nativeHarness'
import { createManifest } from '@test/documents/testEditions'

jest.mock('react-native-blob-util', () => jest.requireActual('@test/documents/fakeBlobUtil'))

beforeEach(async () => {
  await setUpFreshInstall()
  await launchApp()
})

afterEach(tearDownScenario)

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
