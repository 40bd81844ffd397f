import KeyboardIcon from 'lucide-react-native/icons/keyboard'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { useStore } from 'zustand'

import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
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

import { useIsNarrowLayout } from '../layoutHooks'
import type { WeighingStore } from '../weighingStore'
import { DialButton } from './DialButton'
import type { VisibleRowCount } from './drumGeometry'
import { MeasurementEntryDialog } from './MeasurementEntryDialog'
import { useWheel } from './useWheel'
import { Wheel } from './Wheel'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]

const MEASUREMENT_FIELDS = { length: 'lengthIn', girth: 'girthIn' } as const

type DialProps = {
  /** Only this dial may write its dimension: the wheel does not follow other changes. */
  weighingStore: WeighingStore
  dimension: Dimension
  label: string
  visibleRowCount: VisibleRowCount
}

export function Dial({ weighingStore, dimension, label, visibleRowCount }: DialProps): ReactElement {
  const styles = useStyles()
  const { haptics } = useServices()
  const { units } = useSettings()
  // Without the button, a tap on the value still opens typed entry.
  const hasEntryButton = !useIsNarrowLayout()
  const field = MEASUREMENT_FIELDS[dimension]
  const inches = useStore(weighingStore, weighing => weighing[field])
  const [isEntryOpen, setIsEntryOpen] = useState(false)
  const [snappedIn, setSnappedIn] = useState<number | null>(null)
  const range = MEASUREMENT_RANGES[dimension]
  const stepCount = getStepCount(range)
  const selectedIndex = getStepIndex(range, inches)
  const openEntry = (): void => setIsEntryOpen(true)

  function storeInches(newInches: number): void {
    if (newInches === weighingStore.getState()[field]) return
    weighingStore.setState({ [field]: newInches })
    haptics.playTick()
  }

  const wheel = useWheel({
    testId: dimension,
    initialIndex: selectedIndex,
    stepCount,
    visibleRowCount,
    onSelect: stepIndex => storeInches(getStepInches(range, stepIndex)),
    onSelectedRowTap: openEntry
  })

  // The snap notice lasts until the dial next moves.
  if (snappedIn !== null && snappedIn !== inches) setSnappedIn(null)

  function selectInches(newInches: number): void {
    wheel.scrollToIndex(getStepIndex(range, newInches))
    storeInches(newInches)
  }

  // These read the store, not `inches`, so that the buttons do not render on every step.
  const increment = (): void => selectInches(addSteps(range, weighingStore.getState()[field], 1))
  const decrement = (): void => selectInches(addSteps(range, weighingStore.getState()[field], -1))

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

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    dial: { flex: 1, gap: SPACING.xs },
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
