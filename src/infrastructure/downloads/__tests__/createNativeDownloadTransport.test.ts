import { Platform } from 'react-native'

import { getDocumentFile } from '@/infrastructure/documents/documentDirectory'
import { SLOW_PART_INTERVAL_MS } from '@dev/server/injectFaults'
import { nativeSystem } from '@test/documents/fakeNativeDownloadTask'
import { killProcess, startNativeHarness, waitForReceivedBytes, waitUntil } from '@test/documents/nativeHarness'
import { getEditionBytes } from '@test/documents/testEditions'

jest.mock('react-native-blob-util', () => jest.requireActual('@test/documents/fakeBlobUtil'))

const REMOTE_URL = 'fl-regulations-r1.pdf'
const isIos = Platform.OS === 'ios'

let server, phone

function startTransfer(overrides = {}) {
  const url = server.contentClient.resolveUrl(REMOTE_URL)
  return phone.downloadTransport.startTransfer({
    url,
    fileName: 'a.pdf',
    resumeData: null,
    onProgress: () => {},
    ...overrides
  })
}

async function startStalledTransfer() {
  server.queueFaults(REMOTE_URL, 'stall-at-99')
  const transfer = startTransfer()
  await waitForReceivedBytes(9900)
  return transfer
}

beforeEach(async () => {
  ;({ server, phone } = await startNativeHarness())
  await phone.documentFiles.prepareDirectory()
})

afterEach(() => {
  killProcess()
  server.stopServer()
})

it('asks for uncompressed bytes on a session that continues in the background', async () => {
  await startTransfer().result

  expect(nativeSystem.tasks[0].options).toEqual({
    headers: { 'Accept-Encoding': 'identity' },
    sessionType: 'background'
  })
})

it('reports progress as numbers', async () => {
  const onProgress = jest.fn()
  await startTransfer({ onProgress }).result

  expect(new Set(onProgress.mock.calls.map(([byteCount]) => typeof byteCount))).toEqual(new Set(['number']))
})

it('resolves with the status of a refusal, and writes no file', async () => {
  server.queueFaults(REMOTE_URL, 'status-404')

  expect(await startTransfer().result).toEqual({ isComplete: false, httpStatus: 404 })
  expect(getDocumentFile('a.pdf').exists).toBe(false)
})

it('keeps paused bytes in resume data on iOS, and in the file on Android', async () => {
  const resumeData = await (await startStalledTransfer()).pause()

  expect(resumeData).toEqual(isIos ? expect.any(String) : null)
  expect(await phone.documentFiles.getFileSize('a.pdf')).toBe(isIos ? null : 9900)
})

it('continues a paused transfer with a Range request', async () => {
  const resumeData = await (await startStalledTransfer()).pause()
  await startTransfer({ resumeData }).result

  expect(server.getRanges(REMOTE_URL)).toEqual([null, 'bytes=9900-'])
  expect(Buffer.from(getDocumentFile('a.pdf').bytesSync())).toEqual(getEditionBytes(REMOTE_URL))
})

it('gives no resume data for a pause before the first byte', async () => {
  server.queueFaults(REMOTE_URL, 'no-response')

  expect(await startTransfer().pause()).toBeNull()
})

it('gives no resume data for a pause after completion', async () => {
  const transfer = startTransfer()
  await transfer.result

  expect(await transfer.pause()).toBeNull()
})

it('settles a pause that the native task never answers', async () => {
  const transfer = await startStalledTransfer()
  nativeSystem.missesPause = true
  const pause = transfer.pause()
  await jest.advanceTimersByTimeAsync(3000)

  expect(await pause).toBeNull()
})

it('deletes the file of a transfer that finishes after its cancellation', async () => {
  nativeSystem.missesCancel = true
  server.queueFaults(REMOTE_URL, 'slow')
  const transfer = startTransfer()
  transfer.cancel()
  await waitUntil(() => server.getRanges(REMOTE_URL).length === 1)
  jest.advanceTimersByTime(100 * SLOW_PART_INTERVAL_MS)

  expect(await transfer.result).toEqual({ isComplete: true })
  expect(getDocumentFile('a.pdf').exists).toBe(false)
})
