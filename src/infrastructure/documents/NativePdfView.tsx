import { useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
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
  // A new color would reload the document and lose the reader's page, as when dark mode ends at sunrise.
  const [initialBackgroundColor] = useState(backgroundColor)
  useImperativeHandle(ref, () => ({ goToPage: pageNumber => pdfRef.current?.setPage(pageNumber) }))

  return (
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
      onLoadComplete={pageCount => onPageChange(Math.min(initialPage, pageCount), pageCount)}
      onPageChanged={onPageChange}
      onPressLink={onLinkPress}
      onError={onError}
    />
  )
}
