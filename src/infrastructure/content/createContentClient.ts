import type { ContentClient } from '@/domain/ports/contentClient'

// Android's fetch has no timeout of its own. It restarts with each chunk, so one bar of signal still gets through.
const INACTIVITY_TIMEOUT_MS = 30_000

type ContentClientOptions = {
  contentUrl: string
  /** True only in development builds, which use a server on the local network. */
  allowsPlainHttp: boolean
  fetch: (url: string, options: { signal: AbortSignal }) => Promise<Response>
}

export function createContentClient({ contentUrl, allowsPlainHttp, fetch }: ContentClientOptions): ContentClient {
  function resolveUrl(relativeUrl: string): string {
    const baseUrl = new URL(contentUrl.endsWith('/') ? contentUrl : `${contentUrl}/`)
    if (baseUrl.protocol !== 'https:' && !allowsPlainHttp) {
      throw new Error(`contentUrl must use HTTPS in a release build, received "${contentUrl}"`)
    }

    const { href } = new URL(relativeUrl, baseUrl)
    if (!href.startsWith(baseUrl.href)) throw new Error(`URL "${relativeUrl}" is outside contentUrl "${contentUrl}"`)

    return href
  }

  async function fetchJson(relativeUrl: string, maxBytes: number): Promise<unknown> {
    const controller = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined

    function restartTimer(): void {
      clearTimeout(timer)
      timer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS)
    }

    try {
      restartTimer()
      const response = await fetch(resolveUrl(relativeUrl), { signal: controller.signal })
      if (!response.ok || !response.body) throw new Error(`GET ${relativeUrl} returned HTTP ${response.status}`)

      // On iOS a read can stay pending after an abort, when the connection failed just after the headers.
      return JSON.parse(
        await Promise.race([readText(response.body, maxBytes, restartTimer), rejectOnAbort(controller.signal)])
      )
    } catch (error) {
      controller.abort()
      throw error
    } finally {
      clearTimeout(timer)
    }
  }

  return { resolveUrl, fetchJson }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Request aborted'))))
}

async function readText(body: ReadableStream<Uint8Array>, maxBytes: number, onChunk: () => void): Promise<string> {
  const reader = body.getReader()
  const decoder = new TextDecoder()
  let text = ''
  let byteCount = 0

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength
    if (byteCount > maxBytes) throw new RangeError(`Response body exceeds maxBytes (${maxBytes})`)
    text += decoder.decode(chunk.value, { stream: true })
    onChunk()
  }

  return text
}
