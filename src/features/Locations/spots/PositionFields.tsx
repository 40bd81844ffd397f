import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form'
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { isNearGulf } from '@/domain/places/chart/projection'
import { formatAccuracy, formatDegrees, formatDegreesMinutes } from '@/domain/places/formatCoordinates'
import type { Coordinates } from '@/domain/places/geodesy'
import type { LocationState } from '@/domain/places/location'
import { parseCoordinate, splitCoordinatePair, type Axis } from '@/domain/places/parseCoordinate'
import { suggestCorrection } from '@/domain/places/suggestCorrection'
import type { SpotFields, SpotFormValues } from '@/domain/spots/spot'
import type { UnitSystem } from '@/domain/units/units'
import { useIsLargeText } from '@/hooks/useTextScale'

import { usePositionRequest } from './usePositionRequest'

type SpotFormApi = UseFormReturn<SpotFormValues, unknown, SpotFields>

export const AXIS_NAMES = ['lat', 'lng'] as const

const FIELDS = {
  lat: { label: 'Latitude', placeholder: 'Like 29 30.000' },
  lng: { label: 'Longitude', placeholder: 'Like -87 12.500' }
}

// Every Gulf longitude is negative. iOS's number pads have no minus key, and only Android's `numeric` has one.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

const CORRECTIONS = {
  missingMinus: { message: 'Gulf longitudes are west (minus).', label: 'Make it west' },
  swappedAxes: { message: 'Latitude and longitude look swapped.', label: 'Swap them' }
}

// Below this width an error in half a row is taller than the space above the keyboard.
const MIN_SIDE_BY_SIDE_WIDTH = 360

function formatAxes({ lat, lng }: Coordinates): Record<Axis, string> {
  return { lat: formatDegrees(lat), lng: formatDegrees(lng) }
}

function setPosition(form: SpotFormApi, texts: Record<Axis, string>): void {
  for (const axis of AXIS_NAMES) form.setValue(axis, texts[axis], { shouldDirty: true, shouldValidate: true })
}

/** Fills both fields if `text` holds a latitude and a longitude. */
export function fillFromPair(form: SpotFormApi, text: string): void {
  const texts = splitCoordinatePair(text)
  if (texts) setPosition(form, texts)
}

function describeWait(state: LocationState, units: UnitSystem): string {
  if (state.status === 'denied') return 'Tailspot can’t see your position. Type or paste the numbers.'
  if (state.status === 'servicesOff') return 'Location services are off. Type or paste the numbers.'

  return state.status === 'located' && state.fix.accuracyM !== null
    ? `Waiting for a fresh, precise GPS fix. The last was good to ${formatAccuracy(state.fix.accuracyM, units)}.`
    : 'Waiting for GPS. You can type or paste the numbers instead.'
}

type PositionFieldsProps = {
  form: SpotFormApi
  shouldPrefill: boolean
  /** Set on the view around each field and its error. */
  focusHandlers: Pick<ViewProps, 'onFocus' | 'onBlur'>
}

export function PositionFields({ form, shouldPrefill, focusHandlers }: PositionFieldsProps): ReactElement {
  const { units } = useSettings()
  const isLargeText = useIsLargeText()
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH && !isLargeText
  const [accuracyM, setAccuracyM] = useState<number | null>(null)
  const [latText, lngText] = useWatch({ control: form.control, name: AXIS_NAMES })
  const { waitState, startRequest, cancelRequest } = usePositionRequest(shouldPrefill, (fix, isPrefill) => {
    const texts = formatAxes(fix)
    // A prefill is not the user's change, so leaving the form does not ask about it.
    if (isPrefill) for (const axis of AXIS_NAMES) form.resetField(axis, { defaultValue: texts[axis] })
    else setPosition(form, texts)
    setAccuracyM(fix.accuracyM)
  })

  const lat = parseCoordinate(latText, 'lat')
  const lng = parseCoordinate(lngText, 'lng')
  const position = 'degrees' in lat && 'degrees' in lng ? { lat: lat.degrees, lng: lng.degrees } : null
  const correction = position && suggestCorrection(position)

  function getHint(): string {
    if (waitState) return describeWait(waitState, units)
    if (!position) return 'Degrees, or degrees and minutes. Paste a pair to fill both.'

    return (
      formatDegreesMinutes(position) + (accuracyM === null ? '' : `, to within ${formatAccuracy(accuracyM, units)}`)
    )
  }

  return (
    <View style={styles.group}>
      <View style={[styles.fields, isSideBySide && styles.sideBySide]}>
        {AXIS_NAMES.map(axis => (
          <View key={axis} {...focusHandlers} style={isSideBySide && styles.fill}>
            <Controller
              control={form.control}
              name={axis}
              render={({ field, fieldState }) => (
                <TextField
                  {...FIELDS[axis]}
                  ref={field.ref}
                  keyboardType={KEYBOARD_TYPE}
                  autoCorrect={false}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChangeText={text => {
                    cancelRequest()
                    setAccuracyM(null)
                    field.onChange(text)
                    // A pair typed key by key is split on blur, once its longitude is complete.
                    if (Math.abs(text.length - field.value.length) > 1) fillFromPair(form, text)
                  }}
                  onBlur={() => fillFromPair(form, form.getValues(axis))}
                />
              )}
            />
          </View>
        ))}
      </View>
      {position && !isNearGulf(position) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={
            correction ? CORRECTIONS[correction.mistake].message : 'That is far from the Gulf. Check the numbers.'
          }
          action={
            correction && (
              <Button
                label={CORRECTIONS[correction.mistake].label}
                variant="link"
                onPress={() => setPosition(form, formatAxes(correction.position))}
              />
            )
          }
        />
      )}
      <Text variant="secondary" color="textSecondary" isTabular>
        {getHint()}
      </Text>
      <Button label="Use my position" icon={LocateFixed} variant="secondary" onPress={startRequest} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  fields: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 }
})
