import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '24,303 120,298 196,289 250,262 316,224 400,210 520,216 680,236 830,264 960,290 1020,295 1062,290',
    ventral: '150,319 200,331 270,356 370,380 500,388 660,378 820,350 960,322 1020,317 1062,322',
    colors: '0:#0a1a44 20:#14388a 40:#2d68b8 52:#9db8d2 66:#dde4ea 92:#f9fafa',
    lineColor: '#0a1430',
    sheen: 0.8,
    iridescence: ['#2f8fe0', '#d8c8a8'],
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '252,293', radius: 10, iris: '#7fb0d8' }],
    mouth: { line: '24,302 30,305 130,307 210,310 272,321', lowerLine: '150,319 210,319 272,321', lips: 0 },
    gillCover: '330,256 360,282 368,314 350,350 306,366',
    preopercle: '304,276 320,312 310,340 280,350',
    nostrils: '230,292'
  },
  caudal: {
    kind: 'sickle',
    edge: '1176,112 1130,214 1100,306 1130,398 1174,498',
    front: '1098,200',
    rear: '1098,412',
    rays: 26,
    colors: '#34589a #28447f #223868'
  },
  fins: [
    {
      base: '326,0% 860,0%',
      edge: '424,106 430,160 470,192 640,214 866,262',
      front: '362,154',
      rays: 38,
      rounding: 3,
      rayStrength: 0.7,
      colors: '#2450a4 #1e3a7c'
    },
    { kind: 'sickle', base: '890,0% 930,0%', edge: '912,252 926,266 948,274', rays: 7, colors: '#2450a4 #1e3a7c' },
    { kind: 'sickle', base: '676,100% 756,100%', edge: '764,444 750,402 766,366', colors: '#8fa6c4 #1a2f62' },
    { kind: 'sickle', base: '880,100% 920,100%', edge: '902,360 916,348 938,338', rays: 7, colors: '#8fa6c4 #1a2f62' },
    {
      kind: 'sickle',
      base: '368,326 364,350',
      edge: '540,392 460,368 390,360',
      front: '456,340',
      colors: '#3a5c9c #101f4a'
    }
  ],
  marks: [
    { kind: 'shape', points: '20,296! 200,284 250,272 226,304 130,310 20,308!', color: '#10224e', blur: 3 },
    {
      kind: 'bars',
      x: [410, 450, 490, 530, 570, 610, 650, 690, 730, 770, 810, 850, 890, 930],
      levels: [8, 68],
      width: [5, 9, 4],
      bend: 4,
      color: '#7fd0f6',
      opacity: 0.55,
      blur: 1.8,
      roughness: 1.4
    },
    { kind: 'stroke', points: '376,376 420,406 484,432', width: [9, 6, 1], color: '#24407e', layer: 'behind' },
    { kind: 'ridge', points: '1016,301 1044,300 1072,298', width: 5, color: '#1a3068', layer: 'front' },
    { kind: 'ridge', points: '1016,311 1044,312 1072,314', width: 5, color: '#1a3068', layer: 'front' }
  ]
} satisfies FishDrawing
