import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '56,283 76,274 128,258 186,238 260,226 370,226 500,248 630,284 750,312 860,320 960,304 1060,280 1162,282',
    ventral: '42,299 62,309 120,318 190,325 270,325 370,324 490,341 620,370 745,383 860,370 962,333 1060,291 1162,284',
    colors: '0:#54708c 14:#90a8bc 34:#ccd6e0 56:#e6eaee 80:#ccd4dc 98:#aab6c4',
    lineColor: '#263442',
    sheen: 1,
    iridescence: ['#98c4ec', '#e0d0f0', '#d0ece8'],
    volume: 0.7,
    grain: 0.4
  },
  head: {
    eyes: [{ center: '148,271', radius: 15, iris: '#dcd49c' }],
    mouth: {
      line: '56,283 96,282 146,299',
      lowerLine: '42,299 94,302 146,299',
      lips: 4,
      maxilla: 9,
      teeth: [
        { jaw: 'upper', count: 2, length: 16, span: [10, 26] },
        { jaw: 'lower', count: 1, length: 10, span: [13, 13] },
        { jaw: 'both', count: 6, length: 7, span: [42, 82] }
      ]
    },
    gillCover: '200,246 230,264 246,286 226,308 188,324',
    preopercle: '178,258 190,286 182,306 164,316',
    nostrils: '121,270'
  },
  fins: [
    {
      base: '188,0% 1030,0%',
      edge: '204,208 270,186 380,182 510,202 640,238 756,270 862,284 962,278 1040,280',
      rays: 130,
      rounding: 5,
      rayStrength: 0.8,
      colors: '#c8d0c0 #b4bc98',
      margins: [{ color: '#54606c', width: 7, opacity: 0.65, blur: 2 }]
    },
    {
      base: '240,292 236,306',
      edge: '294,262 290,282 274,300 252,310',
      rays: 11,
      rounding: 4,
      opacity: 0.9,
      colors: '#c8ccbc #7c8878'
    }
  ],
  lateralLine: { points: '220,22% 270,36% 330,64% 420,72% 700,72% 1000,64%', isSolid: true, opacity: 0.45 },
  marks: [
    {
      kind: 'stripes',
      levels: [42],
      span: [260, 1020],
      width: [4, 14, 12, 2],
      color: '#ffffff',
      opacity: 0.65,
      blur: 4,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '980,50% 1060,50% 1160,50%',
      width: [0, 14, 6],
      color: '#54687c',
      opacity: 0.8,
      blur: 3,
      layer: 'surface'
    },
    {
      kind: 'fringe',
      points: '480,100% 700,100% 940,100%',
      count: 60,
      length: -3.5,
      width: 2,
      color: '#8494a4',
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
