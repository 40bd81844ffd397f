import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '36,308 48,300 130,276 230,254 350,242 470,242 610,254 750,273 860,287 915,288 954,278',
    ventral: '36,308 50,314 136,331 230,349 350,362 470,364 610,356 750,339 860,324 915,321 952,328',
    colors: '0:#5f605c 28:#85857e 62:#a6a69e 100:#bdbdb5',
    lineColor: '#262727',
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '136,296', radius: 10, iris: '#b9c4b0', hasSlitPupil: true }],
    mouth: { line: '136,331 160,326 190,333', lips: 0 },
    gillSlits: { first: '244,302 248,318 245,334', last: '298,305 302,316 301,325' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,176 1156,206 1128,224! 1120,218! 1064,268 1018,314 1016,350 1022,396',
    front: '1060,222',
    rear: '984,362',
    colors: '#92928b #85857e #6c6d68',
    margins: [{ color: '#1a1e22', width: 4, opacity: 0.7 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '286,338 348,341',
      edge: '320,413 328,393 337,374 345,361 350,356',
      front: '291,363 300,388 309,403',
      rounding: 7,
      colors: '#969792 #a0a29d',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '402,0% 506,0%',
      edge: '486,151 495,186 507,211 528,230 552,239',
      front: '427,211 450,181 468,163',
      rounding: 6,
      colors: '#656661 #74746f #6c6d68'
    },
    {
      kind: 'fleshy',
      base: '818,0% 850,0%',
      edge: '842,263 849,272 865,278 896,282',
      front: '831,271',
      rounding: 3,
      colors: '#656661 #74746f #6c6d68',
      tip: { color: '#1c2024', width: 16, opacity: 0.5, blur: 5 }
    },
    {
      kind: 'fleshy',
      base: '774,100% 828,100%',
      edge: '816,360 822,346 835,337 862,331',
      front: '796,351',
      rounding: 3,
      colors: '#ccccc5 #a6a69e #85857e'
    },
    {
      kind: 'fleshy',
      base: '584,100% 636,100%',
      edge: '626,386 633,372 644,363 664,357',
      front: '607,375',
      rounding: 5,
      colors: '#d0d0c9 #a6a69e #85857e'
    },
    {
      kind: 'fleshy',
      base: '292,330 354,333',
      edge: '384,448 382,421 383,393 388,375 394,368',
      front: '314,369 341,408 363,432',
      rounding: 7,
      colors: '#a6a69e #85857e #6a6b66',
      margins: [{ color: '#ffffff', width: 5, opacity: 0.85 }]
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '26.0,50% 106,62% 156,66% 224,66% 300,72% 390,74% 504,78% 584,76% 674,70% 880,68% 950,84% 950,125%! 26.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '330,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#262727',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '244,0% 930,0% 930,55% 244,55%',
      color: '#262727',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '230,286 272,288 340,300', width: [0, 12, 0], color: '#262727', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '178,304', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '106,290 136,278 180,282', width: [0, 7, 0], color: '#262727', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '194,307 210,329 202,351', width: [0, 8, 0], color: '#262727', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '46,35% 124,35% 124,85% 46,85%',
      color: '#262727',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '82,311 88,312 94,316',
      width: [1, 3, 1],
      color: '#262727',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '138,335 162,330 192,337',
      width: [5, 7, 0],
      color: '#262727',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '166,322 190,329 194,336',
      width: [0.4, 1.6, 0.4],
      color: '#262727',
      opacity: 0.6,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '346,36% 398,52% 432,28% 470,56% 522,36% 566,58% 602,30% 650,50% 700,32% 742,52% 800,42%',
      radius: 4.8,
      color: '#fbfaf4',
      opacity: 0.95,
      blur: 1,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '374,22% 492,20% 544,50% 626,60% 676,24%',
      radius: 3,
      color: '#fbfaf4',
      opacity: 0.8,
      blur: 1,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
