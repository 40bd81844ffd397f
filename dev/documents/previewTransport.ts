import type { DownloadTransport, TransferRequest, TransferResult } from '@/domain/documents/ports'

import { previewControls } from '../controls/previewControls'
import { readPreviewFile, writePreviewFile } from './previewFiles'

// Loopback would finish before a percentage shows, so a file is written in this many paced parts.
const PART_COUNT = 20
const PART_DELAYS_MS = { normal: 25, dropped: 25, slow: 400 }

// A dropped connection delivers this share of what remains, so that each retry visibly resumes.
const DROPPED_SHARE = 0.4

const HTTP_PARTIAL_CONTENT = 206

function assertOnline(): void {
  if (previewControls.getState().airplane === 'on') throw new TypeError('Network request failed: airplane is on')
}

/** Behaves as Android does: partial bytes stay in the destination file, and a transfer continues from its size. */
async function downloadFile(
  { url, fileName, onProgress }: TransferRequest,
  signal: AbortSignal
): Promise<TransferResult> {
  assertOnline()
  const partialBytes = (await readPreviewFile(fileName)) ?? new Uint8Array()
  const headers: HeadersInit = partialBytes.length > 0 ? { Range: `bytes=${partialBytes.length}-` } : {}
  const response = await fetch(url, { headers, signal, cache: 'no-store' })
  if (!response.ok) return { isComplete: false, httpStatus: response.status }

  const keptBytes = response.status === HTTP_PARTIAL_CONTENT ? partialBytes : new Uint8Array()
  const bytes = new Uint8Array(await new Blob([keptBytes, await response.blob()]).arrayBuffer())
  const dropOffset = keptBytes.length + (bytes.length - keptBytes.length) * DROPPED_SHARE

  for (let offset = keptBytes.length; offset < bytes.length;) {
    await new Promise(resolve => setTimeout(resolve, PART_DELAYS_MS[previewControls.getState().connection]))
    signal.throwIfAborted()
    assertOnline()
    const { connection, storage } = previewControls.getState()
    offset = Math.min(bytes.length, offset + Math.ceil(bytes.length / PART_COUNT))
    if (storage === 'low' || (connection === 'dropped' && offset > dropOffset)) {
      return { isComplete: false, httpStatus: null }
    }
    await writePreviewFile(fileName, bytes.slice(0, offset))
    onProgress(offset)
  }
  return { isComplete: true }
}

export const previewTransport: DownloadTransport = {
  startTransfer(request) {
    const controller = new AbortController()
    const result = downloadFile(request, controller.signal).catch(() => ({ isComplete: false, httpStatus: null }))

    return {
      result,
      async pause() {
        controller.abort()
        await result
        return null
      },
      cancel: () => controller.abort()
    }
  }
}
