import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '24,357 124,353 214,346 264,329 324,305 400,296 520,299 680,311 830,329 960,346 1020,350 1062,345',
    ventral: '164,371 216,380 280,397 372,413 500,418 660,412 820,394 960,374 1020,370 1062,375',
    colors: '0:#0a1a44 20:#153a84 36:#356aa4 50:#847c68 68:#cfcfca 92:#f8f9f8',
    lineColor: '#0a1430',
    sheen: 0.8,
    iridescence: ['#3488d8', '#d4ac68'],
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '266,350', radius: 10, iris: '#86b2d6' }],
    mouth: { line: '24,356 30,359 134,360 220,363 286,373', lowerLine: '164,371 220,371 286,373', lips: 0 },
    gillCover: '336,322 363,341 370,365 356,391 316,403',
    preopercle: '311,336 326,364 317,385 292,392',
    nostrils: '244,350'
  },
  caudal: {
    kind: 'sickle',
    edge: '1176,184 1137,237 1102,307 1088,360! 1102,413 1137,483 1176,536',
    front: '1069,286 1117,221',
    rear: '1069,434 1117,499',
    rays: 26,
    colors: '#36548e #2a4278 #24365f'
  },
  fins: [
    {
      base: '322,0% 872,0%',
      edge: '384,116 440,108 520,66 610,56 710,88 796,150 850,236 880,322',
      front: '346,208',
      spines: 42,
      notch: 0.035,
      spineWidth: 1.5,
      rayColor: '#1a3478',
      colors: '#1a3884 #2862b8 #2a5eb0 #20408c',
      marks: [{ kind: 'spots', count: 210, radius: [2.2, 4.2], gap: 12, color: '#070e2a', opacity: 0.85, blur: 0.6 }]
    },
    { kind: 'sickle', base: '898,0% 936,0%', edge: '916,312 930,324 952,335', rays: 6, colors: '#22489a #24407e' },
    { kind: 'sickle', base: '730,100% 800,100%', edge: '802,464 794,428 810,398', colors: '#9aaec8 #243c74' },
    { kind: 'sickle', base: '888,100% 926,100%', edge: '908,408 922,398 944,388', rays: 6, colors: '#8fa6c4 #24407e' },
    {
      kind: 'sickle',
      base: '370,371 367,393',
      edge: '514,420 452,410 390,402',
      front: '446,380',
      colors: '#40609c #162856'
    }
  ],
  marks: [
    { kind: 'shape', points: '20,350! 212,341 260,332 238,358 134,363 20,362!', color: '#12244f', blur: 3 },
    {
      kind: 'bars',
      x: [412, 442, 472, 502, 532, 562, 592, 622, 652, 682, 712, 742, 772, 802, 832, 862, 892, 922],
      levels: [14, 80],
      width: [5, 6, 4],
      dash: [2, 9],
      bend: 3,
      color: '#9cd8f6',
      opacity: 0.85,
      blur: 0.8,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '392,410 470,448 560,470 654,480',
      width: [7, 7, 4, 1],
      color: '#38508a',
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '376,408 444,462 530,498 630,518',
      width: [9, 9, 6, 1],
      color: '#24407e',
      layer: 'behind'
    },
    { kind: 'ridge', points: '1016,355 1044,354 1072,352', width: 5, color: '#1c3264', layer: 'front' },
    { kind: 'ridge', points: '1016,365 1044,366 1072,368', width: 5, color: '#1c3264', layer: 'front' }
  ]
} satisfies FishDrawing
