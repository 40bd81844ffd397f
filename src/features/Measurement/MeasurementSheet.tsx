import { useLocalSearchParams } from 'expo-router'
import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ChipGroup } from '@/components/ChipGroup'
import { Deferred } from '@/components/Deferred'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { matchesLengthType, selectGuides, type MeasureGuide } from '@/domain/measurement/measureGuide'
import { REFERENCE_NOTICE } from '@/features/Regulations/documentText'

import { GuideSection } from './components/GuideSection'
import { getMeasureGuides } from './guideContent'

const ALL_GUIDES = { value: 'all', label: 'All' }

export function MeasurementSheet(): ReactElement {
  return (
    <Sheet title="Measurement">
      <GuideList />
    </Sheet>
  )
}

/** Holds the filter state, so that a change of filter does not render `Sheet` again. */
function GuideList(): ReactElement {
  const query = useLocalSearchParams()
  const [guideId, setGuideId] = useState(ALL_GUIDES.value)
  const scrollRef = useRef<ScrollView>(null)
  const guides = selectGuides(getMeasureGuides(), query)
  const options = [ALL_GUIDES, ...guides.map(guide => ({ value: guide.id, label: guide.shortTitle }))]

  function selectGuide(id: string): void {
    setGuideId(id)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  // Filtered guides stay mounted, so that a change of filter mounts nothing.
  function renderGuide(guide: MeasureGuide): ReactElement {
    return (
      <View key={guide.id} style={![ALL_GUIDES.value, guide.id].includes(guideId) && styles.hidden}>
        <GuideSection guide={guide} isUsedByScale={matchesLengthType(guide, query)} />
      </View>
    )
  }

  return (
    <>
      <ChipGroup label="Kind of measurement" options={options} value={guideId} onChange={selectGuide} />
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="secondary" color="textSecondary">
          {REFERENCE_NOTICE}
        </Text>
        {guides.slice(0, 1).map(renderGuide)}
        <Deferred>{guides.slice(1).map(renderGuide)}</Deferred>
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  hidden: { display: 'none' }
})
