import ClockAlert from 'lucide-react-native/icons/clock-alert'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Notice } from '@/components/Notice'
import { useLibrarySnapshot } from '@/contexts/documents'

import { formatDate } from '../documentText'

/** Renders only when saved documents have gone unchecked for too long. */
export function StaleNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { isStale, records } = useLibrarySnapshot()
  if (!isStale || !records.lastCheck || records.savedDocuments.length === 0) return null

  const message = `No update check since ${formatDate(records.lastCheck.checkedAt)}. Rules may have changed.`
  return <Notice tone="warning" icon={ClockAlert} message={message} style={style} />
}
