import cors from 'cors'
import express from 'express'
import { z } from 'zod'

import { createContentApp } from '../../server/createContentApp'
import { FAULT_NAMES, injectFaults } from './injectFaults'

const CONTENT_DIRECTORY = 'dist/content'

const { PORT, HOST, PDF_FAULT } = z
  .object({
    PORT: z.coerce.number().default(4000),
    HOST: z.string().default('127.0.0.1'),
    PDF_FAULT: z.enum(FAULT_NAMES).optional()
  })
  .parse(process.env)

express()
  // The preview is a web page on another origin; the phone app needs no CORS.
  .use(cors())
  .use(injectFaults(CONTENT_DIRECTORY, request => (request.path.endsWith('.pdf') ? PDF_FAULT : undefined)))
  .use(createContentApp(CONTENT_DIRECTORY))
  .listen(PORT, HOST, error => {
    if (error) throw error
    console.log(`Serving ${CONTENT_DIRECTORY} at http://${HOST}:${PORT}/`)
  })
