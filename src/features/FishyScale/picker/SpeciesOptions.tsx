import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { WindowedList } from '@/components/WindowedList'
import { useSpeciesSearch } from '@/contexts/speciesSearch'
import { GENERIC_SPECIES, type WeighedSpecies } from '@/domain/weight/weighedSpecies'

import { SpeciesOptionRow, type SpeciesOption } from './SpeciesOptionRow'

const GENERIC_OPTION: SpeciesOption = { species: GENERIC_SPECIES, caption: 'Any fish of average build' }

type SpeciesOptionsProps = { query: string; selectedId: string; onSelect: (species: WeighedSpecies) => void }

function useSpeciesOptions(query: string): SpeciesOption[] {
  const options = useSpeciesSearch(query).map(({ species, matchedName }) => ({
    species,
    caption: matchedName === null ? species.scientificName : `Also called “${matchedName}”`,
    isCaptionScientific: matchedName === null
  }))
  const matchesGeneric = GENERIC_SPECIES.commonName.toLowerCase().startsWith(query.trim().toLowerCase())

  return matchesGeneric ? [GENERIC_OPTION, ...options] : options
}

export function SpeciesOptions({ query, selectedId, onSelect }: SpeciesOptionsProps): ReactElement {
  const insets = useSafeAreaInsets()
  const options = useSpeciesOptions(query)

  if (options.length === 0) {
    return (
      <MessageView
        icon={SearchX}
        title="No fish by that name"
        message="Try another name, or weigh it as a generic fish."
      >
        <Button label="Use Generic" onPress={() => onSelect(GENERIC_SPECIES)} />
      </MessageView>
    )
  }

  return (
    <WindowedList
      scrollResetKey={query}
      data={options}
      keyExtractor={option => option.species.id}
      renderItem={({ item }) => (
        <SpeciesOptionRow option={item} isSelected={item.species.id === selectedId} onSelect={onSelect} />
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}
