import { readFileSync } from 'node:fs'

import { isNode, LineCounter, parseDocument } from 'yaml'
import type { z } from 'zod'

import { ContentError } from './ContentError'

/** Reads a YAML file and validates it. An error names the file, the line and the key. */
export function readYaml<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const lineCounter = new LineCounter()
  const document = parseDocument(readFileSync(filePath, 'utf8'), { lineCounter })
  const [syntaxError] = document.errors
  if (syntaxError) throw new ContentError(`${filePath}: ${syntaxError.message}`)

  const result = schema.safeParse(document.toJS())
  if (result.success) return result.data

  const [issue] = result.error.issues
  const keyPath = issue?.path ?? []
  // A missing key has no node of its own, so the line is that of the nearest ancestor.
  const node = keyPath.map((_, index) => document.getIn(keyPath.slice(0, index + 1), true)).findLast(isNode)
  const { line } = lineCounter.linePos(node?.range?.[0] ?? 0)
  throw new ContentError(`${filePath}, line ${line}, key ${keyPath.join('.') || '(root)'}: ${issue?.message}`)
}
