import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal:
      '36,301 39,291 52,288 170,285 284,282 322,272 366,254 430,243 520,241 640,252 770,272 890,289 970,295 1012,290',
    ventral:
      '36,301 39,311 52,314 170,317 284,320 322,331 366,350 430,363 520,367 640,360 770,344 890,329 970,323 1010,326',
    colors: '0:#565242 35:#77725e 70:#8a836c 88:#a29a82 100:#e2dece',
    lineColor: '#28241a',
    sheen: 0.24,
    volume: 1,
    grain: 1.1,
    tailBlend: 40
  },
  head: {
    eyes: [
      { center: '362,324', radius: 7, iris: '#c2b47c', aspect: 0.85 },
      { center: '362,276', radius: 6, iris: '#c2b47c', aspect: 0.75 }
    ]
  },
  caudal: {
    kind: 'fleshy',
    edge: '1164,206 1156,240 1118,292 1086,334 1068,360',
    front: '1086,248',
    rear: '1036,344',
    rounding: 10,
    colors: '#857d65 #7f775f #958d74',
    margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }],
    marks: [
      {
        kind: 'stroke',
        points: '1000,308 1076,276 1152,218',
        width: [22, 14, 0],
        color: '#aaa288',
        opacity: 0.5,
        blur: 4
      }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '380,256 540,250',
      edge: '512,166 540,196 566,236',
      front: '440,214',
      rounding: 12,
      layer: 'behind',
      colors: '#6a634f #857d65',
      margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }]
    },
    {
      kind: 'fleshy',
      base: '626,346 716,340',
      edge: '704,412 730,388 760,358',
      front: '660,382',
      rounding: 10,
      colors: '#7a725c #8b836b #9d957c',
      margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }]
    },
    {
      kind: 'fleshy',
      base: '356,338 548,344',
      edge: '520,470 552,426 584,374',
      front: '410,382 468,436',
      rounding: 14,
      colors: '#8e866e #857d65 #9d957c',
      margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }]
    },
    {
      kind: 'fleshy',
      base: '630,0% 718,0%',
      edge: '726,157 719,197 720,226 729,249 746,259',
      front: '658,219 683,187 704,168',
      rounding: 7,
      colors: '#7a725c #8b836b #9d957c',
      margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }]
    },
    {
      kind: 'fleshy',
      base: '842,0% 918,0%',
      edge: '930,198 922,233 920,258 928,277 944,285',
      front: '868,254 891,225 910,208',
      rounding: 7,
      colors: '#7a725c #8b836b #9d957c',
      margins: [{ color: '#d6cfb8', width: 5, opacity: 0.5 }]
    }
  ],
  marks: [
    {
      kind: 'fringe',
      points: '50,290 170,287 278,284',
      count: 24,
      length: 19,
      width: 5,
      slant: 2,
      color: '#dccfa8',
      ring: { color: '#28241a', width: 1 },
      layer: 'behind'
    },
    {
      kind: 'fringe',
      points: '50,312 170,315 278,318',
      count: 24,
      length: -19,
      width: 5,
      slant: 2,
      color: '#dccfa8',
      ring: { color: '#28241a', width: 1 },
      layer: 'behind'
    },
    { kind: 'shape', points: '20,270! 290,270! 330,300 290,332! 20,332!', color: '#9a9075', opacity: 0.9, blur: 6 },
    { kind: 'ridge', points: '44,301 200,301 350,300', width: 9, color: '#a49a7e', opacity: 0.6 },
    { kind: 'stroke', points: '400,298 500,284 630,262', width: [0, 22, 0], color: '#b5ad92', opacity: 0.4, blur: 7 },
    {
      kind: 'spot',
      points: '386,326 385,274',
      radius: 3.6,
      stretch: 1.9,
      color: '#211d14',
      opacity: 0.85,
      blur: 0.8,
      ring: { color: '#b5ad92', width: 2, opacity: 0.6 },
      layer: 'surface'
    },
    { kind: 'ridge', points: '760,80% 880,76% 1000,66%', width: 7, color: '#a29a82', opacity: 0.6 }
  ]
} satisfies FishDrawing
