import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme'
import type { DocumentSummary } from '@/domain/documents/summarizeLibrary'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { describeEdition, formatBytes, formatDate, getShortName } from '../documentText'

function getWarning({ isDamaged, published, hasUpdate }: DocumentSummary): string | null {
  if (isDamaged) return 'This file won’t open'
  if (!published) return 'No longer published'
  return hasUpdate ? `Update: ${formatDate(published.editionDate)} · ${formatBytes(published.sizeBytes)}` : null
}

export function DocumentRow({ summary }: { summary: DocumentSummary }): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const styles = useStyles()
  const { edition } = summary
  const details = describeEdition(edition)
  const size = formatBytes(edition.sizeBytes)
  const warning = getWarning(summary)
  const name = `${getShortName(edition.jurisdictionId)} ${edition.title}`

  return (
    <Pressable
      role="button"
      aria-label={[`Open ${name}`, details, size, warning].filter(Boolean).join('. ')}
      onPress={() => router.navigate(`/documents/${edition.id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.icon}>
        <FileText color={colors.textSecondary} size={22} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {edition.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {size}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
        {warning && (
          <Text variant="secondaryStrong" color={summary.isDamaged ? 'error' : 'warning'}>
            {warning}
          </Text>
        )}
      </View>
      <ChevronRight color={colors.text} size={20} />
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      gap: SPACING.md,
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      paddingVertical: SPACING.sm
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    // As wide as the checkbox above, so that the names line up.
    icon: { alignItems: 'center', width: 26 },
    texts: { flex: 1 },
    title: { flexShrink: 1 },
    titleRow: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' }
  })
)
