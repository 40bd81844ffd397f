import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { useEstimates } from '@/contexts/estimates'
import { useServices } from '@/contexts/services'
import { areMeasurementsValid } from '@/domain/weight/measurements'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import type { WeighingStore } from './weighingStore'

// The confirmation replaces the button for this long, which also absorbs the second tap of a double tap.
const CONFIRMATION_DURATION_MS = 2000

const CONFIRMATION = 'Saved to My estimates'

export function SaveEstimateButton({ weighingStore }: { weighingStore: WeighingStore }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const { haptics } = useServices()
  const { saveEstimate } = useEstimates()
  const isValid = useStore(weighingStore, areMeasurementsValid)
  const [status, setStatus] = useState<'idle' | 'saved' | 'failed'>('idle')
  // A ref, because two taps can arrive before the next render.
  const isLocked = useRef(false)

  useEffect(() => {
    if (status !== 'saved') return
    const timer = setTimeout(() => {
      isLocked.current = false
      setStatus('idle')
    }, CONFIRMATION_DURATION_MS)

    return () => clearTimeout(timer)
  }, [status])

  async function saveWeighing(): Promise<void> {
    if (isLocked.current) return
    isLocked.current = true
    try {
      await saveEstimate(weighingStore.getState())
    } catch {
      isLocked.current = false
      setStatus('failed')
      return
    }
    haptics.playSuccess()
    AccessibilityInfo.announceForAccessibility(CONFIRMATION)
    setStatus('saved')
  }

  if (status === 'saved') {
    return (
      <View style={styles.confirmation}>
        <CircleCheck color={colors.success} size={22} />
        <Text variant="heading" color="success" maxScale={1.3}>
          {CONFIRMATION}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.actions}>
      {status === 'failed' && <Notice tone="error" icon={CircleAlert} message="Not saved. Free space and retry." />}
      <Button label="Save estimate" isDisabled={!isValid} onPress={saveWeighing} />
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    actions: { gap: SPACING.sm },
    confirmation: {
      alignItems: 'center',
      backgroundColor: colors.successSurface,
      borderRadius: RADIUS.button,
      flexDirection: 'row',
      gap: SPACING.sm,
      justifyContent: 'center',
      minHeight: 52
    }
  })
)
