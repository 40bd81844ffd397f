import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { Modal, StyleSheet, View } from 'react-native'

import { Deferred } from '@/components/Deferred'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { SPACING } from '@/constants/theme'
import type { WeighedSpecies } from '@/domain/weight/weighedSpecies'

import { SpeciesOptions } from './SpeciesOptions'

const TITLE = 'Choose a fish'

type SpeciesPickerProps = { selectedId: string; onSelect: (species: WeighedSpecies) => void; onClose: () => void }

/** A native modal, so that Android's back button closes it and not the screen beneath. It is open while mounted. */
export function SpeciesPicker({ selectedId, onSelect, onClose }: SpeciesPickerProps): ReactElement {
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)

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
        <Deferred>
          <SpeciesOptions query={deferredQuery} selectedId={selectedId} onSelect={onSelect} />
        </Deferred>
      </Screen>
    </Modal>
  )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } })
