import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,298 82,284 150,246 250,202 360,178 480,172 620,186 760,222 870,256 930,260 1004,250',
    ventral: '56,316 64,336 130,376 240,412 370,432 510,432 650,414 780,378 880,352 935,350 1004,360',
    colors: '0:#4a463a 18:#6f6a58 45:#98927e 72:#b9b4a2 94:#dad6c8',
    lineColor: '#211e17',
    sheen: 0.25,
    grain: 1.6
  },
  scales: { size: 8, strength: 0.7 },
  head: {
    eyes: [{ center: '166,264', radius: 14, iris: '#b5a25a' }],
    mouth: {
      line: '70,298 124,313 196,346',
      lowerLine: '56,316 120,329 196,346',
      lips: 11,
      maxilla: 27,
      teeth: [{ jaw: 'both', count: 9, length: 5.5 }]
    },
    gillCover: '286,214 338,238 380,274! 352,320 306,376 226,408',
    preopercle: '244,236 266,290 260,322! 272,334 262,350 216,378',
    nostrils: '126,274 139,269'
  },
  caudal: {
    edge: '1148,196 1140,250 1130,305 1139,360 1146,414',
    rays: 17,
    colors: '#77725f #55513f #33343a',
    margins: [
      { color: '#1e2536', width: 22, opacity: 0.65 },
      { color: '#e6eef2', width: 3, opacity: 0.85 }
    ]
  },
  fins: [
    {
      base: '352,0% 866,0%',
      edge: '370,142 430,106 520,108 630,134 700,126 790,138 876,184 900,236',
      spines: 11,
      rays: 16,
      spineShare: 52,
      rounding: 18,
      colors: '#625d4b #6c6753 #3d3c36',
      marks: [{ kind: 'mottling', size: 18, color: '#2c2920', opacity: 0.25, blur: 2 }]
    },
    {
      base: '700,100% 842,100%',
      edge: '716,434 770,482 836,470 876,420 872,380',
      spines: 3,
      rays: 11,
      spineShare: 22,
      colors: '#959079 #55534a #272c3a',
      margins: [{ color: '#e6eef2', width: 2.5, opacity: 0.8 }]
    },
    { base: '366,93% 406,95%', edge: '470,506 480,474 456,440', spines: 1, rays: 6, colors: '#a39e8a #3b3c3e' },
    {
      base: '356,316 350,358',
      edge: '488,306 512,350 486,394 424,404',
      rays: 17,
      rounding: 20,
      colors: '#8f8a74 #68634f #45433a'
    }
  ],
  lateralLine: { points: '340,22% 480,20% 660,28% 840,46% 1000,50%', opacity: 0.25 },
  marks: [
    {
      kind: 'mottling',
      region: '300,0% 1000,0% 1000,85% 340,78%',
      size: 34,
      coverage: 0.42,
      color: '#3e392b',
      opacity: 0.4,
      blur: 3
    },
    { kind: 'mottling', size: 15, coverage: 0.3, color: '#ddd8c4', opacity: 0.24, blur: 2 },
    {
      kind: 'vermiculation',
      region: '340,6% 980,6% 980,85% 380,80%',
      count: 320,
      length: 60,
      width: 7,
      color: '#353023',
      opacity: 0.46,
      blur: 1.8,
      roughness: 3
    },
    {
      kind: 'stroke',
      points: ['184,260 230,246 280,240', '184,274 240,282 320,280', '180,286 226,308 262,318'],
      width: [3, 7, 2],
      wave: [2, 44],
      color: '#353023',
      opacity: 0.5,
      blur: 1.5
    }
  ]
} satisfies FishDrawing
