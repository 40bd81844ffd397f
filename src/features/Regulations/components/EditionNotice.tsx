import Archive from 'lucide-react-native/icons/archive'
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { SPACING } from '@/constants/theme'
import { useDocumentLibrary } from '@/contexts/documents'
import { isInProgress, type DocumentSummary, type DownloadStatus } from '@/domain/documents/summarizeLibrary'

import { getDocumentName, getFailureAdvice } from '../documentText'
import { useLibraryCommand } from '../hooks/useLibraryCommand'
import { DownloadProgress } from './DownloadProgress'

const UPDATE_MESSAGES: Partial<Record<DownloadStatus, string>> = {
  updateAvailable: 'A newer edition is out.',
  waiting: 'The new edition is waiting for a connection.',
  failed: 'The new edition didn’t download.'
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
    <>
      <Notice
        tone="warning"
        icon={CircleArrowDown}
        message={[UPDATE_MESSAGES[status] ?? 'The new edition opens when it’s ready.', getFailureAdvice(summary)]
          .join(' ')
          .trim()}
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
      {/* Outside the notice, whose live region would announce every percentage. */}
      {isInProgress(summary) && (
        <View style={styles.progress}>
          <DownloadProgress
            name={getDocumentName(edition)}
            isQueued={status === 'queued'}
            isIncluded={({ id }) => id === edition.id}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs } })
