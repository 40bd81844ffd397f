import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import type { ZoomTransform } from '@/components/ZoomView/zoomTransform'
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme'
import { getClusterLabel, type PinCluster } from '@/domain/places/chart/clusterPins'
import type { Point, Rectangle } from '@/domain/places/chart/projection'
import { useColors } from '@/hooks/useTheme'

import { useChartColors } from './chartColors'
import { CHART_CENTER } from './useChartCamera'

const PIN_SIZE = 24
const SELECTED_PIN_SIZE = 34
const CLUSTER_SIZE = 32

// A pin is a square turned onto its one sharp corner, which is this share of its size below its center.
const PIN_TIP_RATIO = 0.68

/** What the marker of `pinCount` pins at `point` covers, in screen points. */
export function getMarkerBox({ x, y }: Point, pinCount: number): Rectangle {
  const centerY = pinCount === 1 ? y - PIN_SIZE * PIN_TIP_RATIO : y

  return { x: x - CLUSTER_SIZE / 2, y: centerY - CLUSTER_SIZE / 2, width: CLUSTER_SIZE, height: CLUSTER_SIZE }
}

type AnchorProps = { point: Point; transform: SharedValue<ZoomTransform> }

/** Centers its children on a chart point, and keeps their size while the chart zooms. */
function Anchor({ point: { x, y }, transform, children }: AnchorProps & { children: ReactNode }): ReactElement {
  const translateX = x - CHART_CENTER.x
  const translateY = y - CHART_CENTER.y
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX }, { translateY }, { scale: 1 / transform.get().scale }]
  }))

  return <Animated.View style={[styles.anchor, animatedStyle]}>{children}</Animated.View>
}

function PinShape({ size, color }: { size: number; color: string }): ReactElement {
  const { markerOutline } = useChartColors()
  const transform = [{ translateY: -size * PIN_TIP_RATIO }, { rotate: '45deg' }]

  return (
    <View
      style={[
        styles.shape,
        {
          backgroundColor: color,
          borderColor: markerOutline,
          borderRadius: size / 2,
          borderBottomRightRadius: 1,
          height: size,
          transform,
          width: size
        }
      ]}
    >
      <View style={{ backgroundColor: markerOutline, borderRadius: size, height: size / 3, width: size / 3 }} />
    </View>
  )
}

type ClusterMarkerProps = Pick<AnchorProps, 'transform'> & {
  cluster: PinCluster
  onActivate: (cluster: PinCluster) => void
}

/** The chart resolves touches to the nearest marker itself; `onActivate` serves screen readers. */
export function ClusterMarker({ cluster, transform, onActivate }: ClusterMarkerProps): ReactElement {
  const { accent } = useColors()
  const { markerOutline } = useChartColors()

  return (
    <Anchor point={cluster} transform={transform}>
      <View
        accessible
        testID="chart-marker"
        role="button"
        aria-label={getClusterLabel(cluster)}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onActivate(cluster)}
        style={styles.target}
      >
        {cluster.pins.length === 1 ? (
          <PinShape size={PIN_SIZE} color={accent} />
        ) : (
          <View style={[styles.shape, styles.cluster, { backgroundColor: accent, borderColor: markerOutline }]}>
            <Text variant="secondaryStrong" color="onAccent" maxScale={1}>
              {cluster.pins.length}
            </Text>
          </View>
        )}
      </View>
    </Anchor>
  )
}

export function SelectedMarker(props: AnchorProps): ReactElement {
  const { selected } = useColors()

  return (
    <Anchor {...props}>
      <PinShape size={SELECTED_PIN_SIZE} color={selected} />
    </Anchor>
  )
}

export function UserMarker(props: AnchorProps): ReactElement {
  const { user } = useChartColors()
  const { onHeader } = useColors()

  return (
    <Anchor {...props}>
      <View
        accessible
        role="img"
        aria-label="Your position"
        style={[styles.userHalo, { backgroundColor: `${user}38` }]}
      >
        <View style={[styles.userDot, { backgroundColor: user, borderColor: onHeader }]} />
      </View>
    </Anchor>
  )
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
  anchor: {
    ...CENTERED,
    height: MIN_TARGET_SIZE,
    left: -MIN_TARGET_SIZE / 2,
    position: 'absolute',
    top: -MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE
  },
  target: { ...CENTERED, height: MIN_TARGET_SIZE, width: MIN_TARGET_SIZE },
  shape: { ...CENTERED, borderWidth: 2 },
  cluster: { borderRadius: RADIUS.pill, height: CLUSTER_SIZE, minWidth: CLUSTER_SIZE, paddingHorizontal: 3 },
  userHalo: { ...CENTERED, borderRadius: RADIUS.pill, height: 36, width: 36 },
  userDot: { borderRadius: RADIUS.pill, borderWidth: 3, height: 18, width: 18 }
})
