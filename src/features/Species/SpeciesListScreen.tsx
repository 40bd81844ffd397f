import { useDeferredValue, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChipGroup } from '@/components/ChipGroup'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { SPACING } from '@/constants/theme'
import { SPECIES_CATEGORIES, type SpeciesCategory } from '@/domain/species/species'

import { CATEGORY_LABELS } from './categoryLabels'
import { SpeciesResults } from './components/SpeciesResults'

const CATEGORY_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...SPECIES_CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] }))
]

export function SpeciesListScreen(): ReactElement {
  const [query, setQuery] = useState('')
  const [category, setCategory] = useState<SpeciesCategory | 'all'>('all')
  const deferredQuery = useDeferredValue(query)
  const deferredCategory = useDeferredValue(category)

  return (
    <Screen>
      <TabHeader title="Fish ID" />
      <View style={styles.search}>
        <SearchField label="Search fish" placeholder="Redfish, ling, Lutjanus…" value={query} onChangeText={setQuery} />
      </View>
      <ChipGroup label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      <SpeciesResults
        query={deferredQuery}
        category={deferredCategory}
        onClearQuery={() => setQuery('')}
        onClearCategory={() => setCategory('all')}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs } })
