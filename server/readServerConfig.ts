import { existsSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

import { DEFAULT_OUTPUT_DIRECTORY } from '../scripts/content/paths'

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    CONTENT_DIRECTORY: z
      .string()
      .default(DEFAULT_OUTPUT_DIRECTORY)
      .refine(directory => existsSync(path.join(directory, 'manifest.json')), {
        error: issue => `${String(issue.input)} has no manifest.json; run \`npm run content:build\``
      }),
    TLS_CERT_PATH: z.string().optional(),
    TLS_KEY_PATH: z.string().optional()
  })
  .refine(environment => !environment.TLS_CERT_PATH === !environment.TLS_KEY_PATH, {
    error: 'set both TLS_CERT_PATH and TLS_KEY_PATH, or neither'
  })

export type ServerConfig = z.infer<typeof environmentSchema>

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  // An empty variable counts as unset: an empty HOST would listen on every interface.
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  )
  if (!result.success) throw new Error(z.prettifyError(result.error))
  return result.data
}
