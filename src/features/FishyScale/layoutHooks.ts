import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsLargeText } from '@/hooks/useTextScale'

// The safe-area height below which the fish and five-row wheels do not both fit.
const MIN_FULL_LAYOUT_HEIGHT = 716

// The window width below which three full-size buttons do not fit under each wheel.
const MIN_FULL_LAYOUT_WIDTH = 356

/** The compact layout drops the fish and shows three rows a wheel. */
export function useIsCompactLayout(): boolean {
  const insets = useSafeAreaInsets()
  const safeAreaHeight = useWindowDimensions().height - insets.top - insets.bottom

  return useIsLargeText() || safeAreaHeight < MIN_FULL_LAYOUT_HEIGHT
}

export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width < MIN_FULL_LAYOUT_WIDTH
}
