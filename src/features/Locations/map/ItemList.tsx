import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { RecyclingList } from '@/components/RecyclingList'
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

export function ItemList({
  items,
  position,
  scrollResetKey,
  selectedId,
  bottomInset,
  onSelect
}: ItemListProps): ReactElement {
  function selectItem(itemId: string): void {
    Keyboard.dismiss()
    onSelect(itemId)
  }

  return (
    <RecyclingList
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
  )
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ separator: { backgroundColor: colors.border, height: 1 } })
)
