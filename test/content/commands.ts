import { spawn, spawnSync, type ChildProcessWithoutNullStreams, type SpawnSyncReturns } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { manifestSchema, type ContentManifest } from '@/domain/documents/manifest'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024

type ScriptOptions = { args?: string[]; cwd?: string; env?: Record<string, string> }

function getSpawnArguments(
  scriptPath: string,
  { args = [], cwd = PROJECT_DIRECTORY, env }: ScriptOptions
): [string[], { cwd: string; env: NodeJS.ProcessEnv }] {
  const tsconfigPath = path.join(PROJECT_DIRECTORY, 'tsconfig.json')

  return [
    ['--require', require.resolve('tsx/cjs'), path.join(PROJECT_DIRECTORY, scriptPath), ...args],
    { cwd, env: { ...process.env, TSX_TSCONFIG_PATH: tsconfigPath, ...env } }
  ]
}

/** Runs a TypeScript file of the project to its end. */
export function runScript(scriptPath: string, options: ScriptOptions = {}): SpawnSyncReturns<string> {
  const [args, spawnOptions] = getSpawnArguments(scriptPath, options)
  return spawnSync(process.execPath, args, { ...spawnOptions, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES })
}

export function readManifest(outputDirectory: string): ContentManifest {
  return manifestSchema.parse(JSON.parse(readFileSync(path.join(outputDirectory, 'manifest.json'), 'utf8')))
}

/** Builds the project's own content into `outputDirectory`. */
export function buildContent(outputDirectory: string): ContentManifest {
  const result = runScript('scripts/content/build.ts', { args: ['--output-directory', outputDirectory] })
  if (result.status !== 0) throw new Error(`content:build failed: ${result.stderr}`)
  return readManifest(outputDirectory)
}

/** Starts `npm run server` on a free loopback port. */
export async function startContentServer(
  env: Record<string, string>
): Promise<{ child: ChildProcessWithoutNullStreams; manifestUrl: string }> {
  const child = spawn(
    process.execPath,
    ...getSpawnArguments('server/index.ts', { env: { HOST: '127.0.0.1', PORT: '0', ...env } })
  )
  const [output] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')])
  const [manifestUrl] = /https?:\S+/.exec(String(output)) ?? []
  if (!manifestUrl) throw new Error(`The server printed no URL: ${output}`)
  return { child, manifestUrl }
}
