import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,316 66,296 108,262 190,221 290,195 390,188 520,200 680,229 820,260 920,272 1010,262',
    ventral: '60,316 66,330! 74,341 112,360 200,388 330,406 480,410 640,395 770,367 870,346 930,342 1010,352',
    colors: '0:#6b4220 12:#a55f26 30:#c67c42 50:#dfab7a 68:#f2e0c6 84:#fbf8f1',
    lineColor: '#3a200e',
    sheen: 0.65,
    iridescence: ['#e8935c', '#f3c9b0']
  },
  scales: { size: 20, centers: { color: '#6b3c18', levels: [8, 46], opacity: 0.24 } },
  head: {
    eyes: [{ center: '140,275', radius: 14, iris: '#d9ac4e' }],
    mouth: { line: '65,329 96,329 138,339', lips: 7, maxilla: 15 },
    gillCover: '246,232 282,252 314,282 304,322 266,366 204,389',
    preopercle: '212,256 228,300 218,340 166,360',
    nostrils: '98,286 110,280'
  },
  caudal: {
    edge: '1146,212 1143,258 1135,308 1141,356 1140,402',
    rays: 18,
    colors: '#b98048 #a87448 #86664e',
    margins: [{ color: '#566878', width: 16, opacity: 0.6 }]
  },
  fins: [
    { base: '345,0% 562,0%', edge: '362,164 408,104 456,108 528,156 582,198', spines: 10, colors: '#a5662f #c08d58' },
    { base: '572,0% 876,0%', edge: '604,160 670,166 790,196 880,224 912,254', rays: 24, colors: '#a5662f #b98a5c' },
    {
      base: '735,100% 812,100%',
      edge: '790,462 826,452 848,410 846,378',
      spines: 1,
      rays: 8,
      colors: '#ecd3b0 #d79a5a'
    },
    { base: '338,94% 376,96%', edge: '436,478 434,446 416,418', rays: 7, colors: '#f3e2c6 #e0a868' },
    { base: '312,318 314,348', edge: '468,338 440,366 398,384 358,380', rays: 15, colors: '#d9a060 #c9823e' }
  ],
  lateralLine: { points: '284,26% 420,25% 600,33% 780,48% 1010,50%' },
  marks: [
    {
      kind: 'spot',
      points: '952,291',
      radius: 15,
      stretch: 1.15,
      color: '#15100e',
      roughness: 1,
      blur: 0.7,
      ring: { color: '#f6e3bd', width: 5, opacity: 0.8, blur: 2 },
      layer: 'front'
    }
  ]
} satisfies FishDrawing
