import { act, fireEvent, screen } from 'expo-router/testing-library'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { advanceTime } from '../renderApp'

const CHART_SIZE = { width: 390, height: 690 }

// Longer than a camera animation and the redraw after it.
const SETTLE_TIME_MS = 600

/** Jest has no layout pass, and the chart draws nothing until it has a size. */
export async function layOutChart(): Promise<void> {
  fireEvent(screen.getByTestId('zoom-surface'), 'layout', { nativeEvent: { layout: CHART_SIZE } })
  await advanceTime(SETTLE_TIME_MS)
}

/** `offset` is in points from the center of the chart. */
export async function touchChart(gesture: 'tap' | 'long-press', offset = { x: 0, y: 0 }): Promise<void> {
  const point = { x: CHART_SIZE.width / 2 + offset.x, y: CHART_SIZE.height / 2 + offset.y }
  act(() =>
    fireGestureHandler(
      getByGestureTestId(`zoom-${gesture}`),
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...point }))
    )
  )
  await advanceTime(SETTLE_TIME_MS)
}
