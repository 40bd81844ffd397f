import type { DownloadTransport, TransferRequest } from './ports'

// An iOS background session retries for days without failing, so the app applies its own timeout.
export const STALL_TIMEOUT_MS = 30_000

// Progress is sampled, not forwarded: five renders a second at most, whatever the platform emits.
export const PROGRESS_SAMPLE_INTERVAL_MS = 200

export type TransferOutcome =
  | { type: 'complete' | 'cancelled' | 'oversized' }
  | { type: 'stalled'; resumeData: string | null }
  | { type: 'failed'; httpStatus: number | null }

/** Runs one transfer until it ends, stalls, exceeds `maxBytes` or `signal` aborts. */
export function runTransfer(
  transport: DownloadTransport,
  request: TransferRequest,
  { maxBytes, signal }: { maxBytes: number; signal: AbortSignal }
): Promise<TransferOutcome> {
  if (signal.aborted) return Promise.resolve({ type: 'cancelled' })

  return new Promise(resolve => {
    let latestBytes: number | null = null
    let sampledBytes: number | null = null
    let idleMs = 0
    let isRunning = true

    const transfer = transport.startTransfer({
      ...request,
      onProgress: bytesWritten => {
        latestBytes = bytesWritten
      }
    })

    function finishTransfer(getOutcome: () => TransferOutcome | Promise<TransferOutcome>): void {
      if (!isRunning) return
      isRunning = false
      clearInterval(timer)
      signal.removeEventListener('abort', cancelTransfer)
      resolve(getOutcome())
    }

    function cancelTransfer(): void {
      finishTransfer(() => {
        transfer.cancel()
        return { type: 'cancelled' }
      })
    }

    // Idle time is a count of samples. Timers stop in the background, where a deadline would expire unobserved and
    // fail a healthy transfer on return to the foreground.
    function sampleProgress(): void {
      if (latestBytes === null || latestBytes === sampledBytes) {
        idleMs += PROGRESS_SAMPLE_INTERVAL_MS
        if (idleMs < STALL_TIMEOUT_MS) return
        finishTransfer(async () => ({ type: 'stalled', resumeData: await transfer.pause() }))
      } else if (latestBytes > maxBytes) {
        finishTransfer(() => transfer.pause().then(() => ({ type: 'oversized' })))
      } else {
        idleMs = 0
        sampledBytes = latestBytes
        request.onProgress(sampledBytes)
      }
    }

    const timer = setInterval(sampleProgress, PROGRESS_SAMPLE_INTERVAL_MS)
    signal.addEventListener('abort', cancelTransfer)
    void transfer.result.then(result =>
      finishTransfer(() =>
        result.isComplete ? { type: 'complete' } : { type: 'failed', httpStatus: result.httpStatus }
      )
    )
  })
}
