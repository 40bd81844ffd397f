import { suggestCorrection } from '../suggestCorrection'

it.each([
  [{ lat: 29.5, lng: 87.2 }, 'missingMinus'],
  [{ lat: -87.2, lng: 29.5 }, 'swappedAxes'],
  [{ lat: 87.2, lng: 29.5 }, 'swappedAxes']
])('explains %j as %s', (position, mistake) => {
  expect(suggestCorrection(position)).toEqual({ mistake, position: { lat: 29.5, lng: -87.2 } })
})

it('suggests nothing for a position in Alaska', () => {
  expect(suggestCorrection({ lat: 59.5, lng: -151.9 })).toBeUndefined()
})
