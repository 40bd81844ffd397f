import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,312 72,297 126,267 190,226 270,188 380,166 510,168 650,196 790,244 880,262 978,250',
    ventral: '64,328 76,343 140,376 240,410 380,431 520,430 660,408 790,370 880,352 978,362',
    colors: '0:#484842 16:#6a6860 38:#8c827a 60:#a88c80 80:#cfa898 96:#e8d6cc',
    lineColor: '#26190f',
    sheen: 0.45,
    iridescence: ['#9aa39a', '#c98a70']
  },
  scales: { size: 20, centers: { color: '#9a4826', levels: [16, 86], opacity: 0.66 } },
  head: {
    eyes: [{ center: '194,266', radius: 19, iris: '#c08440' }],
    mouth: {
      line: '62,312 116,323 180,344',
      lowerLine: '64,328 118,334 180,344',
      lips: 9,
      maxilla: 19,
      lipColor: '#9c8074',
      teeth: [
        { jaw: 'both', count: 7, length: 4.5, span: [22, 74] },
        { jaw: 'upper', count: 2, length: 10, span: [12, 21] }
      ]
    },
    gillCover: '290,214 332,246 368,284! 348,326 302,376 228,406',
    preopercle: '262,240 280,294 270,344 208,374',
    nostrils: '136,277 149,270'
  },
  caudal: {
    edge: '1134,184 1122,244 1106,306 1120,368 1130,428',
    rays: 18,
    rounding: 11,
    colors: '#887066 #7c5c56 #6c4a4a',
    margins: [{ color: '#2a1c1e', width: 9, opacity: 0.7, blur: 3 }]
  },
  fins: [
    {
      base: '362,0% 826,0%',
      edge: '380,138 440,96 520,98 610,126 680,152 760,146 836,178 866,218 850,244',
      spines: 10,
      rays: 14,
      spineShare: 53,
      colors: '#6a625a #8c7068 #8a4a42',
      margins: [{ color: '#42181a', width: 22, opacity: 0.8, blur: 6 }]
    },
    {
      base: '696,100% 812,100%',
      edge: '714,434 764,468 820,464 850,428 842,384',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 20,
      colors: '#b8887a #9c5248 #7a3c3a',
      leadingEdge: { color: '#f0e2da', width: 3, opacity: 0.7 }
    },
    {
      base: '376,94% 420,96%',
      edge: '500,504 496,470 486,440',
      front: '423,464',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#d2a898 #b0665a'
    },
    {
      base: '356,324 356,358',
      edge: '548,346 510,374 452,392 398,386',
      front: '450,324',
      rays: 16,
      rounding: 8,
      opacity: 0.75,
      colors: '#b98874 #b57360'
    }
  ],
  lateralLine: { points: '326,24% 480,23% 660,30% 820,46% 972,50%' },
  marks: [
    { kind: 'shape', points: '100,270 200,206 320,170 300,200 200,246', color: '#a09c90', opacity: 0.8, blur: 9 },
    {
      kind: 'stroke',
      points: '72,306 130,289 194,266 262,238 340,196',
      width: [12, 21, 30, 26, 4],
      color: '#241a18',
      opacity: 0.85,
      blur: 3,
      roughness: 1.5
    },
    { kind: 'stroke', points: '150,310 200,303 262,304', width: [0, 3, 0], color: '#9cc0d0', opacity: 0.4, blur: 1 }
  ]
} satisfies FishDrawing
