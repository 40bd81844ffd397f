import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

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
  onConfirm: () => void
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
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <View style={styles.actions}>
        <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } })
