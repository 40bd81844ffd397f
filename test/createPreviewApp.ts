import express, { type Express } from 'express'

const root = 'dist/preview'

/** Serves the exported preview, with its page at every route. */
export function createPreviewApp(): Express {
  return express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
}
