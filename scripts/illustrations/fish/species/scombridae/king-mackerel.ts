import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '44,304 60,294 130,264 230,238 360,224 500,220 640,228 780,250 920,280 1000,291 1050,286',
    ventral: '42,313 58,323 130,348 230,368 360,381 500,386 640,380 780,358 920,328 1000,317 1050,322',
    colors: '0:#1d3844 16:#3d6470 32:#84a3ac 48:#c8d4da 70:#e9edf0 92:#fafbfb',
    lineColor: '#14242d',
    sheen: 1,
    iridescence: ['#6fc2b8', '#bfb4e0', '#e6dfe8'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '134,290', radius: 12, iris: '#d5d6c0' }],
    mouth: {
      line: '44,304 96,311 152,324',
      lowerLine: '42,313 96,320 152,324',
      lips: 4,
      maxilla: 11,
      teeth: [{ jaw: 'both', count: 11, length: 5, span: [6, 76] }]
    },
    gillCover: '210,256 242,276 256,304 240,338 188,360',
    preopercle: '188,274 204,308 196,334 164,344',
    nostrils: '106,289'
  },
  caudal: {
    kind: 'sickle',
    edge: '1160,152 1120,234 1088,304 1120,374 1158,452',
    front: '1092,218',
    rear: '1092,388',
    rays: 26,
    colors: '#6d8793 #4c6573 #344a57'
  },
  fins: [
    {
      base: '276,0% 540,0%',
      edge: '296,182 340,186 420,204 550,217',
      spines: 15,
      spineWidth: 2.2,
      notch: 0.16,
      colors: '#5d7d88 #8aa2aa'
    },
    { kind: 'sickle', base: '566,0% 676,0%', edge: '644,142 640,186 656,216 686,226', colors: '#4b6874 #2a3f4b' },
    { kind: 'sickle', base: '600,100% 700,100%', edge: '672,456 668,416 682,388 708,378', colors: '#e2e8ea #a9b9c1' },
    { base: '280,96% 302,97%', edge: '336,408 328,392 318,382', rays: 6, rounding: 4, colors: '#eef1f2 #b9c5cb' },
    { kind: 'sickle', base: '256,298 256,322', edge: '382,304 334,318 304,334 278,334', colors: '#7c939d #2d424e' }
  ],
  finlets: [
    { side: 'dorsal', span: [706, 974], count: 9, size: 17, color: '#47626e' },
    { side: 'ventral', span: [726, 974], count: 8, size: 17, color: '#b9c6cc' }
  ],
  lateralLine: {
    points: '236,26% 400,27% 540,31% 590,42% 630,64% 680,68% 730,60% 780,66% 840,56% 900,58% 1000,50%',
    isSolid: true,
    width: 2.8,
    opacity: 0.75
  },
  marks: [{ kind: 'ridge', points: '972,304 1010,304 1056,304', width: 8, color: '#3d5561', layer: 'front' }]
} satisfies FishDrawing
