import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ChipGroup } from '@/components/ChipGroup'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { groupKnotsByJob, LINE_TYPES, type LineType } from '@/domain/knots/knot'

import { KnotRow } from './components/KnotRow'
import { getKnots, JOB_LABELS, LINE_TYPE_LABELS } from './knotContent'

const LINE_OPTIONS = [
  { value: 'all' as const, label: 'Any line' },
  ...LINE_TYPES.map(value => ({ value, label: LINE_TYPE_LABELS[value] }))
]

export function KnotListScreen(): ReactElement {
  const [lineType, setLineType] = useState<LineType | 'all'>('all')

  return (
    <Screen>
      <TabHeader title="Knots" />
      <ChipGroup label="Your line" options={LINE_OPTIONS} value={lineType} onChange={setLineType} />
      {/* The key returns the list to its top when the filter changes. */}
      <ScrollView key={lineType} contentContainerStyle={styles.content}>
        {groupKnotsByJob(getKnots(), lineType).map(({ job, knots }) => (
          <View key={job} style={styles.group}>
            <Text role="heading" variant="section">
              {JOB_LABELS[job]}
            </Text>
            {knots.map(knot => (
              <KnotRow key={knot.id} knot={knot} />
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  group: { gap: SPACING.sm }
})
