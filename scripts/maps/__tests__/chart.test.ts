import { statSync } from 'node:fs'

import chart from '@assets/maps/chart.json'
import { Resvg } from '@resvg/resvg-js'

import { projectCoordinates } from '@/domain/places/chart/projection'
import { selectTiles } from '@/domain/places/chart/selectTiles'

function isLand(lat, lng, scale) {
  const area = { ...projectCoordinates({ lat, lng }), width: 1, height: 1 }
  const paths = selectTiles(chart, area, scale).map(tile => `<path d="${tile.landPath}"/>`)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${area.x} ${area.y} 1 1">${paths.join('')}</svg>`

  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels[3] === 255
}

describe('the bundled chart', () => {
  it('is at most 250 KB', () => expect(statSync('assets/maps/chart.json').size).toBeLessThanOrEqual(250_000))

  it.each([
    ['Houston', 29.76, -95.37, true],
    ['St. Petersburg', 27.78, -82.68, true],
    ['Galveston Bay', 29.55, -94.9, false],
    ['Lake Pontchartrain', 30.18, -90.1, false],
    ['Mobile Bay', 30.45, -88, false],
    ['Lake Okeechobee', 26.95, -80.82, false],
    ['the open Gulf', 26, -90, false]
  ])('tells land from water at %s, in overview and in detail', (_name, lat, lng, expected) => {
    expect([isLand(lat, lng, 0.05), isLand(lat, lng, 1)]).toEqual([expected, expected])
  })
})
