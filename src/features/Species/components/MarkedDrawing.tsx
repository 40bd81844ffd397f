import { DRAWING_LOADERS } from '@assets/illustrations/species'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg'

import { SpeciesImage } from '@/components/SpeciesImage'
import { FONTS } from '@/constants/theme'
import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'
import { BADGE_OVERHANG, BADGE_RADIUS, layOutMarkBadges, type MarkLayout } from '@/domain/species/layOutMarkBadges'
import type { Species } from '@/domain/species/species'
import { useColors } from '@/hooks/useTheme'

const FULL_CANVAS = { topY: 0, bottomY: DRAWING_CANVAS.height }

// A ring, not a dot, so that a small spot stays visible inside it.
const RING_RADIUS = 27

/** The drawing, with a numbered ring around each identifying mark. */
export function MarkedDrawing({ species }: { species: Species }): ReactElement {
  const colors = useColors()
  const extent = DRAWING_LOADERS[species.id]?.().geometry ?? FULL_CANVAS
  const marks = layOutMarkBadges(species.markPoints, extent)
  // The frame is centered on the canvas, and just tall enough for the fish and its badges.
  const centerY = DRAWING_CANVAS.height / 2
  const halfHeight = Math.max(
    centerY,
    centerY - extent.topY + BADGE_OVERHANG,
    extent.bottomY - centerY + BADGE_OVERHANG
  )

  return (
    <View style={[styles.frame, { aspectRatio: DRAWING_CANVAS.width / (2 * halfHeight) }]}>
      <SpeciesImage
        species={species}
        accessibilityLabel={`Drawing of ${species.commonName}. ${species.marks}`}
        style={styles.drawing}
      />
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 ${centerY - halfHeight} ${DRAWING_CANVAS.width} ${2 * halfHeight}`}
        style={styles.overlay}
      >
        {marks.map((mark, index) => (
          <G key={index}>
            <Path d={createPointerPath(mark)} fill="none" stroke={colors.onSelected} strokeWidth={7} opacity={0.6} />
            <Path d={createPointerPath(mark)} fill="none" stroke={colors.selected} strokeWidth={3} />
            <Circle cx={mark.badge.x} cy={mark.badge.y} r={BADGE_RADIUS} fill={colors.selected} />
            <SvgText
              x={mark.badge.x}
              y={mark.badge.y + 16}
              fill={colors.onSelected}
              fontFamily={FONTS.semiBold}
              fontSize={46}
              textAnchor="middle"
            >
              {index + 1}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  )
}

/** A line from the badge to the ring's edge, then the ring as two half circles. */
function createPointerPath({ point, badge }: MarkLayout): string {
  const angle = Math.atan2(badge.y - point.y, badge.x - point.x)
  const offsetX = RING_RADIUS * Math.cos(angle)
  const offsetY = RING_RADIUS * Math.sin(angle)
  const nearEdge = `${point.x + offsetX} ${point.y + offsetY}`
  const farEdge = `${point.x - offsetX} ${point.y - offsetY}`
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 0 1`

  return `M${badge.x} ${badge.y} L${nearEdge} ${arc} ${farEdge} ${arc} ${nearEdge}`
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  drawing: { width: '100%' },
  overlay: { pointerEvents: 'none', position: 'absolute' }
})
