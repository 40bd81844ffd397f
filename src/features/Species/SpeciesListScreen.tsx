import { FlashList, type FlashListRef } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { ChipGroup } from '@/components/ChipGroup'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSpeciesSearch } from '@/contexts/speciesSearch'
import { SPECIES_CATEGORIES, type SpeciesCategory } from '@/domain/species/species'
import type { SpeciesSearchResult } from '@/domain/species/speciesSearch'

import { CATEGORY_LABELS } from './categoryLabels'
import { SpeciesRow } from './components/SpeciesRow'

const CATEGORY_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...SPECIES_CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] }))
]

/** A string is the initial that heads the rows after it. */
type ListItem = SpeciesSearchResult | string

function insertInitials(results: SpeciesSearchResult[]): ListItem[] {
  return results.flatMap((result, index) => {
    const initial = result.species.commonName.charAt(0)

    return results[index - 1]?.species.commonName.startsWith(initial) ? [result] : [initial, result]
  })
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <SpeciesRow result={item} />

  return (
    <Text variant="label" color="textSecondary" style={styles.initial}>
      {item}
    </Text>
  )
}

export function SpeciesListScreen(): ReactElement {
  const [query, setQuery] = useState('')
  const [category, setCategory] = useState<SpeciesCategory | 'all'>('all')
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const matches = useSpeciesSearch(query)
  const results = matches.filter(({ species }) => category === 'all' || species.category === category)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, category])

  return (
    <Screen>
      <TabHeader title="Fish ID" />
      <View style={styles.search}>
        <SearchField label="Search fish" placeholder="Redfish, ling, Lutjanus…" value={query} onChangeText={setQuery} />
      </View>
      <ChipGroup label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      {results.length > 0 && (
        <FlashList
          ref={listRef}
          data={query.trim() === '' ? insertInitials(results) : results}
          renderItem={renderItem}
          keyExtractor={item => (typeof item === 'string' ? item : item.species.id)}
          getItemType={item => typeof item}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {results.length === 0 && matches.length > 0 && (
        <MessageView
          icon={SearchX}
          title="Not in this category"
          message={`${matches.length} fish in other categories ${matches.length === 1 ? 'matches' : 'match'} that name.`}
        >
          <Button label="Search all fish" onPress={() => setCategory('all')} />
        </MessageView>
      )}
      {matches.length === 0 && (
        <MessageView
          icon={SearchX}
          title="No fish by that name"
          message="Try a nickname or part of a name, such as “speck” or “snap”."
        >
          <Button label="Browse the list" onPress={() => setQuery('')} />
        </MessageView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  initial: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }
})
