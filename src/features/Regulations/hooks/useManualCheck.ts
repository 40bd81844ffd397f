import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import { useDocumentLibrary, useLibraryState } from '@/contexts/documents'
import type { CheckResult } from '@/domain/documents/createUpdateChecker'

type ManualCheck = { status: CheckResult | 'idle' | 'checking'; startCheck: () => void }

/** "Check for updates". Its result stays until the user leaves the screen, or a later automatic check succeeds. */
export function useManualCheck(): ManualCheck {
  const library = useDocumentLibrary()
  const [status, setStatus] = useState<ManualCheck['status']>('idle')
  const hasLastCheckFailed = useLibraryState(state => state.checkStatus !== 'idle')
  const isFailure = status !== 'idle' && status !== 'checking' && status !== 'accepted'

  useFocusEffect(useCallback(() => () => setStatus('idle'), []))

  return {
    status: isFailure && !hasLastCheckFailed ? 'idle' : status,
    startCheck() {
      setStatus('checking')
      void library.checkForUpdates().then(setStatus)
    }
  }
}
