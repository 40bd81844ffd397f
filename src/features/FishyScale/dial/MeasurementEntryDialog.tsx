import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View, type KeyboardTypeOptions, type TextInput } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { SPACING } from '@/constants/theme'
import type { UnitSystem } from '@/domain/units/units'
import { formatMeasurement, formatMeasurementRange, formatMeasurementValue } from '@/domain/weight/formatMeasurement'
import type { MeasurementRange } from '@/domain/weight/measurements'
import { parseMeasurement, type SnappedMeasurement } from '@/domain/weight/parseMeasurement'

// On Android, autoFocus runs before a modal's window has focus, and the keyboard stays closed.
const FOCUS_DELAY_MS = 150

// A fraction needs the space and the slash, which the decimal pads lack.
const KEYBOARD_TYPES: Record<UnitSystem, KeyboardTypeOptions> = {
  imperial: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  metric: 'decimal-pad'
}

const FIELD_LABELS: Record<UnitSystem, string> = { imperial: 'Inches', metric: 'Centimeters' }

type MeasurementEntryDialogProps = {
  title: string
  range: MeasurementRange
  units: UnitSystem
  currentIn: number
  onSubmit: (measurement: SnappedMeasurement) => void
  onCancel: () => void
}

export function MeasurementEntryDialog({
  title,
  range,
  units,
  currentIn,
  onSubmit,
  onCancel
}: MeasurementEntryDialogProps): ReactElement {
  const inputRef = useRef<TextInput>(null)
  const [text, setText] = useState('')
  const [error, setError] = useState<string>()
  const parsed = parseMeasurement(text, range, units)

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS)

    return () => clearTimeout(timer)
  }, [])

  function submitText(): void {
    if ('error' in parsed) setError(parsed.error)
    else onSubmit(parsed)
  }

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <TextField
        ref={inputRef}
        label={FIELD_LABELS[units]}
        value={text}
        placeholder={formatMeasurementValue(currentIn, units)}
        hint={
          'inches' in parsed && parsed.wasSnapped
            ? `The nearest step is ${formatMeasurement(parsed.inches, units)}`
            : formatMeasurementRange(range, units)
        }
        error={error}
        autoCorrect={false}
        enterKeyHint="done"
        keyboardType={KEYBOARD_TYPES[units]}
        submitBehavior="submit"
        onChangeText={newText => {
          setText(newText)
          setError(undefined)
        }}
        onSubmitEditing={submitText}
      />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Set" onPress={submitText} style={styles.action} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 }
})
