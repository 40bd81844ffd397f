import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { SPACING, TEXT_VARIANTS } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { formatPoundsAndOunces, formatWeightParts } from '@/domain/weight/formatWeight'
import { useColors } from '@/hooks/useTheme'

type WeightReadoutProps = {
  /** Null when the girth exceeds the length. */
  weightLb: number | null
}

export function WeightReadout({ weightLb }: WeightReadoutProps): ReactElement {
  return (
    <View accessible role="status" aria-live="polite" testID="weight-readout" style={styles.readout}>
      {weightLb === null ? <InvalidMeasurements /> : <Weight weightLb={weightLb} />}
    </View>
  )
}

function Weight({ weightLb }: { weightLb: number }): ReactElement {
  const { units } = useSettings()
  const { amount, unit } = formatWeightParts(weightLb, units)

  return (
    <>
      <Text variant="readout" color="onHeader" maxScale={1} isTabular>
        {amount}
        <Text variant="section" color="onHeader" maxScale={1} style={styles.unit}>
          {` ${unit}`}
        </Text>
      </Text>
      <View style={styles.details}>
        {units === 'imperial' && (
          <Text variant="heading" color="onHeader" maxScale={1.15} isTabular>
            {formatPoundsAndOunces(weightLb)}
          </Text>
        )}
        <Text variant="secondary" color="onHeaderSecondary" maxScale={1.3}>
          approximate
        </Text>
      </View>
    </>
  )
}

function InvalidMeasurements(): ReactElement {
  const colors = useColors()

  return (
    <View style={styles.warning}>
      <TriangleAlert color={colors.tape} size={28} />
      <View style={styles.warningText}>
        <Text variant="section" color="tape" maxScale={1.15}>
          Check measurements
        </Text>
        <Text variant="secondary" color="onHeaderSecondary" maxScale={1.15}>
          Girth can’t be more than length.
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Both states have this height, so the wheels do not move under a finger.
  readout: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    minHeight: 72,
    paddingBottom: 6,
    paddingHorizontal: SPACING.lg
  },
  // On a phone, a nested text with a smaller line height clips the figure.
  unit: { lineHeight: TEXT_VARIANTS.readout.lineHeight },
  details: { alignItems: 'flex-end', flex: 1, paddingBottom: 6 },
  warning: { alignItems: 'center', alignSelf: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, paddingTop: 6 },
  warningText: { flex: 1 }
})
