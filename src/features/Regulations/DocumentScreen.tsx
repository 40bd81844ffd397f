import { useLocalSearchParams, useRouter } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { useLibrarySnapshot } from '@/contexts/documents'
import { findCorrespondingPage, parsePageNumber } from '@/domain/documents/pageNumbers'
import { findDocumentSummary } from '@/domain/documents/summarizeLibrary'

import { DocumentReader } from './components/DocumentReader'
import { LibraryGate } from './components/LibraryGate'
import { ViewerFooter } from './components/ViewerFooter'

export function DocumentScreen(): ReactElement {
  const router = useRouter()
  const { id, page = '' } = useLocalSearchParams<{ id: string; page?: string }>()
  const summary = findDocumentSummary(useLibrarySnapshot(), id)
  const savedEdition = summary?.saved?.edition

  // `page` refers to the edition that was saved when the screen opened. An update renumbers the pages.
  const [openedEdition, setOpenedEdition] = useState(savedEdition)
  if (!openedEdition && savedEdition) setOpenedEdition(savedEdition)
  const requestedPage =
    openedEdition && savedEdition ? findCorrespondingPage(openedEdition, savedEdition, parsePageNumber(page) ?? 1) : 1

  return (
    <Screen>
      {summary?.saved ? (
        <DocumentReader
          key={`${summary.saved.fileName}#${requestedPage}`}
          summary={summary}
          saved={summary.saved}
          requestedPage={requestedPage}
        />
      ) : (
        <>
          <StackHeader title="Regulations" />
          <LibraryGate>
            <MessageView
              icon={Download}
              title="Not on this phone"
              message="Select its waters in Regulations, and this document will open with no signal."
            >
              <Button label="Go to Regulations" onPress={() => router.dismissTo('/regulations')} />
            </MessageView>
          </LibraryGate>
          <ViewerFooter />
        </>
      )}
    </Screen>
  )
}
