import { useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native'
import Pdf, { type PdfRef } from 'react-native-pdf'

import type { PdfViewProps } from '@/contexts/documentServices'

import { getDocumentFile } from './documentDirectory'

const FIT_WIDTH = 0

// An agency's letter-size page needs about 4× to be legible on a phone.
const MAX_SCALE = 5

export function NativePdfView({
  ref,
  fileName,
  initialPage,
  backgroundColor,
  onPageChange,
  onLinkPress,
  onError
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null)
  const currentPageRef = useRef<number>(null)
  // A new color would reload the document and lose the reader's page, as when dark mode ends at sunrise.
  const [initialBackgroundColor] = useState(backgroundColor)
  useImperativeHandle(ref, () => ({ goToPage: pageNumber => pdfRef.current?.setPage(pageNumber) }))

  function reportPage(pageNumber: number, pageCount: number): void {
    currentPageRef.current = pageNumber
    onPageChange(pageNumber, pageCount)
  }

  // On a resize (a notice, the keyboard), iOS reapplies its first props and returns to the last page that it was given.
  function restorePage(): void {
    if (Platform.OS === 'ios' && currentPageRef.current) pdfRef.current?.setPage(currentPageRef.current)
  }

  return (
    <View testID="pdf-frame" style={styles.frame} onLayout={restorePage}>
      <Pdf
        ref={pdfRef}
        source={{ uri: getDocumentFile(fileName).uri }}
        page={initialPage}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        enableDoubleTapZoom
        trustAllCerts={false}
        // Applied to both the wrapper and the native view, so it takes no margin or padding.
        style={{ flex: 1, backgroundColor: initialBackgroundColor }}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={pageCount => reportPage(Math.min(initialPage, pageCount), pageCount)}
        onPageChanged={reportPage}
        onPressLink={onLinkPress}
        onError={onError}
      />
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
