import KeyboardIcon from 'lucide-react-native/icons/keyboard'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'

import { Text } from '@/components/Text'
import { RADIUS } from '@/constants/theme'
import { useServices } from '@/contexts/services'
import { useSettings } from '@/contexts/settings'
import {
  formatMeasurement,
  formatMeasurementValue,
  formatSpokenMeasurement,
  LENGTH_UNITS
} from '@/domain/weight/formatMeasurement'
import {
  addSteps,
  getStepCount,
  getStepInches,
  getStepIndex,
  MEASUREMENT_RANGES,
  type Dimension
} from '@/domain/weight/measurements'
import type { SnappedMeasurement } from '@/domain/weight/parseMeasurement'
import { createStylesHook } from '@/hooks/useTheme'

import { DialButton } from './DialButton'
import type { VisibleRowCount } from './drumGeometry'
import { MeasurementEntryDialog } from './MeasurementEntryDialog'
import { useWheel } from './useWheel'
import { Wheel } from './Wheel'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]

type DialProps = {
  dimension: Dimension
  label: string
  /** Must change only through `onChange`: the wheel does not follow other changes. */
  inches: number
  visibleRowCount: VisibleRowCount
  hasEntryButton: boolean
  onChange: (inches: number) => void
}

export function Dial({ dimension, label, inches, visibleRowCount, hasEntryButton, onChange }: DialProps): ReactElement {
  const styles = useStyles()
  const { units } = useSettings()
  const [isEntryOpen, setIsEntryOpen] = useState(false)
  const [snappedIn, setSnappedIn] = useState<number | null>(null)
  const range = MEASUREMENT_RANGES[dimension]
  const stepCount = getStepCount(range)
  const selectedIndex = getStepIndex(range, inches)
  const openEntry = (): void => setIsEntryOpen(true)
  const wheel = useWheel({
    testId: dimension,
    initialIndex: selectedIndex,
    stepCount,
    visibleRowCount,
    onSelect: stepIndex => onChange(getStepInches(range, stepIndex)),
    onSelectedRowTap: openEntry
  })
  useTickOnChange(inches)

  // The snap notice lasts until the dial next moves.
  if (snappedIn !== null && snappedIn !== inches) setSnappedIn(null)

  function selectInches(newInches: number): void {
    wheel.scrollToIndex(getStepIndex(range, newInches))
    onChange(newInches)
  }

  const increment = (): void => selectInches(addSteps(range, inches, 1))
  const decrement = (): void => selectInches(addSteps(range, inches, -1))

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') increment()
    else if (actionName === 'decrement') decrement()
    else openEntry()
  }

  function submitEntry(entry: SnappedMeasurement): void {
    selectInches(entry.inches)
    setSnappedIn(entry.wasSnapped ? entry.inches : null)
    setIsEntryOpen(false)
  }

  return (
    <View style={styles.dial}>
      <Text aria-hidden variant="label" color="textSecondary" maxScale={1.3} style={styles.centered}>
        {label}
      </Text>
      <View>
        <View
          accessible
          // iOS gives the swipe-to-adjust gesture to this role name only, not to role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatSpokenMeasurement(inches, units)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
        >
          <Wheel
            controller={wheel}
            selectedIndex={selectedIndex}
            visibleRowCount={visibleRowCount}
            unit={LENGTH_UNITS[units]}
            getLabel={stepIndex =>
              stepIndex >= 0 && stepIndex < stepCount
                ? formatMeasurementValue(getStepInches(range, stepIndex), units)
                : undefined
            }
          />
        </View>
        {snappedIn !== null && (
          <View aria-live="polite" style={styles.snapNotice}>
            <Text variant="secondaryStrong" color="onSelected" maxScale={1} style={styles.centered}>
              Snapped to {formatMeasurement(snappedIn, units)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <DialButton
          icon={Minus}
          label={`Decrease ${dimension}`}
          repeatsWhileHeld
          isDisabled={inches === range.minIn}
          onPress={decrement}
        />
        {hasEntryButton && <DialButton icon={KeyboardIcon} label={`Type the ${dimension}`} onPress={openEntry} />}
        <DialButton
          icon={Plus}
          label={`Increase ${dimension}`}
          repeatsWhileHeld
          isDisabled={inches === range.maxIn}
          onPress={increment}
        />
      </View>
      {isEntryOpen && (
        <MeasurementEntryDialog
          title={label}
          range={range}
          units={units}
          currentIn={inches}
          onSubmit={submitEntry}
          onCancel={() => setIsEntryOpen(false)}
        />
      )}
    </View>
  )
}

function useTickOnChange(value: number): void {
  const { haptics } = useServices()
  const previousValue = useRef(value)

  useEffect(() => {
    if (previousValue.current !== value) haptics.playTick()
    previousValue.current = value
  }, [haptics, value])
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    dial: { flex: 1, gap: 6 },
    centered: { textAlign: 'center' },
    snapNotice: {
      backgroundColor: colors.selected,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      left: 0,
      paddingVertical: 6,
      pointerEvents: 'none',
      position: 'absolute',
      right: 0
    },
    buttons: { flexDirection: 'row', gap: 6 }
  })
)
