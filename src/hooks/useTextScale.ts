import { useWindowDimensions } from 'react-native'

import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme'

// From this system text size on, side-by-side layouts stack.
const LARGE_TEXT_SCALE = 1.35

export type Typography = { fontFamily: string; fontSize: number; lineHeight: number }

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE
}

/** Applies the system's text size to a variant. Use the result with `allowFontScaling={false}`. */
export function useTypography(variant: TextVariant, maxScale?: number): Typography {
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant]
  const scale = Math.min(useWindowDimensions().fontScale, maxScale ?? variantMaxScale)

  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }
}
