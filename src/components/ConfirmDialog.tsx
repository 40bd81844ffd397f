import { useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { Text } from './Text'

type ConfirmDialogProps = {
  title: string
  /** Names what will be deleted. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** If the dialog is still mounted when this settles, as after a failure, it shows again. */
  onConfirm: () => void | Promise<void>
  onCancel: () => void
}

/** Confirms a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel
}: ConfirmDialogProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true)

  // `onConfirm` may leave the screen, and iOS can freeze when a screen is dismissed during a dialog's own dismissal.
  const handlePress = Platform.OS === 'ios' ? () => setIsVisible(false) : onConfirm

  async function handleHidden(): Promise<void> {
    if (isVisible) return
    await onConfirm()
    setIsVisible(true)
  }

  return (
    <Dialog title={title} isVisible={isVisible} onHidden={handleHidden} onDismiss={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <View style={styles.actions}>
        <Button label={confirmLabel} variant="destructive" onPress={handlePress} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } })
