import { useRef, type RefObject } from 'react'
import type { HostInstance, ScrollView, View, ViewProps } from 'react-native'

import { SPACING } from '@/constants/theme'

type FocusedFieldScroll = {
  /** For the view around a field and its error, to which the input's focus events bubble. */
  focusHandlers: Pick<ViewProps, 'onFocus' | 'onBlur'>
  /** Does nothing while none of those fields has focus. */
  scrollToFocusedField: () => void
}

/** Scrolls the focused field to the top. The system reveals only the caret, and not the error under it. */
export function useFocusedFieldScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>
): FocusedFieldScroll {
  const focusedFieldRef = useRef<HostInstance | null>(null)

  function scrollToFocusedField(): void {
    if (!contentRef.current) return
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - SPACING.xs })
    )
  }

  return {
    scrollToFocusedField,
    focusHandlers: {
      onFocus({ currentTarget }) {
        focusedFieldRef.current = currentTarget
        scrollToFocusedField()
      },
      onBlur({ currentTarget }) {
        if (focusedFieldRef.current === currentTarget) focusedFieldRef.current = null
      }
    }
  }
}
