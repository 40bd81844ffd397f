import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { startTransition, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { ZoomSurface } from '@/components/ZoomView/ZoomSurface'
import { SPACING } from '@/constants/theme'
import {
  clusterPins,
  MARKER_SPACING,
  projectPins,
  resolveClusterPress,
  type PinCluster
} from '@/domain/places/chart/clusterPins'
import { projectBounds, projectCoordinates, unprojectPoint, type Point } from '@/domain/places/chart/projection'
import {
  clampScale,
  encloseWithRectangle,
  fitViewport,
  getVisibleArea,
  isPointInView,
  MAX_SCALE,
  MIN_SCALE,
  type Size,
  type Viewport
} from '@/domain/places/chart/viewport'
import type { Bounds } from '@/domain/places/geodesy'
import type { PlaceMapProps } from '@/domain/places/placeMap'
import { createStylesHook } from '@/hooks/useTheme'

import { useChartColors } from './chartColors'
import { ChartLayer } from './ChartLayer'
import { ClusterMarker, getMarkerBox, SelectedMarker, UserMarker } from './ChartMarkers'
import { CHART_CENTER, DRAWN_MARGIN, useChartCamera } from './useChartCamera'

const ZOOM_BUTTON_FACTOR = 2

// In chart units, about 300 mi: room to center a point that lies beyond the coastline data.
const OUTLIER_PADDING = 5000

/** The area that can be panned: the coastline data, widened to reach every point. */
function getContentSize(points: Point[]): Size {
  const { x, y, width, height } = encloseWithRectangle(points.concat(CHART_CENTER))
  const getSpan = (center: number, start: number, length: number): number =>
    2 * Math.max(center, center - start + OUTLIER_PADDING, start + length - center + OUTLIER_PADDING)

  return { width: getSpan(CHART_CENTER.x, x, width), height: getSpan(CHART_CENTER.y, y, height) }
}

function convertToChartPoint(contentPoint: Point): Point {
  return { x: contentPoint.x + CHART_CENTER.x, y: contentPoint.y + CHART_CENTER.y }
}

/** Moving the range rings rasterizes the whole SVG again, which a move of under one screen point does not justify. */
function snapToScreenPoint(chartUnits: number, scale: number): number {
  return Math.round(chartUnits * scale) / scale
}

function findClusterNear(clusters: PinCluster[], point: Point, scale: number): PinCluster | undefined {
  const measureDistance = (cluster: PinCluster): number => {
    const box = getMarkerBox(
      { x: (cluster.x - point.x) * scale, y: (cluster.y - point.y) * scale },
      cluster.pins.length
    )
    return Math.hypot(box.x + box.width / 2, box.y + box.height / 2)
  }

  return clusters
    .filter(cluster => measureDistance(cluster) < MARKER_SPACING * 0.7)
    .sort((a, b) => measureDistance(a) - measureDistance(b))[0]
}

export function OfflineChart({
  camera,
  bottomInset,
  userPosition,
  radiusMi,
  pins,
  selectedPinId,
  onSelectPin,
  onLongPress
}: PlaceMapProps): ReactElement {
  const colors = useChartColors()
  const styles = useStyles()
  const [size, setSize] = useState<Size>({ width: 0, height: 0 })
  const [target, setTarget] = useState<{ camera: Bounds; viewport: Viewport } | null>(null)
  const { transform, drawnViewport, getViewport, animateTo } = useChartCamera(target?.viewport ?? null)

  const isMeasured = size.width > 0 && size.height > 0
  // Memoized one by one, so that a GPS fix keeps the markers and the coastline.
  const projectedPins = useMemo(() => projectPins(pins), [pins])
  const selectedPin = projectedPins.find(pin => pin.id === selectedPinId)
  const userPoint = userPosition && projectCoordinates(userPosition)
  const userX = userPoint && drawnViewport && snapToScreenPoint(userPoint.x, drawnViewport.scale)
  const userY = userPoint && drawnViewport && snapToScreenPoint(userPoint.y, drawnViewport.scale)
  const area = useMemo(() => drawnViewport && getVisibleArea(drawnViewport, size, DRAWN_MARGIN), [drawnViewport, size])
  const clusters = useMemo(
    () => (area && drawnViewport ? clusterPins(projectedPins, area, drawnViewport.scale) : []),
    [projectedPins, area, drawnViewport]
  )

  const drawnUserPoint = useMemo(
    () => (userX === null || userY === null ? null : { x: userX, y: userY }),
    [userX, userY]
  )

  function centerAboveInset({ x, y }: Point, scale: number): Viewport {
    return { x, y: y + bottomInset / 2 / scale, scale }
  }

  if (isMeasured && target?.camera !== camera) {
    const viewport = fitViewport(projectBounds(camera), size)
    const isHidden = selectedPin && !isPointInView(selectedPin, viewport, size, bottomInset)
    setTarget({ camera, viewport: isHidden ? centerAboveInset(selectedPin, viewport.scale) : viewport })
  }

  const revealSelectedPin = useEffectEvent(() => {
    if (!selectedPin || !drawnViewport) return
    const viewport = getViewport()
    if (!isPointInView(selectedPin, viewport, size, bottomInset))
      animateTo(centerAboveInset(selectedPin, viewport.scale))
  })

  useEffect(() => revealSelectedPin(), [selectedPin?.x, selectedPin?.y, bottomInset])

  function pressCluster(cluster: PinCluster): void {
    const action = resolveClusterPress(cluster, { scale: getViewport().scale, size, selectedPinId })
    if ('viewport' in action) animateTo(action.viewport)
    onSelectPin('pinId' in action ? action.pinId : null)
  }

  function tapChart(contentPoint: Point): void {
    const cluster = findClusterNear(clusters, convertToChartPoint(contentPoint), getViewport().scale)
    if (cluster) pressCluster(cluster)
    else onSelectPin(null)
  }

  function zoomBy(factor: number): void {
    const viewport = getViewport()
    animateTo({ ...viewport, scale: clampScale(viewport.scale * factor) })
  }

  return (
    <View style={[styles.chart, { backgroundColor: colors.water }]}>
      <ZoomSurface
        transform={transform}
        viewport={size}
        content={getContentSize(drawnUserPoint ? [drawnUserPoint, ...projectedPins] : projectedPins)}
        minScale={MIN_SCALE}
        maxScale={MAX_SCALE}
        doubleTapMode="step"
        contentStyle={styles.origin}
        onViewportChange={newSize => startTransition(() => setSize(newSize))}
        onTap={tapChart}
        onLongPress={onLongPress && (point => onLongPress(unprojectPoint(convertToChartPoint(point))))}
      >
        {area && drawnViewport && (
          <>
            <ChartLayer
              area={area}
              scale={drawnViewport.scale}
              clusters={clusters}
              userPoint={drawnUserPoint}
              radiusMi={radiusMi}
            />
            {clusters.map(cluster => (
              <ClusterMarker key={cluster.id} cluster={cluster} transform={transform} onActivate={pressCluster} />
            ))}
            {drawnUserPoint && <UserMarker point={drawnUserPoint} transform={transform} />}
            {selectedPin && <SelectedMarker point={selectedPin} transform={transform} />}
          </>
        )}
      </ZoomSurface>
      <View style={styles.caption}>
        <Text variant="label" maxScale={1.2}>
          Not for navigation
        </Text>
      </View>
      <View style={styles.zoomButtons}>
        <IconButton icon={Plus} label="Zoom in" variant="floating" onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)} />
        <IconButton icon={Minus} label="Zoom out" variant="floating" onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    chart: { flex: 1 },
    origin: { height: 0, width: 0 },
    caption: {
      backgroundColor: colors.surface,
      borderRadius: 6,
      left: SPACING.md,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 3,
      pointerEvents: 'none',
      position: 'absolute',
      top: SPACING.md
    },
    zoomButtons: { gap: SPACING.sm, position: 'absolute', right: SPACING.md, top: SPACING.md }
  })
)
