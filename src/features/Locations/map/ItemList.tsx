import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native'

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
  const listRef = useRef<FlashListRef<MapItem>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  function selectItem(itemId: string): void {
    Keyboard.dismiss()
    onSelect(itemId)
  }

  return (
    <FlashList
      ref={listRef}
      testID="place-list"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      data={items}
      keyExtractor={item => item.id}
      // By default the list follows its first visible row, and would scroll away from the top when a fix reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      CellRendererComponent={Cell}
      ListHeaderComponent={Separator}
      ListFooterComponent={Separator}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => (
        <ItemRow item={item} position={position} isSelected={item.id === selectedId} onPress={selectItem} />
      )}
    />
  )
}

/** Routes a late layout event to the current handler. FlashList 2.0 throws on an index beyond a shortened `data`. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const handlerRef = useRef<ViewProps['onLayout']>(undefined)

  useLayoutEffect(() => {
    handlerRef.current = onLayout
    return () => {
      handlerRef.current = undefined
    }
  }, [onLayout])

  return <View {...props} onLayout={event => handlerRef.current?.(event)} />
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ separator: { backgroundColor: colors.border, height: 1 } })
)
