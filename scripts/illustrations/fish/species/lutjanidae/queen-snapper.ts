import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,298 71,281 110,248 176,217 270,200 380,198 510,208 640,234 760,266 840,279 908,272',
    ventral: '54,310 64,327 118,358 210,386 330,400 470,398 610,378 740,348 840,333 908,338',
    colors: '0:#bc1c30 16:#e03444 38:#f0606c 58:#f69aa0 78:#f8c8cc 95:#fce8e8',
    lineColor: '#600e1c',
    sheen: 0.75,
    iridescence: ['#ff7c90', '#f8b8d4']
  },
  scales: { size: 18, edgeColor: '#bc3040' },
  head: {
    eyes: [{ center: '164,269', radius: 31, iris: '#e8583c', pupilSize: 0.62 }],
    mouth: {
      line: '62,298 102,314 152,338',
      lowerLine: '54,310 100,323 152,338',
      lips: 7,
      maxilla: 19,
      teeth: [{ jaw: 'both', count: 6, length: 4 }]
    },
    gillCover: '250,224 286,252 316,286! 298,322 262,364 198,383',
    preopercle: '222,246 238,296 230,342 178,364',
    nostrils: '100,276 110,269'
  },
  caudal: {
    edge: '1150,140 1064,218 1008,284 1000,305 1008,326 1058,388 1132,460',
    front: '1010,198',
    rear: '1004,408',
    rays: 20,
    rounding: 3,
    colors: '#f0747c #e83c44 #dc2434'
  },
  fins: [
    {
      base: '322,0% 548,0%',
      edge: '338,160 378,100 440,114 510,158 566,206',
      spines: 10,
      notch: 0.22,
      spineWidth: 3,
      colors: '#e4343c #ec4c4c'
    },
    {
      base: '552,0% 738,0%',
      edge: '590,164 660,180 730,208 768,228! 818,238!',
      rear: '774,252',
      rays: 11,
      rounding: 4,
      colors: '#ec646c #f4989c'
    },
    {
      base: '622,100% 732,100%',
      edge: '636,402 672,432 722,408 760,382! 808,374!',
      rear: '768,358',
      spines: 3,
      rays: 8,
      spineShare: 22,
      rounding: 3,
      colors: '#f8c4c4 #f08c94'
    },
    {
      base: '322,94% 358,96%',
      edge: '446,472 436,438 420,408',
      front: '369,432',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f8ccd0 #f0949c'
    },
    {
      base: '308,314 308,342',
      edge: '520,312 462,344 402,366 348,366',
      front: '410,302',
      rays: 16,
      rounding: 4,
      opacity: 0.8,
      colors: '#f4949c #ec5c68'
    }
  ],
  lateralLine: { points: '284,25% 440,25% 620,33% 770,47% 902,50%' }
} satisfies FishDrawing
