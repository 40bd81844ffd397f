import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import http from 'node:http'
import https from 'node:https'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'

import { runScript, startContentServer } from '@test/content/commands'
import { createTemporaryDirectory } from '@test/content/temporaryFiles'

const PDF_PATH = '/documents/fl-regulations-0123456789ab.pdf'

// Larger than the loopback socket buffers, so that an unread response stays in progress.
const pdfBytes = randomBytes(16_000_000)
const parentDirectory = createTemporaryDirectory()
const CONTENT_DIRECTORY = path.join(parentDirectory, 'content')
const children = []
let manifestUrl

async function startServer(env) {
  const server = await startContentServer({ CONTENT_DIRECTORY, ...env })
  children.push(server.child)
  return server
}

async function openResponse(serverUrl, options) {
  const [response] = await once((serverUrl.startsWith('https') ? https : http).get(serverUrl, options), 'response')
  return response
}

async function requestPath(requestedPath, headers) {
  const response = await openResponse(manifestUrl, { path: requestedPath, headers })
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) }
}

beforeAll(async () => {
  mkdirSync(path.join(CONTENT_DIRECTORY, 'documents'), { recursive: true })
  writeFileSync(path.join(CONTENT_DIRECTORY, 'manifest.json'), '{}')
  writeFileSync(path.join(CONTENT_DIRECTORY, '.manifest.json.1'), 'unpublished')
  writeFileSync(path.join(CONTENT_DIRECTORY, PDF_PATH), pdfBytes)
  writeFileSync(path.join(parentDirectory, 'outside.txt'), 'unpublished')
  manifestUrl = (await startServer()).manifestUrl
})

afterAll(() => children.forEach(child => child.kill()))

test('the manifest is revalidated on every request', async () => {
  const { headers } = await requestPath('/manifest.json')

  expect(headers['cache-control']).toBe('no-cache')
  expect((await requestPath('/manifest.json', { 'If-None-Match': headers.etag })).status).toBe(304)
})

test('a PDF is immutable and is sent uncompressed', async () => {
  const { headers, body } = await requestPath(PDF_PATH, { 'Accept-Encoding': 'gzip, br' })

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': expect.stringContaining('immutable')
  })
  expect(body.equals(pdfBytes)).toBe(true)
})

test('a download resumes from a byte offset', async () => {
  const { etag } = (await requestPath(PDF_PATH, { Range: 'bytes=0-99' })).headers
  const { status, body } = await requestPath(PDF_PATH, { Range: 'bytes=100-', 'If-Range': etag })

  expect([status, body.equals(pdfBytes.subarray(100))]).toEqual([206, true])
})

test('a range past the end gets an uncacheable 416 without a stack trace', async () => {
  const { status, headers, body } = await requestPath(PDF_PATH, { Range: `bytes=${pdfBytes.length}-` })

  expect([status, headers['content-range']]).toEqual([416, `bytes */${pdfBytes.length}`])
  expect(headers['cache-control']).toBe('no-store')
  expect(String(body)).not.toContain('node_modules')
})

test.each([
  '/',
  '/documents/',
  '/documents/missing.pdf',
  '/.manifest.json.1',
  '/../outside.txt',
  '/%2e%2e/outside.txt'
])('%s is not served', async requestedPath => {
  expect((await requestPath(requestedPath)).status).toBe(404)
})

test('HTTPS uses the given certificate', async () => {
  const [TLS_CERT_PATH, TLS_KEY_PATH] = ['cert.pem', 'key.pem'].map(name => path.join(parentDirectory, name))
  const options = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'
  execFileSync('openssl', [...options.split(' '), '-out', TLS_CERT_PATH, '-keyout', TLS_KEY_PATH], { stdio: 'pipe' })
  const server = await startServer({ TLS_CERT_PATH, TLS_KEY_PATH })
  const response = await openResponse(server.manifestUrl, { ca: readFileSync(TLS_CERT_PATH) })

  expect([new URL(server.manifestUrl).protocol, String(await buffer(response))]).toEqual(['https:', '{}'])
})

test('SIGTERM lets a download finish and then exits with code 0', async () => {
  const server = await startServer()
  const response = await openResponse(server.manifestUrl, { path: PDF_PATH })
  const exit = once(server.child, 'exit')
  server.child.kill('SIGTERM')

  expect((await buffer(response)).equals(pdfBytes)).toBe(true)
  expect(await exit).toEqual([0, null])
})

test.each([
  ['a certificate without a key', () => ({ TLS_CERT_PATH: 'cert.pem' }), 'set both TLS_CERT_PATH and TLS_KEY_PATH'],
  ['a port that is not a number', () => ({ PORT: 'http' }), 'PORT'],
  ['a port in use', () => ({ PORT: new URL(manifestUrl).port }), 'EADDRINUSE'],
  ['a directory without a manifest', () => ({ CONTENT_DIRECTORY: parentDirectory }), 'npm run content:build']
])('%s stops the server with the cause', (_, getEnvironment, message) => {
  const result = runScript('server/index.ts', { env: { CONTENT_DIRECTORY, PORT: '0', ...getEnvironment() } })

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(message) })
})
