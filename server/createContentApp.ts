import path from 'node:path'

import express, { type ErrorRequestHandler, type Express } from 'express'

// Files in these directories carry their hash in their name, so their bytes never change.
const IMMUTABLE_DIRECTORIES = ['documents', 'data']

// no-transform stops proxies from compressing a file, which would break byte ranges and sizes.
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable, no-transform'

// Express's own handler would keep the file's Cache-Control header on a 416, and send a stack trace.
const sendUncacheableError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error)

  const status: number = error.status ?? 500
  if (status >= 500) console.error(error)
  response.set('Cache-Control', 'no-store').sendStatus(status)
}

/** Serves the output of `npm run content:build`, with Range and ETag support and no compression. */
export function createContentApp(contentDirectory: string): Express {
  const app = express()

  app.disable('x-powered-by')

  app.use(
    express.static(contentDirectory, {
      dotfiles: 'ignore',
      index: false,
      redirect: false,
      setHeaders(response, filePath) {
        const isImmutable = IMMUTABLE_DIRECTORIES.includes(path.dirname(path.relative(contentDirectory, filePath)))
        response.setHeader('Cache-Control', isImmutable ? IMMUTABLE_CACHE_CONTROL : 'no-cache')
        response.setHeader('X-Content-Type-Options', 'nosniff')
      }
    })
  )

  app.use(sendUncacheableError)

  return app
}
