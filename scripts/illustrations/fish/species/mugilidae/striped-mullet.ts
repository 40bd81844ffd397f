import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,304 62,284 100,257 180,232 290,212 420,202 550,204 690,220 810,248 905,266 985,258',
    ventral: '58,304 62,317 96,344 170,376 290,402 430,414 570,410 700,392 810,364 905,348 985,356',
    colors: '0:#384a4c 14:#607672 32:#a2b2b2 52:#d0d8da 72:#e9edee 90:#fafaf8',
    lineColor: '#1c282c',
    sheen: 0.8,
    iridescence: ['#98c0b0', '#b8c4e0']
  },
  scales: { size: 28, strength: 1.1 },
  head: {
    eyes: [{ center: '118,290', radius: 17, iris: '#ccc49c' }],
    mouth: { line: '59,305 76,310 96,322', lips: 6 },
    gillCover: '214,244 252,266 270,306 258,348 222,376 174,377',
    preopercle: '176,262 194,306 186,344 140,356',
    nostrils: '78,286 90,279'
  },
  caudal: {
    edge: '1148,182 1110,248 1066,307 1108,366 1144,432',
    rays: 15,
    rounding: 6,
    colors: '#8c9ca0 #788a90 #62767e'
  },
  fins: [
    {
      base: '482,0% 566,0%',
      edge: '528,110 564,122 590,158 598,198',
      spines: 4,
      notch: 0.16,
      spineWidth: 4.6,
      colors: '#728688 #a0aeb0'
    },
    {
      base: '722,0% 806,0%',
      edge: '776,136 792,176 814,208 844,232',
      spines: 1,
      rays: 8,
      rounding: 5,
      colors: '#6c8084 #8a9a9e'
    },
    {
      base: '704,100% 798,100%',
      edge: '768,478 786,436 810,402 838,380',
      spines: 3,
      rays: 8,
      spineShare: 9,
      rounding: 5,
      colors: '#e0e4e2 #a8b4b4'
    },
    {
      base: '368,94% 404,96%',
      edge: '450,488 474,458 456,420',
      spines: 1,
      rays: 5,
      rounding: 7,
      colors: '#f0f0e8 #c8ccc0'
    },
    {
      base: '276,280 278,308',
      edge: '416,262 390,292 352,316 308,324',
      rays: 16,
      rounding: 5,
      colors: '#a8b6ba #84969c',
      opacity: 0.88
    }
  ],
  marks: [
    {
      kind: 'stripes',
      levels: [10, 20, 31, 43, 55],
      span: [270, 965],
      width: [3, 8, 8.5, 7, 3],
      color: '#26343a',
      opacity: 0.76,
      blur: 1.6,
      roughness: 1.8
    },
    {
      kind: 'stripes',
      levels: [67],
      span: [290, 900],
      width: [2, 7, 7, 2],
      color: '#3a484e',
      opacity: 0.45,
      blur: 1.6,
      roughness: 1.8
    },
    {
      kind: 'spot',
      points: '118,290',
      radius: 23,
      stretch: 1.45,
      color: '#dfe2d4',
      opacity: 0.45,
      blur: 2,
      layer: 'surface'
    },
    {
      kind: 'shape',
      points: '274,276 288,275 296,286 288,304 277,308',
      color: '#26407e',
      opacity: 0.85,
      blur: 2.6,
      roughness: 1.5,
      layer: 'front'
    }
  ]
} satisfies FishDrawing
