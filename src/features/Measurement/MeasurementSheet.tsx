import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ChipGroup } from '@/components/ChipGroup'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { matchesLengthType, selectGuides } from '@/domain/measurement/measureGuide'
import { REFERENCE_NOTICE } from '@/features/Regulations/documentText'

import { GuideSection } from './components/GuideSection'
import { getMeasureGuides } from './guideContent'

const ALL_GUIDES = { value: 'all', label: 'All' }

export function MeasurementSheet(): ReactElement {
  const query = useLocalSearchParams()
  const [guideId, setGuideId] = useState(ALL_GUIDES.value)
  const guides = selectGuides(getMeasureGuides(), query)
  const options = [ALL_GUIDES, ...guides.map(guide => ({ value: guide.id, label: guide.shortTitle }))]

  return (
    <Sheet title="Measurement">
      <ChipGroup label="Kind of measurement" options={options} value={guideId} onChange={setGuideId} />
      {/* The key returns the list to its top when the filter changes. */}
      <ScrollView key={guideId} tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="secondary" color="textSecondary">
          {REFERENCE_NOTICE}
        </Text>
        {guides
          .filter(guide => guideId === ALL_GUIDES.value || guide.id === guideId)
          .map(guide => (
            <GuideSection key={guide.id} guide={guide} isUsedByScale={matchesLengthType(guide, query)} />
          ))}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs }
})
