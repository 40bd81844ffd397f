import { useWindowDimensions } from 'react-native'

import { useIsLargeText } from '@/hooks/useTextScale'

// Below this width, a status badge and an outline no longer fit on one row.
const REGULAR_WIDTH = 360

/** True on a narrow phone or with large text, where the words take the room of the ornaments. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText()
  return useWindowDimensions().width < REGULAR_WIDTH || isLargeText
}
