import { useColorScheme } from 'react-native'

import { COLORS, type Colors } from '@/constants/theme'

export function useIsDarkScheme(): boolean {
  return useColorScheme() === 'dark'
}

export function useColors(): Colors {
  return useIsDarkScheme() ? COLORS.dark : COLORS.light
}

/** Returns a hook for a style sheet that depends on colors. Each scheme's sheet is created once. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(COLORS.light)
  const darkStyles = createStyles(COLORS.dark)

  return function useStyles() {
    return useIsDarkScheme() ? darkStyles : lightStyles
  }
}
