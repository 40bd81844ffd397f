import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook } from '@/hooks/useTheme'

/** A full screen that clears the status bar and the keyboard. Its content clears the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    // Android is edge to edge, so its window does not resize for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ screen: { backgroundColor: colors.background, flex: 1 } })
)
