import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { SPACING } from '@/constants/theme'

import { LENGTH_TYPE_LABELS } from '../lengthTypeLabels'
import type { WeighingStore } from '../weighingStore'
import { Dial } from './Dial'
import type { VisibleRowCount } from './drumGeometry'

type MeasurementDialsProps = { weighingStore: WeighingStore; visibleRowCount: VisibleRowCount }

export function MeasurementDials({ weighingStore, visibleRowCount }: MeasurementDialsProps): ReactElement {
  const lengthLabel = useStore(weighingStore, weighing => LENGTH_TYPE_LABELS[weighing.species.lengthType].name)

  return (
    <View style={styles.dials}>
      <Dial weighingStore={weighingStore} dimension="length" label={lengthLabel} visibleRowCount={visibleRowCount} />
      <Dial weighingStore={weighingStore} dimension="girth" label="Girth" visibleRowCount={visibleRowCount} />
    </View>
  )
}

const styles = StyleSheet.create({ dials: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.md } })
