import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '44,318 48,303 70,288 130,266 220,246 330,238 450,241 580,254 700,272 800,286 850,289 890,284',
    ventral: '44,318 49,330 70,340 130,353 220,367 330,376 450,375 580,361 700,343 800,328 850,325 888,328',
    colors: '0:#66523a 28:#8a7250 62:#a8916c 100:#b8a27c',
    lineColor: '#28221c',
    sheen: 0.22,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '132,292', radius: 4.2, iris: '#c9c2a0', pupilSize: 0.5 }],
    mouth: { line: '78,341 94,336 114,341', lips: 0 },
    gillSlits: { first: '232,300 236,320 233,340', last: '288,303 292,318 291,331' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,218 1162,248 1128,274! 1116,266! 1050,308 980,346 940,362',
    front: '1030,246',
    rear: '912,348',
    colors: '#957d5a #836b4a #735d40',
    rounding: 12,
    marks: [
      {
        kind: 'stroke',
        points: '880,304 1000,276 1150,228',
        width: [26, 16, 0],
        color: '#a8916c',
        opacity: 0.5,
        blur: 5
      },
      { kind: 'stroke', points: '890,326 1010,290 1140,240', width: [0, 5, 0], color: '#2b2015', opacity: 0.3, blur: 2 }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '262,353 354,356',
      edge: '306,445 321,420 337,394 349,378 356,371',
      front: '271,384 283,414 294,433',
      rounding: 7,
      colors: '#9a896f #a39682',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '526,0% 630,0%',
      edge: '638,154 641,194 644,223 649,246 656,256',
      front: '557,214 584,181 610,162',
      rounding: 20,
      colors: '#6b573d #7a6446 #735d42'
    },
    {
      kind: 'fleshy',
      base: '696,0% 774,0%',
      edge: '784,203 785,233 786,254 790,270 796,277',
      front: '721,247 742,223 762,209',
      rounding: 17,
      colors: '#6b573d #7a6446 #735d42'
    },
    {
      kind: 'fleshy',
      base: '752,100% 814,100%',
      edge: '824,382 826,361 827,347 828,336 830,332',
      front: '787,366',
      rounding: 16,
      colors: '#c2ad86 #a8916c #8a7250'
    },
    {
      kind: 'fleshy',
      base: '516,100% 600,100%',
      edge: '600,422 606,398 611,381 615,368 618,363',
      front: '558,404',
      rounding: 20,
      colors: '#c5b089 #a8916c #8a7250'
    },
    {
      kind: 'fleshy',
      base: '268,345 360,348',
      edge: '396,488 400,455 402,422 402,401 400,392',
      front: '296,395 331,442 364,471',
      rounding: 24,
      colors: '#a8916c #8a7250 #715c41'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '34.0,50% 102,62% 152,66% 212,66% 290,72% 380,74% 436,78% 516,76% 606,70% 880,68% 950,84% 950,125%! 34.0,125%!',
      color: '#dcc9a0',
      blur: 11
    },
    {
      kind: 'stroke',
      points: '320,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#28221c',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '232,0% 930,0% 930,55% 232,55%',
      color: '#28221c',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '218,284 261,286 330,298', width: [0, 12, 0], color: '#28221c', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '174,300', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '102,286 132,280 176,278', width: [0, 7, 0], color: '#28221c', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '118,315 134,337 126,359', width: [0, 8, 0], color: '#28221c', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '54,35% 120,35% 120,85% 54,85%',
      color: '#28221c',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '80,345 96,340 116,345',
      width: [5, 7, 0],
      color: '#28221c',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '106,333 114,337 118,344',
      width: [0.4, 1.6, 0.4],
      color: '#28221c',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'mottling', size: 34, coverage: 0.35, color: '#4a3620', opacity: 0.1, blur: 5 },
    { kind: 'spot', points: '152,298', radius: 1.8, color: '#2b2015', opacity: 0.7 },
    {
      kind: 'stroke',
      points: '56,330 51,343 50,358',
      width: [6, 5, 3.5],
      color: '#8a7250',
      ring: { color: '#2b2015', width: 0.8 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '68,334 67,350 71,366',
      width: [7, 6, 3.5],
      color: '#b8a27c',
      ring: { color: '#2b2015', width: 0.8 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '60,326 67,328 72,338',
      width: [1, 3.5, 1],
      color: '#2b2015',
      opacity: 0.7,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
