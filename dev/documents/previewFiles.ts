import { createStore, del, get, keys, set } from 'idb-keyval'

import type { DocumentFiles } from '@/domain/documents/ports'

import { previewControls } from '../controls/previewControls'

const FREE_BYTES = { normal: 8_000_000_000, low: 100_000 }

const fileStore = createStore('tailspot-documents', 'files')

type FileBytes = Uint8Array<ArrayBuffer>

export function readPreviewFile(fileName: string): Promise<FileBytes | undefined> {
  return get<FileBytes>(fileName, fileStore)
}

export function writePreviewFile(fileName: string, bytes: FileBytes): Promise<void> {
  return set(fileName, bytes, fileStore)
}

/** The PDF directory, in IndexedDB. */
export const previewFiles: DocumentFiles = {
  prepareDirectory: async () => {},
  listFileNames: () => keys<string>(fileStore),
  getFileSize: async fileName => (await readPreviewFile(fileName))?.length ?? null,
  async computeSha256(fileName) {
    const digest = await crypto.subtle.digest('SHA-256', (await readPreviewFile(fileName)) ?? new Uint8Array())
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('')
  },
  deleteFile: fileName => del(fileName, fileStore),
  getFreeBytes: async () => FREE_BYTES[previewControls.getState().storage]
}
