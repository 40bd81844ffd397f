import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { createDocumentLibrary } from '@/domain/documents/createDocumentLibrary'
import type { LibrarySnapshot, LibraryState } from '@/domain/documents/libraryState'
import { createLibraryRepository } from '@/infrastructure/documents/createLibraryRepository'

import { getRefreshBundledContent } from './bundledContent'
import { createServiceHook } from './services'

export const useDocumentLibrary = createServiceHook(services =>
  createDocumentLibrary({
    ...services,
    repository: createLibraryRepository(services.database),
    onManifestAccepted: manifest => getRefreshBundledContent(services)(manifest)
  })
)

export function useLibraryState<Selected>(selectState: (state: LibraryState) => Selected): Selected {
  return useStore(useDocumentLibrary().store, selectState)
}

function omitProgress({ bytesWritten: _bytesWritten, ...snapshot }: LibraryState): LibrarySnapshot {
  return snapshot
}

/** Follows everything but download progress. */
export function useLibrarySnapshot(): LibrarySnapshot {
  return useLibraryState(useShallow(omitProgress))
}
