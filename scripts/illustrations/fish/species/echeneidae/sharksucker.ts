import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,296 78,285 118,264 200,247 300,245 420,249 560,253 720,266 880,284 970,291 1018,286',
    ventral: '48,303 58,314 120,333 210,348 320,356 440,357 570,352 720,338 880,320 970,313 1018,318',
    colors: '0:#565b5e 25:#7b8080 60:#9a9e9c 100:#b4b7b2',
    lineColor: '#1b1e22',
    sheen: 0.35,
    volume: 0.8
  },
  head: {
    eyes: [{ center: '142,297', radius: 10, iris: '#d4cfb4' }],
    mouth: { line: '68,296 94,302 122,311', lowerLine: '48,303 88,308 122,311', lips: 4, lipColor: '#9a9e9c' },
    gillCover: '236,272 256,296 250,324 216,347',
    preopercle: '196,290 202,316 178,338',
    nostrils: '104,290 114,289'
  },
  caudal: {
    edge: '1152,238 1144,270 1141,302 1144,334 1152,366',
    rays: 17,
    rounding: 6,
    colors: '#33373b #3c4044 #44484c',
    marks: [
      {
        kind: 'stroke',
        points: ['1040,276 1100,254 1154,238', '1040,328 1100,350 1154,366'],
        width: [0, 12, 28],
        color: '#f4f4ee',
        opacity: 0.92,
        blur: 1.5
      }
    ]
  },
  fins: [
    {
      base: '560,0% 960,0%',
      edge: '606,196 650,208 730,238 850,264 968,280',
      rays: 36,
      colors: '#565b5e #3f4347',
      margins: [{ color: '#f4f4ee', width: 4, opacity: 0.85 }],
      tip: { color: '#f4f4ee', width: 14, opacity: 0.9 }
    },
    {
      base: '556,100% 960,100%',
      edge: '606,412 650,398 730,366 850,340 968,324',
      rays: 34,
      colors: '#6b7072 #3f4347',
      margins: [{ color: '#f4f4ee', width: 4, opacity: 0.85 }],
      tip: { color: '#f4f4ee', width: 14, opacity: 0.9 }
    },
    { base: '286,96% 314,97%', edge: '392,400 376,376 350,358', rays: 6, rounding: 5, colors: '#868b8a #4a4e52' },
    {
      base: '266,284 268,312',
      edge: '392,256 374,286 340,310 300,320',
      front: '326,262',
      rays: 18,
      rounding: 5,
      colors: '#6b7072 #4a4e52',
      opacity: 0.96,
      margins: [{ color: '#d8dad6', width: 2, opacity: 0.6 }]
    }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '66,297 130,296 260,298 460,300 700,301 900,302 1020,302',
      width: [14, 42, 54, 52, 42, 28, 22],
      color: '#f4f4ee',
      opacity: 0.95,
      blur: 1.5
    },
    {
      kind: 'stroke',
      points: '66,297 130,296 260,298 460,300 700,301 900,302 1020,302',
      width: [8, 24, 34, 33, 26, 17, 16],
      color: '#1f2226',
      blur: 1
    },
    {
      kind: 'shape',
      points: '90,281 118,263 200,245 280,243 318,250 298,264 230,273 150,281 106,284',
      color: '#c8c9c0',
      ring: { color: '#1b1e22', width: 1.6, opacity: 0.45, blur: 1.2 },
      layer: 'surface'
    },
    { kind: 'disc', points: '112,275 160,266 230,258 300,253', width: 19, count: 21, color: '#a8aaa2' }
  ]
} satisfies FishDrawing
