import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'

import { SPACING } from '@/constants/theme'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { TextField, type TextFieldProps } from './TextField'

// On Android, autoFocus runs before a modal's window has focus, and the keyboard stays closed.
const FOCUS_DELAY_MS = 150

type EntryDialogProps = Omit<TextFieldProps, 'ref'> & {
  title: string
  submitLabel: string
  onSubmit: () => void
  onCancel: () => void
}

/** Asks for one typed value. It is open while it is mounted. */
export function EntryDialog({ title, submitLabel, onSubmit, onCancel, ...fieldProps }: EntryDialogProps): ReactElement {
  const inputRef = useRef<TextInput>(null)

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS)

    return () => clearTimeout(timer)
  }, [])

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <TextField
        ref={inputRef}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        {...fieldProps}
      />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label={submitLabel} onPress={onSubmit} style={styles.action} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 }
})
