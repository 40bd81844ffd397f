import { Image } from 'expo-image'
import { useId, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg'

import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import type { WeighedSpecies } from '@/domain/weight/weighedSpecies'
import { useColors } from '@/hooks/useTheme'

import { getDrawing } from '../getDrawing'
import { LENGTH_TYPE_LABELS } from '../lengthTypeLabels'
import { END_CAP_HEIGHT, layOutDiagram, type DiagramLayout, type Size } from './layOutDiagram'

// How far the girth tape bows toward the tail, as a fraction of the body's depth.
const GIRTH_BOW = 0.22

/** The fish with its length and girth lines. It fills the height that its parent leaves. */
export function FishDiagram({ species }: { species: WeighedSpecies }): ReactElement {
  const [size, setSize] = useState<Size | null>(null)
  const { image, geometry } = getDrawing(species.id)
  const { name, span } = LENGTH_TYPE_LABELS[species.lengthType]
  const layout = size && layOutDiagram(geometry, species.lengthType, size)

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${span}. Girth: around the thickest part of the body.`}
      onLayout={({
        nativeEvent: {
          layout: { width, height }
        }
      }) => setSize({ width, height })}
      style={styles.diagram}
    >
      {layout && (
        <>
          <Glow />
          <Image source={image} contentFit="contain" accessibilityLabel="" style={[styles.image, layout.imageFrame]} />
          <TapeLines layout={layout} />
          <Text variant="secondaryStrong" color="tape" maxScale={1} style={styles.caption}>
            {span}
          </Text>
        </>
      )}
    </View>
  )
}

/** Lifts dark backs and fins off the navy card. */
function Glow(): ReactElement {
  const colors = useColors()
  const gradientId = useId()

  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.3} stopColor={colors.onHeaderSecondary} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.onHeaderSecondary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

function TapeLines({ layout: { length, girth } }: { layout: DiagramLayout }): ReactElement {
  const colors = useColors()
  const midlineY = (girth.topY + girth.bottomY) / 2
  const capTopY = length.y - END_CAP_HEIGHT / 2
  const bowX = girth.x + (girth.bottomY - girth.topY) * GIRTH_BOW
  const girthPath = `M${girth.x} ${girth.topY}Q${bowX} ${midlineY} ${girth.x} ${girth.bottomY}`
  const drawEnds = (topY: number, bottomY: number): string =>
    `M${length.startX} ${topY}V${bottomY}M${length.endX} ${topY}V${bottomY}`

  return (
    <Svg width="100%" height="100%" fill="none" style={StyleSheet.absoluteFill}>
      <Path d={drawEnds(midlineY, capTopY)} stroke={colors.tape} strokeDasharray={[2, 4]} opacity={0.6} />
      <Path
        d={`${drawEnds(capTopY, capTopY + END_CAP_HEIGHT)}M${length.startX} ${length.y}H${length.endX}`}
        stroke={colors.tape}
        strokeWidth={2}
      />
      {/* The dark edge keeps the tape visible on a yellow fish. */}
      <Path d={girthPath} stroke={colors.header} strokeWidth={7} strokeLinecap="round" opacity={0.5} />
      <Path d={girthPath} stroke={colors.tape} strokeWidth={4.5} strokeLinecap="round" />
    </Svg>
  )
}

const styles = StyleSheet.create({
  // The canvas of a slender fish overflows this frame, and would take the touches of the species row above.
  diagram: { flexGrow: 1, marginHorizontal: SPACING.lg, marginTop: SPACING.md, minHeight: 72, pointerEvents: 'none' },
  glow: { bottom: SPACING.sm, left: -SPACING.xxl, position: 'absolute', right: -SPACING.xxl, top: -SPACING.md },
  image: { position: 'absolute' },
  caption: { bottom: 0, left: 0, position: 'absolute', right: 0, textAlign: 'center' }
})
