import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,298 78,285 136,258 226,228 336,208 456,204 600,216 750,244 880,272 945,277 1008,270',
    ventral: '53,316 64,331 124,360 226,386 356,402 500,404 640,392 780,368 885,346 945,342 1008,350',
    colors: '0:#756c50 13:#a69b6c 27:#d0c69e 44:#e2ddd0 68:#efece8 90:#fbfaf6',
    lineColor: '#3a321c',
    sheen: 0.85,
    iridescence: ['#e8cf70', '#e0bcd4', '#f0e0d0']
  },
  scales: { size: 13, strength: 0.85 },
  head: {
    eyes: [{ center: '150,278', radius: 14, iris: '#dccb84' }],
    mouth: {
      line: '64,298 106,308 166,332',
      lowerLine: '53,316 104,326 166,332',
      lips: 6,
      maxilla: 17,
      insideColor: '#96683a',
      teeth: [
        { jaw: 'upper', count: 2, length: 16, span: [9, 19] },
        { jaw: 'lower', count: 7, length: 5, span: [14, 68] }
      ]
    },
    gillCover: '256,242 296,262 330,294 314,330 272,368 204,381',
    preopercle: '222,260 240,304 230,342 182,358',
    nostrils: '108,282 119,278'
  },
  caudal: {
    edge: '1118,226 1130,268 1148,316 1136,358 1116,396',
    rays: 17,
    colors: '#bcb69c #c2b88a #a49c78',
    margins: [{ color: '#5c5438', width: 7, opacity: 0.4 }]
  },
  fins: [
    {
      base: '366,0% 548,0%',
      edge: '386,162 430,108 470,122 524,168 566,208',
      spines: 10,
      notch: 0.16,
      spineWidth: 2.8,
      colors: '#a69e7c #c9c4a4',
      margins: [{ color: '#5c5438', width: 9, opacity: 0.35 }]
    },
    {
      base: '560,0% 886,0%',
      edge: '592,160 680,170 800,200 886,228 918,262',
      spines: 1,
      rays: 26,
      colors: '#b0a884 #d6cea0'
    },
    {
      base: '738,100% 842,100%',
      edge: '782,448 826,436 864,402 874,364',
      rays: 11,
      rayStrength: 1.6,
      colors: '#f2eed8 #e6d070'
    },
    { base: '352,93% 388,95%', edge: '448,468 458,440 440,412', spines: 1, rays: 5, colors: '#f4efd8 #e8ce68' },
    {
      base: '324,320 324,347',
      edge: '478,344 444,366 402,378 360,372',
      rays: 16,
      rounding: 8,
      colors: '#dedabc #d8c88c',
      opacity: 0.88
    }
  ],
  lateralLine: { points: '296,28% 440,28% 620,38% 790,49% 1008,50%', opacity: 0.35 },
  marks: [
    { kind: 'spot', points: '326,324', radius: 10, color: '#4a4030', opacity: 0.45, blur: 4 },
    { kind: 'spot', points: '292,292', radius: 20, color: '#6a6470', opacity: 0.25, blur: 9 }
  ]
} satisfies FishDrawing
