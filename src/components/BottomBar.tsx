import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

/** Holds a pushed screen's main action above the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>{children}</View>
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md
    }
  })
)
