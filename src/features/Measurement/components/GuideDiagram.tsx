import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { COLORS, RADIUS, SPACING } from '@/constants/theme'
import type { MeasureGuide } from '@/domain/measurement/measureGuide'

import { getDiagramImage } from '../guideContent'

// Tall enough for the name on the dimension line at its largest text size.
const DIMENSION_LABEL_BOX_HEIGHT = 40

/** The picture holds no text: its labels are drawn here, so that they scale and can be read aloud. */
export function GuideDiagram({ guide }: { guide: MeasureGuide }): ReactElement {
  const { source, aspectRatio, startX, endX, dimensionY } = getDiagramImage(guide.imageUrl)
  const landmarkSpan = { marginLeft: `${startX * 100}%`, marginRight: `${(1 - endX) * 100}%` } as const

  return (
    <Card>
      <View style={{ aspectRatio }}>
        <Image
          accessible
          source={source}
          contentFit="contain"
          accessibilityLabel={guide.imageDescription}
          style={StyleSheet.absoluteFill}
        />
        {dimensionY !== undefined && (
          <View
            aria-hidden
            style={[
              styles.dimensionLabelBox,
              { left: landmarkSpan.marginLeft, right: landmarkSpan.marginRight, top: `${dimensionY * 100}%` }
            ]}
          >
            <View style={styles.dimensionLabel}>
              <Text variant="secondaryStrong" color="onHeader" maxScale={1.2}>
                {guide.title}
              </Text>
            </View>
          </View>
        )}
      </View>
      <View style={[styles.landmarkLabels, landmarkSpan]}>
        <Text variant="secondaryStrong" style={styles.startLabel}>
          {guide.startLabel}
        </Text>
        {guide.endLabel !== undefined && (
          <Text variant="secondaryStrong" style={styles.endLabel}>
            {guide.endLabel}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  dimensionLabelBox: {
    alignItems: 'center',
    height: DIMENSION_LABEL_BOX_HEIGHT,
    justifyContent: 'center',
    marginTop: -DIMENSION_LABEL_BOX_HEIGHT / 2,
    position: 'absolute'
  },
  // The board is pale in both schemes.
  dimensionLabel: {
    backgroundColor: COLORS.light.header,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2
  },
  landmarkLabels: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.sm, paddingTop: 2 },
  startLabel: { flex: 1, marginLeft: -SPACING.xs },
  endLabel: { flex: 1, marginRight: -SPACING.xs, textAlign: 'right' }
})
