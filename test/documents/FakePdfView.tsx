import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react'
import { View } from 'react-native'

import type { PdfViewProps } from '@/contexts/documentServices'

const PAGE_COUNT = 12

/** A twelve-page document. Its props are on the `pdf-view` element, for tests to read and fire. */
export function FakePdfView({ ref, ...props }: PdfViewProps): ReactElement {
  const reportInitialPage = useEffectEvent(() => props.onPageChange(props.initialPage, PAGE_COUNT))

  useImperativeHandle(ref, () => ({ goToPage: pageNumber => props.onPageChange(pageNumber, PAGE_COUNT) }))
  useEffect(() => {
    const timer = setTimeout(() => reportInitialPage())
    return () => clearTimeout(timer)
  }, [])

  return <View testID="pdf-view" {...props} />
}
