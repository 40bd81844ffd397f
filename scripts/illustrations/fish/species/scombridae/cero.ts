import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '46,305 60,296 126,267 224,240 350,223 490,217 630,223 770,247 900,278 984,291 1034,286',
    ventral: '44,313 60,323 126,346 224,367 350,383 490,390 630,385 770,360 900,330 984,317 1034,322',
    colors: '0:#173a5c 14:#2f6c96 28:#86aec4 43:#cbd9e2 70:#eaeef2 92:#fafbfb',
    lineColor: '#132435',
    sheen: 1,
    iridescence: ['#58b8d8', '#bcd4e8', '#e4e4ee'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '130,291', radius: 13.5, iris: '#d8dac4' }],
    mouth: {
      line: '46,305 92,311 144,324',
      lowerLine: '44,313 92,319 144,324',
      lips: 4,
      maxilla: 11,
      teeth: [{ jaw: 'both', count: 11, length: 4.5, span: [6, 74] }]
    },
    gillCover: '204,258 234,278 247,305 232,336 184,358',
    preopercle: '180,274 197,307 190,332 160,342',
    nostrils: '101,291'
  },
  caudal: {
    kind: 'sickle',
    edge: '1160,141 1117,190 1073,255 1058,304! 1073,353 1117,418 1160,467',
    front: '1042,236 1094,175',
    rear: '1042,372 1094,433',
    rays: 26,
    colors: '#7490a4 #4c6880 #30465e'
  },
  fins: [
    {
      base: '270,0% 548,0%',
      edge: '294,160 336,168 404,191 480,200 552,208',
      spines: 17,
      spineWidth: 1.8,
      notch: 0.13,
      colors: '#cfdce4 #f2f6f8',
      margins: [{ color: '#22385c', width: 2.5, opacity: 0.7 }],
      marks: [
        {
          kind: 'shape',
          points: '250,140! 388,140! 374,192 360,244! 250,250!',
          color: '#0e1a38',
          opacity: 0.92,
          blur: 3
        }
      ]
    },
    { kind: 'sickle', base: '564,0% 664,0%', edge: '648,140 638,184 650,210 676,226', colors: '#62849c #2c445c' },
    { kind: 'sickle', base: '586,100% 682,100%', edge: '666,462 656,422 668,396 692,382', colors: '#eef1f3 #b6c6d2' },
    { base: '270,96% 294,97%', edge: '338,414 326,396 312,382', rays: 6, rounding: 4, colors: '#eef1f2 #b6c4ce' },
    { kind: 'sickle', base: '247,300 247,323', edge: '356,316 318,326 290,336 266,335', colors: '#8ca0ae #344c60' }
  ],
  finlets: [
    { side: 'dorsal', span: [696, 960], count: 8, size: 18, color: '#547690' },
    { side: 'ventral', span: [712, 960], count: 8, size: 18, color: '#bccad4' }
  ],
  lateralLine: {
    points: '232,23% 400,23% 560,28% 700,38% 800,49% 860,54% 920,51% 984,50%',
    isSolid: true,
    width: 1.6,
    opacity: 0.45
  },
  marks: [
    {
      kind: 'stroke',
      points: '262,47% 420,50% 620,51% 820,51% 970,50%',
      width: [4, 10, 10, 8, 3],
      color: '#86591a',
      opacity: 0.95,
      blur: 1,
      roughness: 0.8
    },
    {
      kind: 'stripes',
      levels: [39],
      span: [320, 860],
      width: [7, 7, 5],
      dash: [24, 19],
      color: '#bc8a1c',
      opacity: 0.95,
      blur: 0.9
    },
    {
      kind: 'stripes',
      levels: [62],
      span: [372, 880],
      width: [7.5, 7.5, 5],
      dash: [28, 20],
      color: '#c8941c',
      opacity: 0.95,
      blur: 0.9
    },
    {
      kind: 'stripes',
      levels: [30, 72],
      span: [384, 780],
      width: 6.5,
      dash: [4, 27],
      color: '#d6a41e',
      opacity: 0.9,
      blur: 0.9
    },
    { kind: 'ridge', points: '958,304 996,304 1040,304', width: 8, color: '#425e74', layer: 'front' }
  ]
} satisfies FishDrawing
