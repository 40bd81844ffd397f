import FileX from 'lucide-react-native/icons/file-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Notice } from '@/components/Notice'
import { useDocumentLibrary } from '@/contexts/documents'
import { isInProgress, type DocumentSummary } from '@/domain/documents/summarizeLibrary'

import { FAILURE_LABELS, getDocumentName, getFailureAdvice } from '../documentText'
import { useLibraryCommand } from '../hooks/useLibraryCommand'
import { CommandFailureNotice } from './CommandFailureNotice'
import { DownloadProgress } from './DownloadProgress'

export function UnreadableDocumentView({ summary }: { summary: DocumentSummary }): ReactElement {
  const library = useDocumentLibrary()
  const { hasFailed, runCommand } = useLibraryCommand()
  const { edition, published, status, failure } = summary
  const isDownloading = isInProgress(summary)
  const remedy = published
    ? 'Download it again to keep reading.'
    : 'It’s no longer published, so try the agency’s website.'

  return (
    <MessageView icon={FileX} title="This document won’t open" message={`The file is missing or damaged. ${remedy}`}>
      {hasFailed && <CommandFailureNotice />}
      {status === 'waiting' && <Notice tone="warning" icon={WifiOff} message="Waiting for a connection" />}
      {failure && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          message={`${FAILURE_LABELS[failure.reason]}. ${getFailureAdvice(summary) ?? 'Try again when you have a good signal.'}`}
        />
      )}
      {isDownloading && (
        <DownloadProgress
          name={getDocumentName(edition)}
          isQueued={status === 'queued'}
          isIncluded={({ id }) => id === edition.id}
        />
      )}
      {published && !isDownloading && (
        <Button label="Re-download" onPress={() => runCommand(() => library.redownloadDocument(edition.id))} />
      )}
    </MessageView>
  )
}
