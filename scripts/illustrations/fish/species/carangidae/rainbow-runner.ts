import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '54,304 72,290 136,260 230,230 350,211 480,207 620,220 760,248 880,278 940,287 986,284',
    ventral: '56,310 78,322 144,348 250,374 390,390 540,388 690,368 820,338 930,317 986,320',
    colors: '0:#1f4658 16:#2f6670 30:#588c7c 50:#c8c470 70:#e4e6d0 96:#f5f4ec',
    lineColor: '#162a32',
    sheen: 0.7,
    tailBlend: 30
  },
  scales: { size: 7, strength: 0.5 },
  head: {
    eyes: [{ center: '138,288', radius: 14, iris: '#d0c070' }],
    mouth: { line: '55,307 84,311 114,318', lips: 5, maxilla: 9 },
    gillCover: '226,244 256,268 268,302 252,340 206,365',
    preopercle: '196,266 210,304 200,334 170,350',
    nostrils: '98,291 106,288'
  },
  caudal: {
    kind: 'sickle',
    edge: '1150,130 1090,224 1030,302 1090,380 1148,474',
    front: '1054,208',
    rear: '1054,396',
    rays: 24,
    colors: '#84945c #d0b830 #a0902c'
  },
  fins: [
    {
      base: '388,0% 484,0%',
      edge: '400,196 428,186 462,192 494,205',
      spines: 6,
      spineWidth: 2.2,
      colors: '#386068 #6c8c84'
    },
    {
      rounding: 3,
      base: '498,0% 884,0%',
      edge: '580,146 580,184 614,202 760,234 892,270',
      front: '532,168',
      rays: 26,
      colors: '#5c8068 #7c8840'
    },
    {
      rounding: 3,
      base: '680,100% 884,100%',
      edge: '746,420 746,388 772,366 834,346 892,334',
      front: '708,402',
      rays: 18,
      colors: '#dcdca8 #bcb04c'
    },
    { base: '908,0% 926,0%', edge: '926,262 946,264 962,272', rays: 4, rounding: 3, colors: '#6c8450 #b0a434' },
    { base: '908,100% 926,100%', edge: '926,341 946,340 962,332', rays: 4, rounding: 3, colors: '#c8c478 #b8a834' },
    { base: '296,96% 322,98%', edge: '372,420 366,402 350,390', rays: 6, rounding: 4, colors: '#ecead4 #c4bc74' },
    {
      base: '273,310 273,332',
      edge: '368,312 350,330 320,342 290,342',
      front: '320,302',
      rays: 18,
      rounding: 4,
      opacity: 0.88,
      colors: '#a4b490 #788c58'
    }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '70,302 160,296 300,50% 560,50% 800,50% 984,50%',
      width: [6, 24, 30, 26, 16, 8],
      color: '#dcc034',
      opacity: 0.9,
      blur: 2.5
    },
    {
      kind: 'stroke',
      points: ['84,292 150,275 300,36% 560,36% 800,35% 972,32%', '96,311 160,316 300,64% 560,64% 800,65% 972,68%'],
      width: [3, 10, 13, 12, 8, 4],
      color: '#2ca4e8',
      opacity: 0.95,
      blur: 1.8
    },
    { kind: 'stripes', levels: [74], span: [270, 900], width: [2, 10, 9, 2], color: '#e4cc50', opacity: 0.55, blur: 3 }
  ]
} satisfies FishDrawing
