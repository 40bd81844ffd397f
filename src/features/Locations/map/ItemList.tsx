import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Coordinates } from '@/domain/places/geodesy'
import { createStylesHook } from '@/hooks/useTheme'

import { ItemRow } from './ItemRow'
import type { MapItem } from './mapItem'

type ItemListProps = {
  items: MapItem[]
  position: Coordinates | null
  selectedId: string | undefined
  bottomInset: number
  onSelect: (itemId: string) => void
}

export function ItemList({ items, position, selectedId, bottomInset, onSelect }: ItemListProps): ReactElement {
  return (
    <FlashList
      testID="place-list"
      data={items}
      keyExtractor={item => item.id}
      // By default the list follows its first visible row, and would scroll away from the top when a fix reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={Separator}
      ListFooterComponent={Separator}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => (
        <ItemRow item={item} position={position} isSelected={item.id === selectedId} onPress={onSelect} />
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
