import { useState, type ReactElement } from 'react'
import { Platform, type KeyboardTypeOptions } from 'react-native'

import { EntryDialog } from '@/components/EntryDialog'
import type { UnitSystem } from '@/domain/units/units'
import { formatMeasurement, formatMeasurementRange, formatMeasurementValue } from '@/domain/weight/formatMeasurement'
import type { MeasurementRange } from '@/domain/weight/measurements'
import { parseMeasurement, type SnappedMeasurement } from '@/domain/weight/parseMeasurement'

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
  const [text, setText] = useState('')
  const [error, setError] = useState<string>()
  const parsed = parseMeasurement(text, range, units)

  function submitText(): void {
    if ('error' in parsed) setError(parsed.error)
    else onSubmit(parsed)
  }

  return (
    <EntryDialog
      title={title}
      submitLabel="Set"
      label={FIELD_LABELS[units]}
      value={text}
      placeholder={formatMeasurementValue(currentIn, units)}
      hint={
        'inches' in parsed && parsed.wasSnapped
          ? `The nearest step is ${formatMeasurement(parsed.inches, units)}`
          : formatMeasurementRange(range, units)
      }
      error={error}
      keyboardType={KEYBOARD_TYPES[units]}
      onChangeText={newText => {
        setText(newText)
        setError(undefined)
      }}
      onSubmit={submitText}
      onCancel={onCancel}
    />
  )
}
