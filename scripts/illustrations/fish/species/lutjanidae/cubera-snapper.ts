import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,304 72,284 124,246 200,203 300,170 420,156 550,162 690,192 810,236 890,250 984,240',
    ventral: '56,336 64,360 130,396 240,430 380,446 530,442 680,416 800,378 890,360 984,370',
    colors: '0:#3d3230 16:#5e4a44 40:#866860 62:#a58478 82:#bfa59a 96:#d8c8c0',
    lineColor: '#21140f',
    sheen: 0.35,
    iridescence: ['#8c8a8e', '#b4705c']
  },
  scales: { size: 23, edgeColor: '#38241e', strength: 1.25 },
  head: {
    eyes: [{ center: '204,246', radius: 16, iris: '#a8502c' }],
    mouth: {
      line: '64,304 126,317 204,352',
      lowerLine: '56,336 126,345 204,352',
      lips: 15,
      maxilla: 27,
      lipColor: '#9a8078',
      insideColor: '#4a2426',
      teeth: [
        { jaw: 'upper', count: 2, length: 22, span: [12, 25] },
        { jaw: 'upper', count: 5, length: 6, span: [36, 74] },
        { jaw: 'lower', count: 4, length: 17, span: [10, 56] }
      ]
    },
    gillCover: '306,198 354,236 392,284! 374,334 326,392 240,428',
    preopercle: '278,222 302,290 294,358 226,396',
    nostrils: '142,260 156,252'
  },
  caudal: {
    edge: '1138,176 1136,240 1128,305 1135,370 1136,434',
    rays: 18,
    rounding: 15,
    colors: '#80665c #725c58 #645456'
  },
  fins: [
    {
      base: '392,0% 838,0%',
      edge: '408,134 464,98 540,102 630,132 698,158 776,144 850,174 880,212 862,236',
      spines: 10,
      rays: 14,
      spineShare: 54,
      spineWidth: 4.4,
      notch: 0.3,
      colors: '#64544e #857676 #746468'
    },
    {
      base: '716,100% 826,100%',
      edge: '734,438 786,474 840,470 868,432 856,390',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 20,
      colors: '#96685e #7a403c'
    },
    {
      base: '402,94% 450,96%',
      edge: '534,520 528,484 516,452',
      front: '452,480',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#ac867c #7e4642'
    },
    {
      base: '382,332 380,370',
      edge: '590,362 548,392 486,410 424,402',
      front: '484,334',
      rays: 17,
      rounding: 10,
      opacity: 0.8,
      colors: '#8c7068 #6e6060'
    }
  ],
  lateralLine: { points: '350,23% 500,22% 680,30% 830,46% 978,50%' },
  marks: [
    {
      kind: 'bars',
      x: [440, 512, 584, 656, 728, 796],
      levels: [2, 52],
      width: [14, 20, 4],
      slant: 6,
      color: '#cdb8ae',
      opacity: 0.2,
      blur: 6
    },
    { kind: 'shape', points: '56,300 190,196 300,170 300,250 180,300', color: '#3e3434', opacity: 0.4, blur: 18 }
  ]
} satisfies FishDrawing
