import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'
import type { Weighing } from '@/domain/estimates/catchEstimate'

import { useIsNarrowLayout } from '../layoutHooks'
import { LENGTH_TYPE_LABELS } from '../lengthTypeLabels'
import { Dial } from './Dial'
import type { VisibleRowCount } from './drumGeometry'

type MeasurementDialsProps = {
  weighing: Weighing
  visibleRowCount: VisibleRowCount
  onChange: (changes: Partial<Weighing>) => void
}

export function MeasurementDials({ weighing, visibleRowCount, onChange }: MeasurementDialsProps): ReactElement {
  // Without the button, a tap on the value still opens typed entry.
  const hasEntryButton = !useIsNarrowLayout()

  return (
    <View style={styles.dials}>
      <Dial
        dimension="length"
        label={LENGTH_TYPE_LABELS[weighing.species.lengthType].name}
        inches={weighing.lengthIn}
        visibleRowCount={visibleRowCount}
        hasEntryButton={hasEntryButton}
        onChange={lengthIn => onChange({ lengthIn })}
      />
      <Dial
        dimension="girth"
        label="Girth"
        inches={weighing.girthIn}
        visibleRowCount={visibleRowCount}
        hasEntryButton={hasEntryButton}
        onChange={girthIn => onChange({ girthIn })}
      />
    </View>
  )
}

const styles = StyleSheet.create({ dials: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.md } })
