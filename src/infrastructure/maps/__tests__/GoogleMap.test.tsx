import { fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createNativePlaceServices } from '../createNativePlaceServices'
import { GoogleMap } from '../GoogleMap'

const mockAnimateToRegion = jest.fn()

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }))

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')

  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }))
      return <View testID="map" {...props} />
    },
    Marker: props => <View testID="marker" {...props} />,
    Circle: props => <View testID="circle" {...props} />
  }
})

const PINS = [
  { id: 'ramp', name: 'Ramp', lat: 30.2, lng: -87.2 },
  { id: 'east', name: 'East dock', lat: 29.8, lng: -86.8 },
  { id: 'west', name: 'West dock', lat: 29.8, lng: -86.81 },
  { id: 'far', name: 'Far ramp', lat: 27, lng: -97 }
]

function renderMap(overrides = {}) {
  const props = {
    camera: { west: -87.5, south: 29.5, east: -86.5, north: 30.5 },
    bottomInset: 0,
    userPosition: null,
    radiusMi: null,
    pins: PINS,
    selectedPinId: null,
    onSelectPin: jest.fn(),
    ...overrides
  }
  render(<GoogleMap {...props} />)
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 690 } } })
  fireEvent(getMap(), 'mapReady')
  mockAnimateToRegion.mockClear()

  return { ...props, update: changes => screen.rerender(<GoogleMap {...props} {...changes} />) }
}

const getMap = () => screen.getByTestId('map')

const listMarkerLabels = () => screen.getAllByTestId('marker').map(marker => marker.props.accessibilityLabel)

describe('GoogleMap', () => {
  it('opens Google’s map on the camera’s region', () => {
    renderMap()
    expect(getMap().props).toMatchObject({
      provider: 'google',
      initialRegion: { latitude: 30, longitude: -87, latitudeDelta: 1, longitudeDelta: 1 }
    })
  })

  it('moves to a new camera', () => {
    renderMap().update({ camera: { west: -90, south: 28, east: -88, north: 30 } })
    expect(mockAnimateToRegion.mock.calls).toEqual([
      [{ latitude: 29, longitude: -89, latitudeDelta: 2, longitudeDelta: 2 }]
    ])
  })

  it('stays where the user left it when the position changes', () => {
    renderMap().update({ userPosition: { lat: 30.1, lng: -87 } })
    expect(mockAnimateToRegion).not.toHaveBeenCalled()
  })

  it('shows the user only with a position, as iOS would otherwise prompt', () => {
    const map = renderMap()
    expect(getMap()).toHaveProp('showsUserLocation', false)

    map.update({ userPosition: { lat: 30, lng: -87 } })
    expect(getMap()).toHaveProp('showsUserLocation', true)
  })

  it('draws the radius in meters', () => {
    renderMap({ userPosition: { lat: 30, lng: -87 }, radiusMi: 25 })
    expect(screen.getByTestId('circle').props).toMatchObject({
      center: { latitude: 30, longitude: -87 },
      radius: expect.closeTo(40_233.6)
    })
  })

  it('marks the pins in view, grouping those that would overlap', () => {
    renderMap()
    expect(listMarkerLabels().sort()).toEqual(['2 places near East dock', 'Ramp'])
  })

  it('puts a marker on its pin', () => {
    renderMap()
    expect(screen.getByLabelText('Ramp').props.coordinate).toEqual({
      latitude: expect.closeTo(30.2, 6),
      longitude: expect.closeTo(-87.2, 6)
    })
  })

  it('zooms a pressed group until its pins separate', () => {
    renderMap()
    fireEvent.press(screen.getByLabelText(/^2 places/))
    const [region] = mockAnimateToRegion.mock.lastCall
    fireEvent(getMap(), 'regionChangeComplete', { ...region, longitudeDelta: region.longitudeDelta / 2 })

    expect(listMarkerLabels().sort()).toEqual(['East dock', 'West dock'])
  })

  it('selects pins at one position in turn', () => {
    const map = renderMap({ pins: [PINS[0], { ...PINS[0], id: 'twin' }], selectedPinId: 'ramp' })
    fireEvent.press(screen.getByLabelText('Ramp, selected'))
    expect(map.onSelectPin).toHaveBeenCalledWith('twin')
  })

  it('keeps the selection when iOS reports a marker press to the map too', () => {
    const map = renderMap()
    fireEvent.press(screen.getByLabelText('Ramp'))
    fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press' } })
    expect(map.onSelectPin.mock.calls).toEqual([['ramp']])
  })

  it('moves to a selected pin that is out of view', () => {
    renderMap().update({ selectedPinId: 'far' })
    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: expect.closeTo(27, 1),
      longitude: expect.closeTo(-97)
    })
  })

  it('reports the coordinates of a long press', () => {
    const map = renderMap({ onLongPress: jest.fn() })
    fireEvent(getMap(), 'longPress', { nativeEvent: { coordinate: { latitude: 29.5, longitude: -87.2 } } })
    expect(map.onLongPress).toHaveBeenCalledWith({ lat: 29.5, lng: -87.2 })
  })
})

describe('createNativePlaceServices', () => {
  it.each([true, false])('offers the street map only if this platform has a key: %s', hasKey => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey } }
    expect(createNativePlaceServices().StreetMap).toBe(hasKey ? GoogleMap : null)
  })
})
