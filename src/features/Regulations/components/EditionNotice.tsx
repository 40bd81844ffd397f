import Archive from 'lucide-react-native/icons/archive'
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useDocumentLibrary } from '@/contexts/documents'
import type { DocumentSummary, DownloadStatus } from '@/domain/documents/summarizeLibrary'

import { getFailureAdvice } from '../documentText'
import { useLibraryCommand } from '../hooks/useLibraryCommand'

const UPDATE_MESSAGES: Partial<Record<DownloadStatus, string>> = {
  updateAvailable: 'An update is waiting.',
  waiting: 'An update is waiting for a connection.',
  failed: 'The update didn’t download.'
}

type EditionNoticeProps = { summary: DocumentSummary; style: StyleProp<ViewStyle> }

/** Renders only when the open edition is not the published one. */
export function EditionNotice({ summary, style }: EditionNoticeProps): ReactElement | null {
  const library = useDocumentLibrary()
  const { hasFailed, runCommand } = useLibraryCommand()
  const { edition, published, hasUpdate } = summary
  const status = hasFailed ? 'failed' : summary.status

  if (!published) {
    return <Notice tone="warning" icon={Archive} message="No longer published. It may be out of date." style={style} />
  }
  if (!hasUpdate) return null

  return (
    <Notice
      tone="warning"
      icon={CircleArrowDown}
      message={[UPDATE_MESSAGES[status] ?? 'Downloading the update…', getFailureAdvice(summary)].join(' ').trim()}
      action={
        (status === 'updateAvailable' || status === 'failed') && (
          <Button
            variant="link"
            label={status === 'failed' ? 'Retry' : 'Update'}
            onPress={() => runCommand(() => library.refreshJurisdiction(edition.jurisdictionId))}
          />
        )
      }
      style={style}
    />
  )
}
