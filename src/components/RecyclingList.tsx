import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

type RecyclingListProps<Item> = FlashListProps<Item> & {
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string
}

/** Never derive `data` from a deferred value: FlashList changes its layouts during render, before React commits. */
export function RecyclingList<Item>({ scrollResetKey, ...props }: RecyclingListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Cell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible row, and would scroll away from the top when rows are reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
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
