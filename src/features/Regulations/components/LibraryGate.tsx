import FileX from 'lucide-react-native/icons/file-x'
import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/Button'
import { LoadingView } from '@/components/LoadingView'
import { MessageView } from '@/components/MessageView'
import { useDocumentLibrary, useLibraryState } from '@/contexts/documents'

/** Shows `children` once the library is loaded, and its loading and error states until then. */
export function LibraryGate({ children }: { children: ReactNode }): ReactElement {
  const library = useDocumentLibrary()
  const loadStatus = useLibraryState(state => state.loadStatus)

  if (loadStatus === 'loading') return <LoadingView message="Opening your downloads…" />
  if (loadStatus === 'loaded') return <>{children}</>
  return (
    <MessageView
      icon={FileX}
      title="Your downloads won’t open"
      message="Nothing has been deleted. Free up some space or restart your phone, then try again."
    >
      <Button label="Try again" onPress={library.loadLibrary} />
    </MessageView>
  )
}
