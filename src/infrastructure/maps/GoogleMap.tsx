import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps'

import { COLORS, FONTS, RADIUS } from '@/constants/theme'
import {
  clusterPins,
  getClusterLabel,
  projectPins,
  resolveClusterPress,
  type PinCluster
} from '@/domain/places/chart/clusterPins'
import { projectBounds, projectCoordinates, unprojectPoint, unprojectRectangle } from '@/domain/places/chart/projection'
import { getVisibleArea, isPointInView, type Viewport } from '@/domain/places/chart/viewport'
import type { Bounds, Coordinates } from '@/domain/places/geodesy'
import type { PlaceMapProps } from '@/domain/places/placeMap'
import { KILOMETERS_PER_MILE } from '@/domain/units/units'

// Markers exist this many points beyond the view, so that a pan does not start on an empty map.
const MARKER_MARGIN = 160

const { accent, link, onAccent, tape } = COLORS.light

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng }
}

function convertToRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west
  }
}

function convertToViewport({ latitude: lat, longitude: lng, longitudeDelta }: Region, width: number): Viewport {
  const span = projectBounds({ west: 0, east: longitudeDelta, south: 0, north: 0 })

  return { ...projectCoordinates({ lat, lng }), scale: width / span.width }
}

export function GoogleMap({
  camera,
  bottomInset,
  userPosition,
  radiusMi,
  pins,
  selectedPinId,
  onSelectPin,
  onLongPress
}: PlaceMapProps): ReactElement {
  const mapRef = useRef<MapView>(null)
  const windowSize = useWindowDimensions()
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height })
  const [isReady, setIsReady] = useState(false)
  const [region, setRegion] = useState(convertToRegion(camera))

  // Google reports and fits regions inside its padding.
  const paddedSize = { width: size.width, height: Math.max(1, size.height - bottomInset) }
  const viewport = convertToViewport(region, size.width)
  const clusters = clusterPins(projectPins(pins), getVisibleArea(viewport, size, MARKER_MARGIN), viewport.scale)
  const selectedPin = pins.find(pin => pin.id === selectedPinId)

  function showViewport(target: Viewport): void {
    mapRef.current?.animateToRegion(convertToRegion(unprojectRectangle(getVisibleArea(target, paddedSize))))
  }

  function pressCluster(cluster: PinCluster): void {
    const action = resolveClusterPress(cluster, { scale: viewport.scale, size, selectedPinId })
    if ('pinId' in action) onSelectPin(action.pinId)
    else showViewport(action.viewport)
  }

  const revealSelectedPin = useEffectEvent(() => {
    const point = selectedPin && projectCoordinates(selectedPin)
    if (point && !isPointInView(point, viewport, paddedSize, 0)) showViewport({ ...point, scale: viewport.scale })
  })

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(camera))
  }, [camera, isReady])

  useEffect(() => {
    if (isReady) revealSelectedPin()
  }, [selectedPin, bottomInset, isReady])

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={convertToRegion(camera)}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      // On iOS this prop prompts for permission, so it waits for a position.
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={setRegion}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelectPin(null)}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={styles.map}
    >
      {userPosition && radiusMi && (
        <Circle
          center={convertToLatLng(userPosition)}
          radius={radiusMi * KILOMETERS_PER_MILE * 1000}
          strokeColor={link}
          strokeWidth={2}
          fillColor={`${link}14`}
        />
      )}
      {clusters.map(cluster => (
        <Marker
          key={`${cluster.id} ${cluster.pins.length}`}
          accessibilityLabel={getClusterLabel(cluster)}
          coordinate={convertToLatLng(unprojectPoint(cluster))}
          anchor={{ x: 0.5, y: cluster.pins.length > 1 ? 0.5 : 1 }}
          pinColor={accent}
          tracksViewChanges={cluster.pins.length > 1}
          onPress={() => pressCluster(cluster)}
        >
          {cluster.pins.length > 1 && (
            <View collapsable={false} style={styles.cluster}>
              <Text allowFontScaling={false} style={styles.count}>
                {cluster.pins.length}
              </Text>
            </View>
          )}
        </Marker>
      ))}
      {selectedPin && (
        <Marker
          key={`selected ${selectedPin.id}`}
          accessibilityLabel={`${selectedPin.name}, selected`}
          coordinate={convertToLatLng(selectedPin)}
          pinColor={tape}
          tracksViewChanges={false}
          zIndex={1}
          onPress={() => {
            const cluster = clusters.find(({ pins: members }) => members.some(pin => pin.id === selectedPinId))
            if (cluster) pressCluster(cluster)
          }}
        />
      )}
    </MapView>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  cluster: {
    alignItems: 'center',
    backgroundColor: accent,
    borderColor: onAccent,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: 38,
    justifyContent: 'center',
    width: 38
  },
  count: { color: onAccent, fontFamily: FONTS.display, fontSize: 15 }
})
