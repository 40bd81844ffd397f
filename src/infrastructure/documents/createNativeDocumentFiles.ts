import { Paths } from 'expo-file-system'
import ReactNativeBlobUtil from 'react-native-blob-util'

import type { DocumentFiles } from '@/domain/documents/ports'

import { excludeFromBackup } from '../storage/excludeFromBackup'
import { deleteFileIfPresent, getDocumentDirectory, getDocumentFile } from './documentDirectory'

export function createNativeDocumentFiles(): DocumentFiles {
  return {
    async prepareDirectory() {
      const directory = getDocumentDirectory()
      directory.create({ idempotent: true })
      // Saved documents must open even if the attribute cannot be written; the next launch sets it again.
      await excludeFromBackup(directory.uri).catch(() => {})
    },

    listFileNames: async () =>
      getDocumentDirectory()
        .list()
        .map(entry => entry.name),

    async getFileSize(fileName) {
      const file = getDocumentFile(fileName)
      return file.exists ? file.size : null
    },

    // Hashed natively, off the JavaScript thread. The library takes a plain path, not a URI.
    computeSha256: async fileName =>
      ReactNativeBlobUtil.fs.hash(
        decodeURIComponent(getDocumentFile(fileName).uri.replace(/^file:\/\//, '')),
        'sha256'
      ),

    deleteFile: async fileName => deleteFileIfPresent(getDocumentFile(fileName)),

    getFreeBytes: async () => Paths.availableDiskSpace ?? null
  }
}
