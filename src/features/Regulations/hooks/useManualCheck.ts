import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import { useDocumentLibrary } from '@/contexts/documents'
import type { CheckResult } from '@/domain/documents/createUpdateChecker'

type ManualCheck = { status: CheckResult | 'idle' | 'checking'; startCheck: () => void }

/** "Check for updates". Its result stays until the user leaves the screen. */
export function useManualCheck(): ManualCheck {
  const library = useDocumentLibrary()
  const [status, setStatus] = useState<ManualCheck['status']>('idle')

  useFocusEffect(useCallback(() => () => setStatus('idle'), []))

  return {
    status,
    startCheck() {
      setStatus('checking')
      void library.checkForUpdates().then(setStatus)
    }
  }
}
