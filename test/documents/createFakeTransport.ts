import type { DownloadTransport, TransferRequest, TransferResult } from '@/domain/documents/ports'

import type { FakeDisk } from './createFakeDisk'
import { getEditionBytes } from './testEditions'

/** A transfer that moves only when the test tells it to. It obeys even after it stops, as a late native task does. */
export type FakeTransfer = {
  request: TransferRequest
  isRunning: boolean
  isCancelled: boolean
  /** Appends to the file, up to `share` of the edition. */
  sendShare: (share: number) => void
  complete: () => void
  completeWithWrongBytes: () => void
  fail: (httpStatus?: number) => void
}

export type FakeTransport = DownloadTransport & {
  transfers: FakeTransfer[]
  findRunningTransfer: () => FakeTransfer | undefined
}

export function createFakeTransport({ contents }: FakeDisk): FakeTransport {
  const transfers: FakeTransfer[] = []

  return {
    transfers,
    findRunningTransfer: () => transfers.find(transfer => transfer.isRunning),
    startTransfer(request) {
      const bytes = getEditionBytes(request.url)
      let resolveResult: (result: TransferResult) => void
      const result = new Promise<TransferResult>(resolve => (resolveResult = resolve))

      function settleTransfer(transferResult: TransferResult): void {
        transfer.isRunning = false
        resolveResult(transferResult)
      }

      const transfer: FakeTransfer = {
        request,
        isRunning: true,
        isCancelled: false,
        sendShare(share) {
          const partialBytes = contents.get(request.fileName) ?? Buffer.alloc(0)
          const nextBytes = bytes.subarray(partialBytes.length, Math.floor(bytes.length * share))
          contents.set(request.fileName, Buffer.concat([partialBytes, nextBytes]))
          request.onProgress(partialBytes.length + nextBytes.length)
        },
        complete() {
          transfer.sendShare(1)
          settleTransfer({ isComplete: true })
        },
        completeWithWrongBytes() {
          contents.set(request.fileName, Buffer.alloc(bytes.length))
          settleTransfer({ isComplete: true })
        },
        fail: httpStatus => settleTransfer({ isComplete: false, httpStatus: httpStatus ?? null })
      }
      transfers.push(transfer)

      return {
        result,
        async pause() {
          transfer.isRunning = false
          return null
        },
        cancel: () => void Object.assign(transfer, { isRunning: false, isCancelled: true })
      }
    }
  }
}
