import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,352 72,334 140,300 240,266 330,250 450,256 600,278 760,306 880,324 960,316',
    ventral: '68,364 80,378 150,406 260,430 400,442 540,436 680,416 800,394 880,386 960,394',
    colors: '0:#2c4860 18:#4c7088 38:#94adbc 56:#d6dde2 78:#f0f1f0 95:#fbfaf6',
    lineColor: '#182836',
    sheen: 0.85,
    iridescence: ['#6fb0c0', '#d8c8b0', '#e0d4e4'],
    grain: 0.6
  },
  head: {
    eyes: [{ center: '140,342', radius: 14, iris: '#d4cba0' }],
    mouth: { line: '62,352 94,359 128,370', lowerLine: '68,364 96,367 128,370', lips: 6 },
    gillCover: '228,298 260,326 268,362 244,398 194,416',
    nostrils: '82,338 94,334'
  },
  caudal: {
    edge: '1140,206 1084,288 1022,354 1076,416 1122,490',
    front: '1040,250',
    rear: '1036,452',
    rays: 22,
    rounding: 6,
    colors: '#8ba2b0 #688294 #4a6478'
  },
  fins: [
    {
      kind: 'sickle',
      base: '306,0% 384,0%',
      edge: '376,112 380,176 390,222 406,248',
      rays: 8,
      rayStrength: 1.6,
      colors: '#587890 #8ba0ae',
      leadingEdge: { color: '#2c4458', width: 5 }
    },
    { kind: 'fleshy', base: '748,0% 800,0%', edge: '790,282 816,286 816,308', rounding: 10, colors: '#3c5a72 #5c7a90' },
    {
      kind: 'sickle',
      base: '690,100% 826,100%',
      edge: '752,494 768,450 800,422 842,404',
      rays: 20,
      rayStrength: 1.5,
      colors: '#e4e6e6 #98a8b4'
    },
    { base: '508,95% 546,96%', edge: '590,502 602,474 584,444', rays: 7, colors: '#f0efea #c0c6ca' },
    {
      kind: 'sickle',
      base: '264,384 268,408',
      edge: '410,448 356,442 300,430',
      rays: 11,
      rayStrength: 1.5,
      colors: '#b4c2cc #6c8494',
      leadingEdge: { color: '#46607a', width: 4 }
    }
  ],
  lateralLine: { points: '262,32% 420,36% 640,46% 950,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'stroke',
      points: '308,256 336,176 380,106 450,58 548,34',
      width: [8, 8, 8, 5, 1],
      color: '#4a6880',
      ring: { color: '#182836', width: 0.6, opacity: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '266,385 340,409 410,447 510,508 620,540',
      width: [4, 6, 6, 4, 1],
      color: '#68849a',
      ring: { color: '#182836', width: 0.6, opacity: 0.6 },
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: '108,358 150,392 220,458 320,506 410,520',
      width: [5, 7, 5, 1],
      color: '#c4d0d8',
      ring: { color: '#182836', width: 0.7, opacity: 0.7 },
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: ['90,380 88,408 98,438', '104,386 112,416 134,444'],
      width: [4, 1],
      color: '#f2f0e8',
      ring: { color: '#182836', width: 0.7, opacity: 0.7 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
