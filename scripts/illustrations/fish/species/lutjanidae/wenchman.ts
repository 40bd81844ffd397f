import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,298 79,279 116,241 180,209 280,189 400,183 540,190 680,218 796,256 874,273 948,266',
    ventral: '64,310 74,328 126,364 220,398 350,416 500,415 640,396 776,360 874,338 948,344',
    colors: '0:#c4646e 15:#e08c94 36:#eeb4b8 56:#ecd2d6 76:#e8e4e8 94:#f8f6f6',
    lineColor: '#62303a',
    sheen: 0.9,
    iridescence: ['#f4b0cc', '#ccd4ec']
  },
  scales: { size: 20, edgeColor: '#b87480' },
  head: {
    eyes: [{ center: '172,259', radius: 29, iris: '#e8cca4', pupilSize: 0.6 }],
    mouth: {
      line: '70,298 106,312 150,338',
      lowerLine: '64,310 104,321 150,338',
      lips: 7,
      maxilla: 19,
      teeth: [{ jaw: 'both', count: 5, length: 4, span: [12, 56] }]
    },
    gillCover: '270,216 308,248 338,286! 320,326 280,372 208,394',
    preopercle: '238,238 256,294 250,346 186,370',
    nostrils: '108,270 118,263'
  },
  caudal: {
    edge: '1138,168 1094,234 1036,305! 1092,376 1134,440',
    rays: 18,
    rounding: 5,
    colors: '#e8a4a8 #eca098 #f0bc70',
    margins: [{ color: '#f4cc38', width: 24, opacity: 0.9, blur: 8 }]
  },
  fins: [
    {
      base: '336,0% 800,0%',
      edge: '352,152 406,116 490,118 590,138 690,164 770,194 822,220! 896,232!',
      rear: '846,248',
      spines: 10,
      rays: 11,
      spineShare: 53,
      notch: 0.16,
      spineWidth: 2.8,
      rounding: 2,
      colors: '#e4a0a4 #f2c8bc',
      margins: [{ color: '#f4cc38', width: 16, opacity: 0.75, blur: 6 }]
    },
    {
      base: '664,100% 786,100%',
      edge: '678,420 716,442 770,422 816,394! 886,386!',
      rear: '834,368',
      spines: 3,
      rays: 8,
      spineShare: 22,
      rounding: 2,
      colors: '#f0dcdc #eab8b8'
    },
    {
      base: '346,94% 384,96%',
      edge: '488,480 470,450 446,424',
      front: '399,440',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f2e2e2 #e8bcbc'
    },
    {
      base: '328,318 328,348',
      edge: '600,346 510,362 436,380 372,376',
      front: '460,312',
      rays: 16,
      rounding: 3,
      opacity: 0.7,
      colors: '#eeb8b4 #eea898'
    }
  ],
  lateralLine: { points: '304,24% 470,23% 650,30% 810,46% 942,50%' }
} satisfies FishDrawing
