import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ChipGroup } from '@/components/ChipGroup'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { Section } from '@/components/Section'
import { SPACING } from '@/constants/theme'
import { groupKnotsByJob, LINE_TYPES, suitsLine, type Knot, type LineFilter } from '@/domain/knots/knot'

import { KnotRow } from './components/KnotRow'
import { getKnots, JOB_LABELS, LINE_TYPE_LABELS } from './knotContent'

const LINE_OPTIONS = [
  { value: 'all' as const, label: 'Any line' },
  ...LINE_TYPES.map(value => ({ value, label: LINE_TYPE_LABELS[value] }))
]

export function KnotListScreen(): ReactElement {
  const [lineFilter, setLineFilter] = useState<LineFilter>('all')
  const scrollRef = useRef<ScrollView>(null)

  function selectLineFilter(value: LineFilter): void {
    setLineFilter(value)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  // Filtered rows stay mounted, so that a change of filter mounts nothing.
  function isHidden(knot: Knot): boolean {
    return !suitsLine(knot, lineFilter)
  }

  return (
    <Screen>
      <TabHeader title="Knots" />
      <ChipGroup label="Your line" options={LINE_OPTIONS} value={lineFilter} onChange={selectLineFilter} />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {groupKnotsByJob(getKnots()).map(({ job, knots }) => (
          <View key={job} style={knots.every(isHidden) && styles.hidden}>
            <Section title={JOB_LABELS[job]}>
              {knots.map(knot => (
                <View key={knot.id} style={isHidden(knot) && styles.hidden}>
                  <KnotRow knot={knot} />
                </View>
              ))}
            </Section>
          </View>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  hidden: { display: 'none' }
})
