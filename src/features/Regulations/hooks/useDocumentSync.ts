import { useEffect } from 'react'

import { useDocumentLibrary } from '@/contexts/documents'

/** Runs the download queue and the update checks while the app is mounted. Call it once, in the root layout. */
export function useDocumentSync(): void {
  const library = useDocumentLibrary()
  useEffect(() => library.startSync(), [library])
}
