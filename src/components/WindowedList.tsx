import { useEffect, useRef, type ReactElement } from 'react'
import { FlatList, type FlatListProps } from 'react-native'

// A batch renders in one uninterrupted run, so it is small enough for a frame, and one follows every frame.
const BATCH_ROW_COUNT = 3
const BATCH_INTERVAL_MS = 16

// The visible rows, and two screens of rows on each side.
const WINDOW_SCREEN_COUNT = 5

type WindowedListProps<Item> = FlatListProps<Item> & {
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string
}

export function WindowedList<Item>({ scrollResetKey, ...props }: WindowedListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null)
  const previousKeyRef = useRef(scrollResetKey)

  useEffect(() => {
    if (previousKeyRef.current === scrollResetKey) return
    previousKeyRef.current = scrollResetKey
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlatList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      windowSize={WINDOW_SCREEN_COUNT}
      {...props}
    />
  )
}
