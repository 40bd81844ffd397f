import { completeTransfers, createFakePhone, flushPromises } from '@test/documents/createFakePhone'
import { launchLibrary } from '@test/documents/launchLibrary'
import { createEdition, createManifest } from '@test/documents/testEditions'

import { STALL_TIMEOUT_MS } from '../runTransfer'

let phone, app

const getTransfer = () => phone.downloadTransport.findRunningTransfer()
const getFlorida = () => app.getJurisdiction('FL')

async function startFlorida() {
  await app.selectJurisdiction('FL')
  await flushPromises()
}

async function installFlorida() {
  await startFlorida()
  await completeTransfers(phone.downloadTransport)
}

async function failTransfers() {
  for (let transfer = getTransfer(); transfer; transfer = getTransfer()) {
    transfer.fail()
    await flushPromises()
  }
}

beforeEach(async () => {
  jest.useRealTimers()
  phone = await createFakePhone()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  app = await launchLibrary(phone)
  await flushPromises()
})

it('downloads nothing until a jurisdiction is selected', () => {
  expect(phone.downloadTransport.transfers).toEqual([])
  expect(app.store.getState().usedBytes).toBe(0)
})

it('runs one download at a time, in the order of selection', async () => {
  await app.selectJurisdiction('TX')
  await startFlorida()

  expect([app.getJurisdiction('TX').status, getFlorida().status]).toEqual(['downloading', 'queued'])
})

it('publishes at most ten states a second during progress, and writes nothing to the database', async () => {
  await startFlorida()
  const listener = jest.fn()
  app.store.subscribe(listener)
  const runStatement = jest.spyOn(phone.connection, 'runStatement')
  for (let elapsedMs = 1; elapsedMs <= 1000; elapsedMs += 1) {
    getTransfer().request.onProgress(elapsedMs)
    await jest.advanceTimersByTimeAsync(1)
  }

  expect(listener).toHaveBeenCalledTimes(5)
  expect(runStatement).not.toHaveBeenCalled()
})

it('does not count time in the background toward the timeout', async () => {
  await startFlorida()
  // The clock moves while no timer runs, as it does for a suspended app.
  jest.setSystemTime(Date.now() + 20 * STALL_TIMEOUT_MS)
  app.appLifecycle.enterForeground()
  await jest.advanceTimersByTimeAsync(1000)

  expect(app.getDocument('fl-regulations').status).toBe('downloading')
})

it('retries a failed download on return to the foreground', async () => {
  await startFlorida()
  await failTransfers()
  app.appLifecycle.enterForeground()
  await completeTransfers(phone.downloadTransport)

  expect(getFlorida().status).toBe('ready')
})

it('attempts a Retry even when the system reports no connection', async () => {
  await startFlorida()
  await failTransfers()
  app.connectivity.setOffline(true)
  await app.refreshJurisdiction('FL')
  await completeTransfers(phone.downloadTransport)

  expect(getFlorida().status).toBe('ready')
})

it('holds an update requested offline until the connection returns', async () => {
  await installFlorida()
  phone.contentClient.manifest = createManifest(2)
  await app.checkForUpdates()
  app.connectivity.setOffline(true)
  await app.refreshJurisdiction('FL')
  expect(getFlorida().status).toBe('waiting')

  app.connectivity.setOffline(false)
  await completeTransfers(phone.downloadTransport)
  expect(getFlorida().status).toBe('ready')
})

it('stops a response that exceeds the published size', async () => {
  await startFlorida()
  getTransfer().request.onProgress(10_001)
  await jest.advanceTimersByTimeAsync(1000)

  expect(app.getDocument('fl-regulations').failure).toEqual({ reason: 'verification' })
})

it('accepts a whole partial file without another request', async () => {
  await startFlorida()
  getTransfer().sendShare(1)
  await failTransfers()
  await app.refreshJurisdiction('FL')
  await completeTransfers(phone.downloadTransport)

  const urls = phone.downloadTransport.transfers.map(({ request }) => request.url)
  expect(urls.filter(url => url.includes('regulations'))).toHaveLength(1)
  expect(getFlorida().status).toBe('ready')
})

it('downloads when the free space is unknown', async () => {
  phone.documentFiles.setFreeBytes(null)
  await installFlorida()

  expect(getFlorida().status).toBe('ready')
})

it('offers Retry for a selection whose first manifest failed while online', async () => {
  phone = await createFakePhone()
  phone.contentClient.manifest = new Error('HTTP 500')
  app = await launchLibrary(phone)
  await startFlorida()
  expect(getFlorida().status).toBe('failed')

  phone.contentClient.manifest = createManifest()
  await app.refreshJurisdiction('FL')
  await completeTransfers(phone.downloadTransport)
  expect(getFlorida().status).toBe('ready')
})

it('keeps the files when a deselection cannot be written', async () => {
  await installFlorida()
  jest.spyOn(phone.connection, 'runStatement').mockRejectedValue(new Error('disk I/O error'))

  await expect(app.deselectJurisdiction('FL')).rejects.toThrow('disk I/O error')
  expect(phone.documentFiles.contents.size).toBe(2)
})

it('fails a download whose commit cannot be written, and keeps its bytes for Retry', async () => {
  await startFlorida()
  const runStatement = jest.spyOn(phone.connection, 'runStatement').mockRejectedValue(new Error('disk is full'))
  await completeTransfers(phone.downloadTransport)
  expect(getFlorida().failure).toEqual({ reason: 'write' })

  runStatement.mockRestore()
  await app.refreshJurisdiction('FL')
  await flushPromises()
  expect(getFlorida().status).toBe('ready')
})

it('deletes no file when the database cannot be read at launch', async () => {
  await installFlorida()
  jest.spyOn(phone.connection, 'getRows').mockRejectedValue(new Error('file is not a database'))
  app = await launchLibrary(phone)
  await flushPromises()

  expect(app.store.getState().loadStatus).toBe('failed')
  expect(phone.documentFiles.contents.size).toBe(2)
})

it('deletes a damaged document that is no longer published, on Re-download', async () => {
  await installFlorida()
  phone.contentClient.manifest = createManifest(2, [createEdition('FL', 'records')])
  phone.documentFiles.contents.delete(app.getDocument('fl-regulations').saved.fileName)
  app = await launchLibrary(phone)
  await flushPromises()
  expect(getFlorida().status).toBe('damaged')

  await app.refreshJurisdiction('FL')
  expect(getFlorida().status).toBe('ready')
})

it('keeps an unpublished document that failed verification through a transient read error', async () => {
  await installFlorida()
  phone.contentClient.manifest = createManifest(2, [createEdition('FL', 'records')])
  jest.spyOn(phone.documentFiles, 'computeSha256').mockRejectedValueOnce(new Error('too many open files'))
  app = await launchLibrary(phone)
  await flushPromises()
  expect(getFlorida().status).toBe('damaged')

  await app.refreshJurisdiction('FL')
  expect(app.getDocument('fl-regulations').status).toBe('ready')
})
