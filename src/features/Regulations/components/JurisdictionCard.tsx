import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'
import type { JurisdictionSummary } from '@/domain/documents/summarizeLibrary'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { useIsCompactLayout } from '../hooks/useIsCompactLayout'
import { DocumentRow } from './DocumentRow'
import { JurisdictionOutline } from './JurisdictionOutline'
import { JurisdictionStatus } from './JurisdictionStatus'

type JurisdictionCardProps = { summary: JurisdictionSummary; onToggle: () => void; onRefresh: () => void }

export function JurisdictionCard({ summary, onToggle, onRefresh }: JurisdictionCardProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const isCompact = useIsCompactLayout()
  const { id, isSelected } = summary
  const savedDocuments = summary.documents.filter(({ saved }) => saved)

  return (
    <View testID={`jurisdiction-${id}`}>
      <Card>
        <View style={styles.header}>
          {/* The whole header toggles. The checkbox lies under it, because it may not contain the Retry button. */}
          <Pressable
            role="checkbox"
            aria-label={JURISDICTION_NAMES[id]}
            aria-checked={isSelected}
            onPress={onToggle}
            style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
          />
          <View style={[styles.box, isSelected && styles.checkedBox]}>
            {isSelected && <Check color={colors.onSelected} size={18} strokeWidth={3} />}
          </View>
          <View style={styles.texts}>
            <View aria-hidden style={styles.name}>
              <Text variant="heading">{JURISDICTION_NAMES[id]}</Text>
            </View>
            <JurisdictionStatus summary={summary} onRefresh={onRefresh} />
          </View>
          {!(isCompact && isSelected) && <JurisdictionOutline id={id} size={40} isActive={isSelected} />}
        </View>
        {savedDocuments.map(documentSummary => (
          <DocumentRow key={documentSummary.edition.id} summary={documentSummary} />
        ))}
      </Card>
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.md,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      paddingVertical: SPACING.md
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    box: {
      alignItems: 'center',
      borderColor: colors.borderStrong,
      borderRadius: 7,
      borderWidth: 2,
      height: 26,
      justifyContent: 'center',
      pointerEvents: 'none',
      width: 26
    },
    checkedBox: { backgroundColor: colors.selected, borderColor: colors.selected },
    texts: { flex: 1, gap: 2, pointerEvents: 'box-none' },
    name: { pointerEvents: 'none' }
  })
)
