import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,312 70,290 122,246 210,206 330,182 460,178 600,196 740,232 870,274 940,287 992,283',
    ventral: '60,320 76,338 140,372 250,402 400,416 550,410 690,382 820,342 930,319 992,323',
    colors: '0:#3f4448 14:#666a6c 32:#9c9ea6 52:#cfd0d8 76:#e6e6ea 96:#f4f2ee',
    lineColor: '#24262a',
    sheen: 0.8,
    iridescence: ['#b8a070', '#c4b4dc', '#d4e0ea'],
    tailBlend: 34
  },
  scales: { size: 8, strength: 0.55 },
  head: {
    eyes: [{ center: '150,274', radius: 15, iris: '#c8a650' }],
    mouth: { line: '58,312 104,321 156,337', lowerLine: '60,320 104,327 156,337', lips: 7, maxilla: 28 },
    gillCover: '252,222 288,254 304,298 286,352 226,397',
    preopercle: '220,250 238,304 228,348 186,376',
    nostrils: '104,281 113,277'
  },
  caudal: {
    kind: 'sickle',
    edge: '1148,148 1092,222 1052,303 1092,384 1146,456',
    front: '1056,200',
    rear: '1056,406',
    rays: 24,
    colors: '#75746a #75693e #4a473c'
  },
  fins: [
    {
      base: '388,0% 496,0%',
      edge: '402,162 432,144 472,156 506,178',
      spines: 7,
      spineWidth: 2.6,
      colors: '#55585a #8c8a7c'
    },
    {
      base: '510,0% 924,0%',
      edge: '588,126 604,160 650,181 790,222 932,272',
      front: '544,148',
      rays: 33,
      rounding: 5,
      colors: '#8a7c46 #55534a'
    },
    {
      base: '656,100% 924,100%',
      edge: '718,448 730,412 762,388 850,352 932,332',
      front: '682,424',
      rays: 21,
      rounding: 5,
      colors: '#b0a678 #6e6b5c',
      margins: [{ color: '#f0eee4', width: 3, opacity: 0.8 }]
    },
    {
      base: '326,96% 358,98%',
      edge: '398,470 406,446 402,422',
      rays: 6,
      rounding: 5,
      colors: '#dedbd0 #8a866c',
      leadingEdge: { color: '#f6f4ee', width: 4 }
    },
    {
      base: '308,310 308,340',
      edge: '432,326 406,342 368,352 332,352',
      front: '366,302',
      rays: 18,
      rounding: 5,
      opacity: 0.9,
      colors: '#b4b0a0 #7e7650'
    }
  ],
  lateralLine: { points: '280,24% 390,21% 520,30% 660,47% 800,50% 970,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'shape',
      points: '60,300 130,226 260,176 400,200 330,244 170,290',
      color: '#b4b4b4',
      opacity: 0.75,
      blur: 12
    },
    {
      kind: 'stroke',
      points: '166,280 300,282 500,284 720,295 960,302',
      width: [12, 30, 32, 22, 8],
      color: '#d8aa30',
      opacity: 0.78,
      blur: 6,
      roughness: 2
    },
    {
      kind: 'stroke',
      points: '84,316 150,274 232,236 316,206 400,178',
      width: [10, 24, 28, 26, 20],
      color: '#2c2418',
      opacity: 0.85,
      blur: 3
    },
    { kind: 'ridge', points: '920,50% 996,50%', width: 4, color: '#8e8c80', opacity: 0.5 }
  ]
} satisfies FishDrawing
