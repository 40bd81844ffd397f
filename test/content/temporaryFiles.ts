import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const directories: string[] = []

afterAll(() => directories.forEach(directory => rmSync(directory, { recursive: true })))

/** The directory is deleted after the test file's last test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tailspot-content-'))
  directories.push(directory)
  return directory
}

export function writeTemporaryFile(fileName: string, data: string | Uint8Array): string {
  const filePath = path.join(createTemporaryDirectory(), fileName)
  writeFileSync(filePath, data)
  return filePath
}
