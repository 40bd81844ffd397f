import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { WindowedList } from '@/components/WindowedList'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSpeciesSearch } from '@/contexts/speciesSearch'
import type { SpeciesCategory } from '@/domain/species/species'
import type { SpeciesSearchResult } from '@/domain/species/speciesSearch'

import { SpeciesRow } from './SpeciesRow'

/** A string is the initial that heads the rows after it. */
type ListItem = SpeciesSearchResult | string

function insertInitials(results: SpeciesSearchResult[]): ListItem[] {
  return results.flatMap((result, index) => {
    const initial = result.species.commonName.charAt(0)

    return results[index - 1]?.species.commonName.startsWith(initial) ? [result] : [initial, result]
  })
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <SpeciesRow species={item.species} matchedName={item.matchedName} />

  return (
    <Text variant="label" color="textSecondary" style={styles.initial}>
      {item}
    </Text>
  )
}

type SpeciesResultsProps = {
  query: string
  category: SpeciesCategory | 'all'
  onClearQuery: () => void
  onClearCategory: () => void
}

export function SpeciesResults({ query, category, onClearQuery, onClearCategory }: SpeciesResultsProps): ReactElement {
  const matches = useSpeciesSearch(query)
  const results = matches.filter(({ species }) => category === 'all' || species.category === category)

  if (matches.length === 0) {
    return (
      <MessageView
        icon={SearchX}
        title="No fish by that name"
        message="Try a nickname or part of a name, such as “speck” or “snap”."
      >
        <Button label="Browse the list" onPress={onClearQuery} />
      </MessageView>
    )
  }

  if (results.length === 0) {
    return (
      <MessageView
        icon={SearchX}
        title="Not in this category"
        message={`${matches.length} fish in other categories ${matches.length === 1 ? 'matches' : 'match'} that name.`}
      >
        <Button label="Search all fish" onPress={onClearCategory} />
      </MessageView>
    )
  }

  return (
    <WindowedList
      scrollResetKey={`${category} ${query}`}
      data={query.trim() === '' ? insertInitials(results) : results}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.species.id)}
    />
  )
}

const styles = StyleSheet.create({
  initial: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }
})
