import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { SPACING } from '@/constants/theme'
import { parsePageNumber } from '@/domain/documents/pageNumbers'

type PageDialogProps = { pageCount: number; onSubmit: (pageNumber: number) => void; onDismiss: () => void }

export function PageDialog({ pageCount, onSubmit, onDismiss }: PageDialogProps): ReactElement {
  const [text, setText] = useState('')
  const [isInvalid, setIsInvalid] = useState(false)

  function submitPage(): void {
    const pageNumber = parsePageNumber(text)
    if (pageNumber !== null && pageNumber <= pageCount) onSubmit(pageNumber)
    else setIsInvalid(true)
  }

  return (
    <Dialog title="Go to page" onDismiss={onDismiss}>
      <TextField
        autoFocus
        label="Page number"
        inputMode="numeric"
        value={text}
        hint={`1 to ${pageCount}`}
        error={isInvalid ? `Enter a page from 1 to ${pageCount}.` : undefined}
        onChangeText={nextText => {
          setText(nextText)
          setIsInvalid(false)
        }}
        onSubmitEditing={submitPage}
      />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onDismiss} style={styles.action} />
        <Button label="Go" onPress={submitPage} style={styles.action} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 }
})
