import { once } from 'node:events'
import { createServer } from 'node:http'

import { createContentClient } from '../createContentClient'

const releaseClient = createContentClient({ contentUrl: 'https://content.test/v1', allowsPlainHttp: false, fetch })

describe('resolveUrl', () => {
  it('resolves a path within the content directory', () => {
    expect(releaseClient.resolveUrl('documents/a.pdf')).toBe('https://content.test/v1/documents/a.pdf')
  })

  it.each([
    'https://other.test/a.pdf',
    '//other.test/a.pdf',
    'http://content.test/v1/a.pdf',
    '../a.pdf',
    'file:///a.pdf'
  ])('refuses %s', url => {
    expect(() => releaseClient.resolveUrl(url)).toThrow('is outside contentUrl')
  })

  it('refuses a plain HTTP server in a release build', () => {
    const client = createContentClient({ contentUrl: 'http://content.test/', allowsPlainHttp: false, fetch })

    expect(() => client.resolveUrl('manifest.json')).toThrow('must use HTTPS')
  })
})

describe('fetchJson', () => {
  let server

  async function fetchFromServer(handleRequest, maxBytes = 100) {
    server = createServer(handleRequest).listen(0, '127.0.0.1')
    await once(server, 'listening')
    const contentUrl = `http://127.0.0.1:${server.address().port}/`

    return createContentClient({ contentUrl, allowsPlainHttp: true, fetch }).fetchJson('manifest.json', maxBytes)
  }

  afterEach(() => {
    jest.useRealTimers()
    server.closeAllConnections()
    server.close()
  })

  it('parses a UTF-8 body', async () => {
    await expect(fetchFromServer((_, response) => response.end('{"name":"½"}'))).resolves.toEqual({ name: '½' })
  })

  it('rejects an error status', async () => {
    await expect(fetchFromServer((_, response) => response.writeHead(500).end('{}'))).rejects.toThrow('HTTP 500')
  })

  it('rejects an oversized body before it ends', async () => {
    await expect(fetchFromServer((_, response) => response.write(' '.repeat(101)))).rejects.toThrow('maxBytes (100)')
  })

  it('times out when the server never answers', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })

    await expect(fetchFromServer(() => jest.advanceTimersByTime(30_000))).rejects.toThrow('aborted')
  })
})

it('times out when a body neither ends nor honors the abort signal', async () => {
  jest.useFakeTimers()
  const fetch = async () => new Response(new ReadableStream())
  const client = createContentClient({ contentUrl: 'https://content.test/', allowsPlainHttp: false, fetch })

  const result = client.fetchJson('manifest.json', 100).catch(error => error.message)
  await jest.advanceTimersByTimeAsync(30_000)

  expect(await result).toBe('Request aborted')
})
