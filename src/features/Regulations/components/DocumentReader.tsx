import ExternalLink from 'lucide-react-native/icons/external-link'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { LoadingView } from '@/components/LoadingView'
import { Notice } from '@/components/Notice'
import { StackHeader } from '@/components/ScreenHeader'
import type { PdfViewHandle } from '@/contexts/documentServices'
import { useServices } from '@/contexts/services'
import { isAllowedLink } from '@/domain/documents/isAllowedLink'
import type { SavedDocument } from '@/domain/documents/libraryState'
import { getLastKnownPage } from '@/domain/documents/pageNumbers'
import type { DocumentSummary } from '@/domain/documents/summarizeLibrary'
import { useColors } from '@/hooks/useTheme'

import { describeEdition, getDocumentName } from '../documentText'
import { useIsCompactLayout } from '../hooks/useIsCompactLayout'
import { useIsFileVerified } from '../hooks/useIsFileVerified'
import { EditionNotice } from './EditionNotice'
import { PageControls, type PagePosition } from './PageControls'
import { StaleNotice } from './StaleNotice'
import { UnreadableDocumentView } from './UnreadableDocumentView'
import { ViewerFooter } from './ViewerFooter'

type DocumentReaderProps = { summary: DocumentSummary; saved: SavedDocument; requestedPage: number }

/** Shows one file from one starting page. Remount it when either changes. */
export function DocumentReader({ summary, saved, requestedPage }: DocumentReaderProps): ReactElement {
  const { PdfView, externalLinks } = useServices()
  const colors = useColors()
  const isCompact = useIsCompactLayout()
  const { edition, fileName } = saved
  const isVerified = useIsFileVerified(saved)
  const pdfRef = useRef<PdfViewHandle>(null)
  const [position, setPosition] = useState<PagePosition | null>(null)
  const [hasRenderFailed, setHasRenderFailed] = useState(false)
  const [hasLinkFailed, setHasLinkFailed] = useState(false)
  // iOS raises an exception for a page past the end, so a page not known to exist waits for the page count.
  const [initialPage] = useState(Math.min(requestedPage, getLastKnownPage(edition)))
  const isJumpPendingRef = useRef(requestedPage > initialPage)
  const isUnreadable = isVerified === false || hasRenderFailed

  function handlePageChange(pageNumber: number, pageCount: number): void {
    setPosition({ pageNumber, pageCount })
    if (!isJumpPendingRef.current) return
    isJumpPendingRef.current = false
    pdfRef.current?.goToPage(Math.min(requestedPage, pageCount))
  }

  function openLink(url: string): void {
    setHasLinkFailed(!isAllowedLink(url))
    if (isAllowedLink(url)) externalLinks.openUrl(url).catch(() => setHasLinkFailed(true))
  }

  return (
    <>
      <StackHeader
        title={getDocumentName(edition)}
        subtitle={isCompact ? describeEdition(edition) : `${describeEdition(edition)} edition`}
        accessory={
          <IconButton
            icon={ExternalLink}
            label="Open the agency’s website"
            onPress={() => openLink(edition.sourceUrl)}
          />
        }
      />
      <ScrollView style={styles.notices}>
        {!isUnreadable && <EditionNotice summary={summary} style={styles.notice} />}
        {!isUnreadable && <StaleNotice style={styles.notice} />}
        {hasLinkFailed && (
          <Notice
            tone="error"
            icon={TriangleAlert}
            message="That link can’t be opened on this phone."
            action={<Button variant="link" label="Dismiss" onPress={() => setHasLinkFailed(false)} />}
            style={styles.notice}
          />
        )}
      </ScrollView>
      <View style={styles.page}>
        {isVerified === null && <LoadingView message="Opening…" />}
        {isUnreadable && <UnreadableDocumentView summary={summary} />}
        {isVerified && !hasRenderFailed && (
          <PdfView
            ref={pdfRef}
            fileName={fileName}
            initialPage={initialPage}
            backgroundColor={colors.border}
            onPageChange={handlePageChange}
            onLinkPress={openLink}
            onError={() => setHasRenderFailed(true)}
          />
        )}
      </View>
      <ViewerFooter>
        {!isUnreadable && (
          <PageControls position={position} onSelectPage={pageNumber => pdfRef.current?.goToPage(pageNumber)} />
        )}
      </ViewerFooter>
    </>
  )
}

const styles = StyleSheet.create({
  // With large text on a small phone, the notices would otherwise leave the page no room.
  notices: { flexGrow: 0, maxHeight: '30%' },
  notice: { borderRadius: 0 },
  page: { flex: 1 }
})
