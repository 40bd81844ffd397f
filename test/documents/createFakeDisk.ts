import type { DocumentFiles } from '@/domain/documents/ports'

import { computeSha256 } from './testEditions'

export type FakeDisk = DocumentFiles & {
  contents: Map<string, Buffer>
  setFreeBytes: (byteCount: number | null) => void
}

export function createFakeDisk(): FakeDisk {
  const contents = new Map<string, Buffer>()
  let freeBytes: number | null = 1_000_000_000

  return {
    contents,
    setFreeBytes: byteCount => (freeBytes = byteCount),
    prepareDirectory: async () => {},
    listFileNames: async () => [...contents.keys()],
    getFileSize: async fileName => contents.get(fileName)?.length ?? null,
    computeSha256: async fileName => computeSha256(contents.get(fileName) ?? Buffer.alloc(0)),
    deleteFile: async fileName => void contents.delete(fileName),
    getFreeBytes: async () => freeBytes
  }
}
