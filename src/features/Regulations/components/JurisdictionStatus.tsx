import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { StatusBadge } from '@/components/StatusBadge'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'
import { isInProgress, type DownloadStatus, type JurisdictionSummary } from '@/domain/documents/summarizeLibrary'

import { FAILURE_LABELS, formatBytes, formatDate, getFailureAdvice } from '../documentText'
import { DownloadProgress } from './DownloadProgress'

const ACTION_LABELS: Partial<Record<DownloadStatus, string>> = {
  failed: 'Retry',
  damaged: 'Re-download',
  updateAvailable: 'Update'
}

function describeEmptyJurisdiction({ isSelected, sizeBytes }: JurisdictionSummary): string {
  if (isSelected) return 'Nothing published yet'
  return sizeBytes > 0 ? `Not downloaded · ${formatBytes(sizeBytes)}` : 'Not downloaded'
}

function StatusIndicator({ summary }: { summary: JurisdictionSummary }): ReactElement {
  const { id, status, failure, documents } = summary
  const editionDate = documents.find(({ saved }) => saved)?.edition.editionDate

  if (isInProgress(summary)) {
    return (
      <DownloadProgress
        name={JURISDICTION_NAMES[id]}
        isQueued={status === 'queued'}
        isIncluded={edition => edition.jurisdictionId === id}
      />
    )
  }
  if (failure) return <StatusBadge tone="error" icon={TriangleAlert} label={FAILURE_LABELS[failure.reason]} />
  if (status === 'waiting') return <StatusBadge tone="warning" icon={WifiOff} label="Waiting for a connection" />
  if (status === 'damaged') return <StatusBadge tone="error" icon={TriangleAlert} label="Missing or damaged" />
  if (status === 'updateAvailable')
    return <StatusBadge tone="warning" icon={CircleArrowDown} label="Update available" />
  if (editionDate) {
    return <StatusBadge tone="success" icon={CircleCheck} label={`Ready · ${formatDate(editionDate)} edition`} />
  }
  return (
    <Text variant="secondary" color="textSecondary" style={styles.plainStatus}>
      {describeEmptyJurisdiction(summary)}
    </Text>
  )
}

type JurisdictionStatusProps = { summary: JurisdictionSummary; onRefresh: () => void }

export function JurisdictionStatus({ summary, onRefresh }: JurisdictionStatusProps): ReactElement {
  const actionLabel = ACTION_LABELS[summary.status]
  const advice = summary.status === 'failed' ? getFailureAdvice(summary) : null
  const isUpdateInterrupted = summary.documents.some(
    ({ hasUpdate, isDamaged, status }) => hasUpdate && !isDamaged && (status === 'failed' || status === 'waiting')
  )

  return (
    <>
      <View style={styles.row}>
        {/* Beside a button, a near miss must not reach the checkbox underneath. */}
        <View style={[styles.indicator, !actionLabel && styles.indicatorAlone]}>
          <StatusIndicator summary={summary} />
        </View>
        {actionLabel && (
          <Button
            variant="link"
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${JURISDICTION_NAMES[summary.id]}`}
            onPress={onRefresh}
            style={styles.action}
          />
        )}
      </View>
      {advice && (
        <Text variant="secondary" color="error" style={styles.plainStatus}>
          {advice}
        </Text>
      )}
      {isUpdateInterrupted && (
        <Text variant="secondary" color="textSecondary" style={styles.plainStatus}>
          Your older edition still opens.
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    pointerEvents: 'box-none',
    rowGap: SPACING.sm,
    // The button's touch target overlaps the text below this row.
    zIndex: 1
  },
  indicator: { flexShrink: 1 },
  indicatorAlone: { flexGrow: 1, pointerEvents: 'none' },
  plainStatus: { paddingVertical: 3 },
  // Keeps the full touch target without making the row taller than its badge.
  action: { marginVertical: -SPACING.md }
})
