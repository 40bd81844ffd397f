import { Image } from 'expo-image'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Backdrop } from '@/components/Backdrop'
import { Card } from '@/components/Card'
import { NumberBadge } from '@/components/NumberBadge'
import { Text } from '@/components/Text'
import { ZoomDialog } from '@/components/ZoomDialog'
import { PRESSED_OPACITY, SPACING } from '@/constants/theme'
import type { KnotStep } from '@/domain/knots/knot'
import { useColors } from '@/hooks/useTheme'

import { getKnotImage } from '../knotContent'

type KnotStepCardProps = { step: KnotStep; stepNumber: number; stepCount: number }

export function KnotStepCard({ step, stepNumber, stepCount }: KnotStepCardProps): ReactElement {
  const colors = useColors()
  const [isZoomed, setIsZoomed] = useState(false)
  const { source, aspectRatio } = getKnotImage(step.imageUrl)
  const title = `Step ${stepNumber} of ${stepCount}`

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`Zoom step ${stepNumber}. ${step.imageDescription}`}
        onPress={() => setIsZoomed(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Backdrop />
        <Image source={source} contentFit="contain" accessibilityLabel="" style={{ aspectRatio }} />
        <View style={styles.zoomIcon}>
          <ZoomIn color={colors.textSecondary} size={18} />
        </View>
      </Pressable>
      <View accessible role="group" aria-label={`${title}. ${step.caption}`} style={styles.captionRow}>
        <NumberBadge number={stepNumber} />
        <Text variant="bodyStrong" style={styles.caption}>
          {step.caption}
        </Text>
      </View>
      {isZoomed && (
        <ZoomDialog title={title} caption={step.caption} aspectRatio={aspectRatio} onClose={() => setIsZoomed(false)}>
          <Image
            accessible
            source={source}
            contentFit="contain"
            // A downscaled bitmap would blur under zoom.
            allowDownscaling={false}
            accessibilityLabel={step.imageDescription}
            style={StyleSheet.absoluteFill}
          />
        </ZoomDialog>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  // The corner that the drawings use least.
  zoomIcon: { bottom: 6, left: 6, position: 'absolute' },
  captionRow: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  caption: { alignSelf: 'center', flex: 1 }
})
