import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import http from 'node:http'
import https from 'node:https'
import type { AddressInfo } from 'node:net'
import { setInterval, setTimeout } from 'node:timers'

import { createContentApp } from './createContentApp'
import { readServerConfig } from './readServerConfig'

// Downloads in progress get this long to finish at shutdown; the app resumes the rest.
const SHUTDOWN_TIMEOUT_MS = 10_000

// A keep-alive connection becomes idle only when its download ends, which may be after close().
const IDLE_CHECK_INTERVAL_MS = 100

async function startServer(): Promise<void> {
  const { PORT, HOST, CONTENT_DIRECTORY, TLS_CERT_PATH, TLS_KEY_PATH } = readServerConfig(process.env)
  const app = createContentApp(CONTENT_DIRECTORY)
  const server =
    TLS_CERT_PATH && TLS_KEY_PATH
      ? https.createServer({ cert: readFileSync(TLS_CERT_PATH), key: readFileSync(TLS_KEY_PATH) }, app)
      : http.createServer(app)

  function stopServer(): void {
    server.close()
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref()
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
  }

  await once(server.listen(PORT, HOST), 'listening')
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer)

  const { port } = server.address() as AddressInfo
  const host = HOST.includes(':') ? `[${HOST}]` : HOST
  console.log(`Serving ${CONTENT_DIRECTORY} at ${TLS_CERT_PATH ? 'https' : 'http'}://${host}:${port}/manifest.json`)
}

startServer().catch((error: Error) => {
  console.error(`The content server did not start: ${error.message}`)
  process.exitCode = 1
})
