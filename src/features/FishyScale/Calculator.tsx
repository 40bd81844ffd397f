import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { SPACING } from '@/constants/theme'
import { getWeightLb } from '@/domain/estimates/catchEstimate'
import { DEFAULT_MEASUREMENTS } from '@/domain/weight/measurements'
import type { WeighedSpecies } from '@/domain/weight/weighedSpecies'
import { useIsLargeText } from '@/hooks/useTextScale'

import { CalculatorLinks } from './CalculatorLinks'
import { WeighingCard } from './card/WeighingCard'
import { MeasurementDials } from './dial/MeasurementDials'
import { SaveEstimateButton } from './SaveEstimateButton'
import { useIsCompactLayout } from './layoutHooks'
import { useWeighingStore } from './weighingStore'

/** The readout and Save are always in view; what lies between them scrolls when it does not fit. */
export function Calculator({ initialSpecies }: { initialSpecies: WeighedSpecies }): ReactElement {
  const isCompact = useIsCompactLayout()
  const isLargeText = useIsLargeText()
  const weighingStore = useWeighingStore({ species: initialSpecies, ...DEFAULT_MEASUREMENTS })
  const lengthType = useStore(weighingStore, weighing => weighing.species.lengthType)
  const links = <CalculatorLinks lengthType={lengthType} />

  return (
    <View style={styles.calculator}>
      <WeighingCard
        weighingStore={weighingStore}
        selectWeightLb={getWeightLb}
        hasDiagram={!isCompact}
        style={[styles.inset, !isCompact && styles.expanded]}
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={!isCompact && styles.fitted}
        contentContainerStyle={[styles.dials, isCompact && styles.compactDials]}
      >
        <MeasurementDials weighingStore={weighingStore} visibleRowCount={isCompact ? 3 : 5} />
        {isLargeText && links}
      </ScrollView>
      <View style={[styles.inset, isLargeText && styles.bottomGap]}>
        <SaveEstimateButton weighingStore={weighingStore} />
        {!isLargeText && links}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  calculator: { flex: 1 },
  inset: { marginHorizontal: SPACING.lg },
  expanded: { flexGrow: 1 },
  fitted: { flexGrow: 0 },
  dials: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactDials: { paddingVertical: SPACING.xs },
  bottomGap: { marginBottom: SPACING.sm }
})
