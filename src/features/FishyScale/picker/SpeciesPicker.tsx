import { StatusBar } from 'expo-status-bar'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { MessageView } from '@/components/MessageView'
import { RecyclingList } from '@/components/RecyclingList'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { SPACING } from '@/constants/theme'
import { useSpeciesSearch } from '@/contexts/speciesSearch'
import { GENERIC_SPECIES, type WeighedSpecies } from '@/domain/weight/weighedSpecies'

import { SpeciesOptionRow, type SpeciesOption } from './SpeciesOptionRow'

const TITLE = 'Choose a fish'

const GENERIC_OPTION: SpeciesOption = { species: GENERIC_SPECIES, caption: 'Any fish of average build' }

type SpeciesPickerProps = { selectedId: string; onSelect: (species: WeighedSpecies) => void; onClose: () => void }

function useSpeciesOptions(query: string): SpeciesOption[] {
  const options = useSpeciesSearch(query).map(({ species, matchedName }) => ({
    species,
    caption: matchedName === null ? species.scientificName : `Also called “${matchedName}”`,
    isCaptionScientific: matchedName === null
  }))
  const matchesGeneric = GENERIC_SPECIES.commonName.toLowerCase().startsWith(query.trim().toLowerCase())

  return matchesGeneric ? [GENERIC_OPTION, ...options] : options
}

/** A native modal, so that Android's back button closes it and not the screen beneath. It is open while mounted. */
export function SpeciesPicker({ selectedId, onSelect, onClose }: SpeciesPickerProps): ReactElement {
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState('')
  const options = useSpeciesOptions(query)

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <StatusBar style="auto" />
      <Screen>
        <TabHeader title={TITLE} accessory={<IconButton icon={X} label="Close" variant="filled" onPress={onClose} />} />
        <View style={styles.search}>
          <SearchField label="Search species" placeholder="Name or nickname" value={query} onChangeText={setQuery} />
        </View>
        {options.length === 0 ? (
          <MessageView
            icon={SearchX}
            title="No fish by that name"
            message="Try another name, or weigh it as a generic fish."
          >
            <Button label="Use Generic" onPress={() => onSelect(GENERIC_SPECIES)} />
          </MessageView>
        ) : (
          <RecyclingList
            scrollResetKey={query}
            data={options}
            keyExtractor={option => option.species.id}
            renderItem={({ item }) => (
              <SpeciesOptionRow option={item} isSelected={item.species.id === selectedId} onSelect={onSelect} />
            )}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </Screen>
    </Modal>
  )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } })
