import { readFileSync } from 'node:fs'
import { join, posix } from 'node:path'

import type { Request, RequestHandler, Response } from 'express'

// 100 parts take over three minutes, far beyond the app's 30 s timeout.
export const SLOW_PART_INTERVAL_MS = 2000
const SLOW_PART_COUNT = 100

type Exchange = { request: Request; response: Response; bytes: Buffer; serveNormally: () => void }

/** Sends the headers of an honest response, and returns the offset that the request asked for. */
function sendHeaders({ request, response, bytes }: Exchange): number {
  const offset = Number(/^bytes=(\d+)-$/.exec(request.get('Range') ?? '')?.[1] ?? 0)
  if (offset > 0) response.status(206).set('Content-Range', `bytes ${offset}-${bytes.length - 1}/${bytes.length}`)
  response.set({ 'Content-Length': bytes.length - offset, 'Accept-Ranges': 'bytes' }).flushHeaders()
  return offset
}

function sendShare(exchange: Exchange, share: number, onSent?: () => void): void {
  const { response, bytes } = exchange
  response.write(bytes.subarray(sendHeaders(exchange), Math.floor(bytes.length * share)), onSent)
}

function sendSlowly(exchange: Exchange): void {
  const { response, bytes } = exchange
  const partSize = Math.ceil(bytes.length / SLOW_PART_COUNT)
  let offset = sendHeaders(exchange)
  const timer = setInterval(() => {
    response.write(bytes.subarray(offset, offset + partSize))
    offset += partSize
    if (offset < bytes.length) return
    clearInterval(timer)
    response.end()
  }, SLOW_PART_INTERVAL_MS)
  response.on('close', () => clearInterval(timer))
}

const FAULTS = {
  'drop-at-30': exchange => sendShare(exchange, 0.3, () => exchange.response.socket?.end()),
  'drop-at-60': exchange => sendShare(exchange, 0.6, () => exchange.response.socket?.end()),
  'stall-at-99': exchange => sendShare(exchange, 0.99),
  slow: sendSlowly,
  'no-response': () => {},
  'status-404': ({ response }) => response.sendStatus(404),
  'status-416': ({ response }) => response.sendStatus(416),
  'status-500': ({ response }) => response.sendStatus(500),
  'captive-portal': ({ response }) => response.type('html').send('<h1>Sign in to Marina Wi-Fi</h1>'),
  'wrong-bytes': ({ response, bytes }) => response.type('pdf').send(Buffer.from(bytes).reverse()),
  'ignore-range': ({ request, serveNormally }) => {
    delete request.headers.range
    serveNormally()
  }
} satisfies Record<string, (exchange: Exchange) => unknown>

export type Fault = keyof typeof FAULTS

export const FAULT_NAMES = Object.keys(FAULTS) as Fault[]

/** Middleware that answers with the fault that `takeFault` returns for a request, and passes on the rest. */
export function injectFaults(
  contentDirectory: string,
  takeFault: (request: Request) => Fault | undefined
): RequestHandler {
  return (request, response, next) => {
    const fault = takeFault(request)
    if (!fault) return next()
    // Normalized from the root, so that `..` cannot leave contentDirectory.
    const bytes = readFileSync(join(contentDirectory, posix.normalize(request.path.replaceAll('\\', '/'))))
    FAULTS[fault]({ request, response, bytes, serveNormally: next })
  }
}
