import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { runExpo } from './runExpo'

const OUTPUT_DIRECTORY = 'dist/native'

export const BYTECODE_BUDGET_MB = 7

export const TOTAL_BUDGET_MB = 25

type ExportMetadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> }

export type ExportedBundle = { platform: string; bundlePath: string; bytecodeMb: number; totalMb: number }

export function exportBundles(extraArguments: string[] = []): ExportedBundle[] {
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT_DIRECTORY, ...extraArguments])
  const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))
  const getSizeMb = (filePath: string): number => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size / 1e6

  return Object.entries(metadata.fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
    bytecodeMb: getSizeMb(bundle),
    totalMb: [...new Set(assets.map(asset => asset.path))].reduce(
      (sum, assetPath) => sum + getSizeMb(assetPath),
      getSizeMb(bundle)
    )
  }))
}
