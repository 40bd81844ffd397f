import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'

import { RADIUS, SPACING } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

import { Text } from './Text'

type DialogProps = {
  title: string
  onDismiss: () => void
  /** False fades the dialog out. iOS then calls `onHidden`. */
  isVisible?: boolean
  onHidden?: () => void
  children: ReactNode
}

/** A centered dialog that stays above the keyboard. It is open while it is mounted. */
export function Dialog({ title, onDismiss, isVisible = true, onHidden, children }: DialogProps): ReactElement {
  const styles = useStyles()

  return (
    <Modal
      transparent
      visible={isVisible}
      onDismiss={onHidden}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View
            aria-modal
            collapsable={false}
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={styles.dialog}
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scrim: { backgroundColor: `${colors.scrim}A6`, flex: 1 },
    content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
    dialog: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.sheet,
      gap: SPACING.md,
      maxWidth: 380,
      padding: SPACING.xl,
      width: '100%'
    }
  })
)
