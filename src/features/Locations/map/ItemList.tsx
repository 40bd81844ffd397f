import { useDeferredValue, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Deferred } from '@/components/Deferred'
import { WindowedList } from '@/components/WindowedList'
import type { Coordinates } from '@/domain/places/geodesy'
import { createStylesHook } from '@/hooks/useTheme'

import { ItemRow } from './ItemRow'
import type { MapItem } from './mapItem'

type ItemListProps = {
  items: MapItem[]
  /** The origin of the distances. */
  position: Coordinates | null
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey: string
  selectedId: string | undefined
  bottomInset: number
  onSelect: (itemId: string) => void
}

/** Renders the rows in time slices after the controls, so that typing does not wait for them. */
export function ItemList(props: ItemListProps): ReactElement {
  const { items, position, scrollResetKey, selectedId, bottomInset, onSelect } = useDeferredValue(props)

  function selectItem(itemId: string): void {
    Keyboard.dismiss()
    onSelect(itemId)
  }

  return (
    <Deferred>
      <WindowedList
        scrollResetKey={scrollResetKey}
        testID="place-list"
        data={items}
        keyExtractor={item => item.id}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={Separator}
        ListFooterComponent={Separator}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <ItemRow item={item} position={position} isSelected={item.id === selectedId} onPress={selectItem} />
        )}
      />
    </Deferred>
  )
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ separator: { backgroundColor: colors.border, height: 1 } })
)
