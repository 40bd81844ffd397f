import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle } from 'react-native-svg'

import { Text } from '@/components/Text'
import { RADIUS } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import type { PinCluster } from '@/domain/places/chart/clusterPins'
import { layOutTownLabels, TOWN_FONT_SIZE } from '@/domain/places/chart/layOutTownLabels'
import {
  containsPoint,
  doRectanglesOverlap,
  getUnitsPerMile,
  unprojectPoint,
  type Point,
  type Rectangle
} from '@/domain/places/chart/projection'
import type { PlaceMapProps } from '@/domain/places/placeMap'
import { formatRadius, RADIUS_OPTIONS_MI } from '@/domain/settings/settings'

import { useChartColors } from './chartColors'
import { getMarkerBox } from './ChartMarkers'
import { Coastline } from './Coastline'
import { getChartData } from './getChartData'
import { CHART_CENTER, DRAWN_MARGIN } from './useChartCamera'

// In points. A smaller ring would lie under the markers.
const MIN_RING_RADIUS = 36

const RING_LABEL_SIZE = { width: 48, height: 18 }

// Names stay below the chart's caption and clear of its zoom buttons.
const CAPTION_HEIGHT = 40
const ZOOM_BUTTONS_SIZE = { width: 64, height: 120 }

// The table starts with the cities, then the ports. A wide view names only those.
function getTownCount(scale: number): number {
  if (scale < 0.05) return 14

  return scale < 0.14 ? 48 : Infinity
}

/** The foot of the ring, or else its top, if no marker covers it. */
function findRingLabelBox({ x, y }: Point, radius: number, markerBoxes: Rectangle[]): Rectangle | undefined {
  return [y + radius, y - radius]
    .map(labelY => ({ ...RING_LABEL_SIZE, x: x - RING_LABEL_SIZE.width / 2, y: labelY - RING_LABEL_SIZE.height / 2 }))
    .find(box => !markerBoxes.some(markerBox => doRectanglesOverlap(box, markerBox)))
}

type TownNameProps = Point & { name: string; nameX: number; nameY: number }

function TownName({ name, x, y, nameX, nameY }: TownNameProps): ReactElement {
  const { label } = useChartColors()

  return (
    <>
      <View style={[styles.townDot, { backgroundColor: label, left: x, top: y }]} />
      <Text variant="secondary" maxScale={1} style={[styles.townName, { color: label, left: nameX, top: nameY }]}>
        {name}
      </Text>
    </>
  )
}

type ChartLayerProps = Pick<PlaceMapProps, 'radiusMi'> & {
  userPoint: Point | null
  area: Rectangle
  scale: number
  clusters: PinCluster[]
}

/**
 * The coast, range rings and names of `area`, laid out in screen points because a native SVG is rasterized at its
 * layout size. Its transform undoes `scale`, so a redraw replaces picture and position in one commit.
 */
export function ChartLayer({ area, scale, clusters, userPoint, radiusMi }: ChartLayerProps): ReactElement {
  const colors = useChartColors()
  const { units } = useSettings()
  const size = { width: area.width * scale, height: area.height * scale }
  const convertToLayer = ({ x, y }: Point): Point => ({ x: (x - area.x) * scale, y: (y - area.y) * scale })

  const markerBoxes = clusters
    .map(cluster => getMarkerBox(convertToLayer(cluster), cluster.pins.length))
    .concat(userPoint ? getMarkerBox(convertToLayer(userPoint), 0) : [])

  const rings = RADIUS_OPTIONS_MI.flatMap(ringMi => {
    if (!userPoint || !radiusMi || ringMi > radiusMi) return []
    const radius = ringMi * getUnitsPerMile(unprojectPoint(userPoint).lat)
    if (radius * scale < MIN_RING_RADIUS) return []

    return {
      ringMi,
      center: userPoint,
      radius,
      labelBox: findRingLabelBox(convertToLayer(userPoint), radius * scale, markerBoxes)
    }
  })

  const towns = layOutTownLabels(
    getChartData()
      .towns.slice(0, getTownCount(scale))
      .filter(town => containsPoint(area, town))
      .map(town => ({ name: town.name, ...convertToLayer(town) })),
    {
      x: DRAWN_MARGIN,
      y: DRAWN_MARGIN + CAPTION_HEIGHT,
      width: size.width - 2 * DRAWN_MARGIN,
      height: size.height - DRAWN_MARGIN - CAPTION_HEIGHT
    },
    markerBoxes,
    rings
      .flatMap(ring => ring.labelBox ?? [])
      .concat({ ...ZOOM_BUTTONS_SIZE, x: size.width - DRAWN_MARGIN - ZOOM_BUTTONS_SIZE.width, y: DRAWN_MARGIN })
  )

  const transform = [
    { translateX: area.x + area.width / 2 - CHART_CENTER.x },
    { translateY: area.y + area.height / 2 - CHART_CENTER.y },
    { scale: 1 / scale }
  ]

  return (
    <View aria-hidden style={[styles.layer, size, { left: -size.width / 2, top: -size.height / 2, transform }]}>
      <Coastline area={area} scale={scale}>
        {rings.map(({ ringMi, center, radius }) => (
          <Circle
            key={ringMi}
            cx={center.x}
            cy={center.y}
            r={radius}
            stroke={colors.ring}
            strokeOpacity={ringMi === radiusMi ? 0.8 : 0.35}
            strokeWidth={(ringMi === radiusMi ? 1.5 : 1) / scale}
          />
        ))}
      </Coastline>
      {rings.map(
        ({ ringMi, labelBox }) =>
          labelBox && (
            <View
              key={ringMi}
              style={[styles.ringLabel, { backgroundColor: colors.ring, left: labelBox.x, top: labelBox.y }]}
            >
              <Text variant="secondaryStrong" maxScale={1} style={[styles.ringText, { color: colors.markerOutline }]}>
                {formatRadius(ringMi, units)}
              </Text>
            </View>
          )
      )}
      {towns.map(({ name, x, y, box }, index) => (
        <TownName key={index} name={name} x={x} y={y} nameX={box.x + box.width / 2} nameY={box.y} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 },
  ringLabel: { ...RING_LABEL_SIZE, borderRadius: RADIUS.pill, position: 'absolute' },
  ringText: { fontSize: 12, lineHeight: RING_LABEL_SIZE.height, textAlign: 'center' },
  townDot: { borderRadius: RADIUS.pill, height: 5, margin: -2.5, position: 'absolute', width: 5 },
  townName: {
    fontSize: TOWN_FONT_SIZE,
    lineHeight: 16,
    marginLeft: -80,
    position: 'absolute',
    textAlign: 'center',
    width: 160
  }
})
