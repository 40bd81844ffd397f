import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { useLibraryState } from '@/contexts/documents'
import type { PublishedDocument } from '@/domain/documents/manifest'
import { calculatePercentage } from '@/domain/documents/summarizeLibrary'
import { createStylesHook } from '@/hooks/useTheme'

type DownloadProgressProps = {
  name: string
  isQueued: boolean
  isIncluded: (edition: PublishedDocument) => boolean
}

/** The only component that renders on progress. */
export function DownloadProgress({ name, isQueued, isIncluded }: DownloadProgressProps): ReactElement {
  const styles = useStyles()
  const percentage = useLibraryState(state => calculatePercentage(state, isIncluded))

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={`${name} download`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text isTabular variant="secondary" color="textSecondary" style={styles.label}>
        {isQueued ? 'Waiting to start' : `Downloading ${percentage}%`}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      columnGap: SPACING.sm,
      flexDirection: 'row',
      flexGrow: 1,
      flexShrink: 1,
      flexWrap: 'wrap',
      paddingVertical: 3,
      pointerEvents: 'none',
      rowGap: SPACING.xs
    },
    track: {
      backgroundColor: colors.border,
      borderRadius: RADIUS.pill,
      flexBasis: 48,
      flexGrow: 1,
      height: 6,
      overflow: 'hidden'
    },
    fill: { backgroundColor: colors.link, borderRadius: RADIUS.pill, height: '100%' },
    // Fits "Downloading 100%", so the track keeps its length as digits are added.
    label: { flexShrink: 1, minWidth: 116 }
  })
)
