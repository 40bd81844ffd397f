import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '74,322 84,304 140,250 216,186 310,146 420,134 550,146 690,190 810,246 890,266 976,254',
    ventral: '72,338 82,354 140,392 240,432 370,456 510,456 650,428 780,378 880,348 976,358',
    colors: '0:#a51f28 14:#d23a3c 36:#e8655f 58:#f29c92 78:#f8cfc6 94:#fceee8',
    lineColor: '#561014',
    sheen: 0.55,
    iridescence: ['#ff8a80', '#f7b4c4']
  },
  scales: { size: 21, edgeColor: '#a82c30' },
  head: {
    eyes: [{ center: '198,256', radius: 19, iris: '#e0301f', pupilSize: 0.54 }],
    mouth: {
      line: '74,322 116,331 170,354',
      lowerLine: '72,338 116,342 170,354',
      lips: 9,
      maxilla: 21,
      teeth: [{ jaw: 'both', count: 7, length: 5 }]
    },
    gillCover: '296,200 336,236 372,282! 352,330 306,390 226,426',
    preopercle: '262,228 282,290 274,348 204,386',
    nostrils: '146,272 159,264'
  },
  caudal: {
    edge: '1130,172 1108,240 1086,306 1106,370 1126,438',
    rays: 18,
    rounding: 7,
    colors: '#dd4f4a #d93a38 #c42b30',
    margins: [{ color: '#4d1016', width: 4, opacity: 0.75 }]
  },
  fins: [
    {
      base: '340,0% 826,0%',
      edge: '358,104 420,62 500,62 600,90 690,112 780,138 868,194 862,238',
      spines: 10,
      rays: 14,
      spineShare: 56,
      colors: '#d03a3a #e8645a',
      margins: [{ color: '#8f1c24', width: 3, opacity: 0.5 }]
    },
    {
      base: '668,100% 806,100%',
      edge: '688,460 746,498 832,524! 826,454 836,388',
      spines: 3,
      rays: 9,
      spineShare: 30,
      rounding: 3,
      colors: '#ee8a80 #dc423e'
    },
    { base: '366,93% 408,95%', edge: '480,546 474,504 452,466', spines: 1, rays: 6, colors: '#f3aaa0 #e2524a' },
    {
      base: '356,330 356,366',
      edge: '610,384 530,400 460,408 402,398',
      front: '470,338',
      rays: 16,
      rounding: 5,
      colors: '#ec7a70 #e04a46'
    }
  ],
  lateralLine: { points: '330,25% 480,23% 660,30% 820,46% 970,50%' }
} satisfies FishDrawing
