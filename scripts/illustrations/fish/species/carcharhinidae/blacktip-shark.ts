import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '36,308 48,296 120,270 230,240 360,220 470,218 600,234 740,262 860,284 920,286 966,272',
    ventral: '36,308 50,319 120,340 230,367 360,386 480,389 620,374 750,350 860,328 920,324 966,332',
    colors: '0:#4c575e 25:#6c787e 50:#8c979a 62:#a9b1b2 70:#eceeea 95:#f8f8f4',
    lineColor: '#1f272c',
    sheen: 0.35,
    iridescence: ['#a8977c'],
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '128,298', radius: 7.5, iris: '#c8c8a0', hasSlitPupil: true }],
    mouth: { line: '116,336 146,334 182,342', lips: 0 },
    gillSlits: { first: '244,286 250,314 246,344', last: '308,290 313,314 310,338' },
    nostrils: '82,315'
  },
  caudal: {
    kind: 'fleshy',
    edge: '1164,136 1154,172 1130,196! 1122,192! 1074,262 1036,314 1042,366 1056,428',
    front: '1060,198',
    rear: '1000,376',
    colors: '#737f84 #626e74 #505b62',
    margins: [{ color: '#1a1e22', width: 4, opacity: 0.6 }],
    marks: [{ kind: 'spot', points: '1056,428', radius: 40, color: '#101316', blur: 5 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '392,0% 528,0%',
      edge: '526,96 522,150 528,200 566,222',
      front: '456,144',
      colors: '#515c63 #5f6b72',
      tip: { color: '#101316', width: 22, blur: 5 }
    },
    {
      kind: 'fleshy',
      base: '796,0% 840,0%',
      edge: '834,242 842,264 876,278',
      rounding: 4,
      colors: '#515c63 #5f6b72',
      tip: { color: '#101316', width: 15 }
    },
    {
      kind: 'fleshy',
      base: '790,100% 834,100%',
      edge: '838,378 840,350 868,334',
      rounding: 4,
      colors: '#e4e6e2 #d4d8d6'
    },
    {
      kind: 'fleshy',
      base: '630,100% 690,100%',
      edge: '688,416 694,386 722,364',
      colors: '#d8dcda #8c979a',
      tip: { color: '#101316', width: 14 }
    },
    {
      kind: 'fleshy',
      base: '310,348 384,362',
      edge: '462,506 428,436 406,390 410,374',
      front: '366,440',
      colors: '#8c979a #66727a #566168',
      tip: { color: '#101316', width: 42 }
    }
  ],
  marks: [
    { kind: 'shape', points: '330,60% 480,60% 620,66% 700,84% 560,82% 400,74%', color: '#8c979a', blur: 4 },
    {
      kind: 'stroke',
      points: '430,55% 560,59% 680,70% 760,84%',
      width: [0, 14, 22],
      color: '#f0f1ec',
      opacity: 0.9,
      blur: 3
    }
  ]
} satisfies FishDrawing
