import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '40,298 52,290 120,263 220,234 340,214 470,210 610,226 760,259 880,285 950,291 1000,284',
    ventral: '124,339 132,348 160,358 224,373 340,388 470,392 620,376 760,347 880,321 950,315 1000,321',
    colors: '0:#27406f 28:#3c6099 62:#86a3c4 100:#a8bcd4',
    lineColor: '#131c2e',
    sheen: 0.5,
    iridescence: ['#5a92c4'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '128,286', radius: 10.5, iris: '#1a2230', pupilSize: 0.84 }],
    mouth: {
      line: '40,298 56,307 108,320 156,321 208,335',
      lowerLine: '124,339 164,338 208,335',
      lips: 0,
      teeth: [
        { jaw: 'upper', count: 6, length: 11, span: [53, 86] },
        { jaw: 'lower', count: 5, length: 12, span: [10, 66] }
      ]
    },
    gillSlits: { first: '266,272 270,314 267,356', last: '336,275 340,312 339,347' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1146,112 1137,142 1122,162! 1116,160! 1088,236 1070,302 1090,382 1122,466',
    front: '1060,188',
    rear: '1046,398',
    colors: '#5878a8 #3f6199 #334f88'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '332,366 408,369',
      edge: '378,466 386,438 396,410 405,391 410,384',
      front: '341,399 353,432 365,452',
      rounding: 7,
      colors: '#5f7ba6 #748cad',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '452,0% 568,0%',
      edge: '544,95 556,141 567,176 581,202 594,214',
      front: '478,170 500,131 521,108',
      rounding: 12,
      colors: '#2a4575 #335286 #2e4b7e'
    },
    {
      kind: 'fleshy',
      base: '862,0% 880,0%',
      edge: '879,265 881,272 887,277 902,281',
      front: '871,272',
      rounding: 3,
      colors: '#2a4575 #335286 #2e4b7e'
    },
    {
      kind: 'fleshy',
      base: '878,100% 896,100%',
      edge: '895,338 897,331 903,327 918,323',
      front: '886,332',
      rounding: 3,
      colors: '#becede #86a3c4 #3c6099'
    },
    {
      kind: 'fleshy',
      base: '690,100% 742,100%',
      edge: '728,389 738,371 749,360 768,352',
      front: '711,379',
      rounding: 5,
      colors: '#c4d2e1 #86a3c4 #3c6099'
    },
    {
      kind: 'fleshy',
      base: '338,358 414,361',
      edge: '470,512 453,469 440,426 438,397 444,386',
      front: '370,410 408,460 440,492',
      rounding: 7,
      colors: '#86a3c4 #3c6099 #2d4a7c'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '30,45% 100,54% 150,56% 230,62% 330,68% 440,66% 560,63% 700,62% 820,60% 930,60% 1010,66% 1010,125%! 950,125%! 30.0,125%!',
      color: '#f7f8f8',
      blur: 2.5
    },
    {
      kind: 'stroke',
      points: '368,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#131c2e',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '266,0% 930,0% 930,55% 266,55%',
      color: '#131c2e',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '252,256 302,258 378,270', width: [0, 12, 0], color: '#131c2e', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '170,294', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '98,280 128,268 172,272', width: [0, 7, 0], color: '#131c2e', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '210,310 226,332 218,354', width: [0, 8, 0], color: '#131c2e', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '50,35% 116,35% 116,85% 50,85%',
      color: '#131c2e',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '80,301 86,302 92,306',
      width: [1, 3, 1],
      color: '#131c2e',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '128,350 170,350 214,342',
      width: [3, 7, 0],
      color: '#131c2e',
      opacity: 0.2,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '198,328 206,332 210,339',
      width: [0.4, 1.6, 0.4],
      color: '#131c2e',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'ridge', points: '850,52% 940,50% 1012,50%', width: 13, color: '#5a7cab', layer: 'front' }
  ]
} satisfies FishDrawing
