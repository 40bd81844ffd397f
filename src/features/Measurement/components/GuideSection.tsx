import Gauge from 'lucide-react-native/icons/gauge'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusBadge } from '@/components/StatusBadge'
import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import type { MeasureGuide } from '@/domain/measurement/measureGuide'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { GuideDiagram } from './GuideDiagram'

type GuideSectionProps = {
  guide: MeasureGuide
  /** True for the length that FishyScale takes for the fish beneath this sheet. */
  isUsedByScale: boolean
}

export function GuideSection({ guide, isUsedByScale }: GuideSectionProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const isLargeText = useIsLargeText()

  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {guide.title}
      </Text>
      {isUsedByScale && <StatusBadge tone="info" icon={Gauge} label="Use this length in FishyScale" />}
      <GuideDiagram guide={guide} />
      <Text>{guide.body}</Text>
      <View style={styles.mistake}>
        <View style={styles.mistakeTitle}>
          <TriangleAlert color={colors.warning} size={16} />
          <Text variant="label" color="warning">
            Common mistake
          </Text>
        </View>
        <Text variant="secondary" color="warning">
          {guide.mistake}
        </Text>
      </View>
      <View style={styles.block}>
        <Text variant="label" color="textSecondary">
          Commonly used for
        </Text>
        <Text>{guide.usedFor}</Text>
      </View>
      {guide.differences.length > 0 && (
        <View style={styles.block}>
          <Text variant="label" color="textSecondary">
            Where the rules differ
          </Text>
          {guide.differences.map(({ jurisdiction, text }) => (
            <View key={jurisdiction} style={[styles.difference, !isLargeText && styles.row]}>
              <Text variant="secondaryStrong" style={!isLargeText && styles.jurisdiction}>
                {jurisdiction}
              </Text>
              <Text variant="secondary" color="textSecondary" style={!isLargeText && styles.fill}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    section: { gap: SPACING.md, paddingBottom: SPACING.xl },
    block: { gap: SPACING.xs },
    mistake: {
      backgroundColor: colors.warningSurface,
      borderRadius: RADIUS.button,
      gap: SPACING.xs,
      padding: SPACING.md
    },
    mistakeTitle: { alignItems: 'center', flexDirection: 'row', gap: 6 },
    difference: { borderTopColor: colors.border, borderTopWidth: 1, paddingBottom: SPACING.xs, paddingTop: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.sm },
    jurisdiction: { width: 96 },
    fill: { flex: 1 }
  })
)
