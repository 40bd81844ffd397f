import { layOutTownLabels } from '../chart/layOutTownLabels'

const frame = { x: 0, y: 0, width: 400, height: 400 }
const destin = { name: 'Destin', x: 200, y: 200 }

describe('layOutTownLabels', () => {
  it('names only the first of two close towns', () => {
    expect(layOutTownLabels([destin, { name: 'Shalimar', x: 220, y: 190 }], frame, [])).toMatchObject([destin])
  })

  it('keeps a name inside the frame', () => {
    const [{ box }] = layOutTownLabels([{ ...destin, x: 390 }], frame, [])
    expect(box.x + box.width).toBeLessThan(390)
  })

  it('puts a name beside the marker that covers its town', () => {
    const [{ box }] = layOutTownLabels([destin], frame, [{ x: 190, y: 190, width: 32, height: 32 }])
    expect(box.x).toBeGreaterThan(222)
  })
})
