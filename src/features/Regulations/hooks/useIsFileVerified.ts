import { useEffect, useState } from 'react'

import { useDocumentLibrary } from '@/contexts/documents'
import type { SavedDocument } from '@/domain/documents/libraryState'

/** Verifies the file before the native view reads it, which can crash on a corrupt one. Null while it is unknown. */
export function useIsFileVerified(saved: SavedDocument): boolean | null {
  const library = useDocumentLibrary()
  const [isVerified, setIsVerified] = useState<boolean | null>(null)

  useEffect(() => {
    void library.verifyDocument(saved).then(setIsVerified)
  }, [library, saved])

  return isVerified
}
