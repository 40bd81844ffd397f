import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import type { Weighing } from '@/domain/estimates/catchEstimate'
import { formatPoundsAndOunces, formatWeightParts } from '@/domain/weight/formatWeight'
import { useColors } from '@/hooks/useTheme'

import { useIsNarrowLayout } from '../layoutHooks'
import type { WeighingStore } from '../weighingStore'

export type WeightReadoutProps = {
  weighingStore: WeighingStore
  /** Returns null when the girth exceeds the length. */
  selectWeightLb: (weighing: Weighing) => number | null
}

export function WeightReadout({ weighingStore, selectWeightLb }: WeightReadoutProps): ReactElement {
  const weightLb = useStore(weighingStore, selectWeightLb)

  return (
    <View accessible role="status" aria-live="polite" testID="weight-readout" style={styles.readout}>
      {weightLb === null ? <InvalidMeasurements /> : <Weight weightLb={weightLb} />}
    </View>
  )
}

function Weight({ weightLb }: { weightLb: number }): ReactElement {
  const { units } = useSettings()
  const isNarrow = useIsNarrowLayout()
  const { amount, unit } = formatWeightParts(weightLb, units)

  return (
    <>
      <View style={styles.figure}>
        <Text variant="readout" color="onHeader" maxScale={1} isTabular style={isNarrow && styles.narrowAmount}>
          {amount}
        </Text>
        <Text variant="section" color="onHeader" maxScale={1}>
          {` ${unit}`}
        </Text>
      </View>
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
  figure: { alignItems: 'baseline', flexDirection: 'row' },
  narrowAmount: { fontSize: 48 },
  details: { alignItems: 'flex-end', flex: 1, paddingBottom: 6 },
  warning: { alignItems: 'center', alignSelf: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, paddingTop: 6 },
  warningText: { flex: 1 }
})
