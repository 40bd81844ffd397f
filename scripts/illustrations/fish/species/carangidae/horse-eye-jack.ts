import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '80,320 86,292 120,238 190,186 300,154 430,146 560,162 690,206 820,266 910,291 974,288',
    ventral: '78,331 94,354 160,396 270,432 410,448 540,444 670,408 800,354 910,324 974,326',
    colors: '0:#344e68 15:#5f7f98 33:#a0b4c2 52:#d2dae0 76:#e8ecee 96:#f4f5f4',
    lineColor: '#1c2834',
    sheen: 1,
    iridescence: ['#88b4dc', '#d0d0e8', '#dce8e8'],
    tailBlend: 28
  },
  scales: { size: 9, strength: 0.6 },
  head: {
    eyes: [{ center: '170,262', radius: 30, iris: '#c4b08c', pupilSize: 0.62 }],
    mouth: { line: '80,320 130,331 198,354', lowerLine: '78,331 130,339 198,354', lips: 7, maxilla: 22 },
    gillCover: '274,192 310,234 326,290 306,362 244,425',
    preopercle: '242,228 262,300 254,360 212,396',
    nostrils: '114,275 122,269'
  },
  caudal: {
    kind: 'sickle',
    edge: '1126,124 1076,222 1022,307 1076,392 1124,490',
    front: '1036,204',
    rear: '1036,410',
    rays: 24,
    colors: '0:#b8b060 30:#f2cc1c 100:#f0bc10',
    rayColor: '#a88410'
  },
  fins: [
    {
      base: '384,0% 514,0%',
      edge: '400,118 436,92 484,116 526,150',
      spines: 8,
      spineWidth: 2.6,
      colors: '#566e84 #94a6b4'
    },
    {
      rounding: 3,
      base: '528,0% 888,0%',
      edge: '660,78 642,126 664,170 780,224 898,276',
      front: '588,113',
      rays: 22,
      colors: '#6c8498 #3e4e60',
      tip: { color: '#1c242c', width: 46, blur: 9 }
    },
    {
      rounding: 3,
      base: '590,100% 888,100%',
      edge: '700,506 686,460 706,421 800,374 898,338',
      front: '640,474',
      rays: 18,
      colors: '#dce2e4 #a0aeb8'
    },
    { base: '340,96% 374,98%', edge: '416,498 418,474 412,452', rays: 6, rounding: 5, colors: '#eceeee #b8c4cc' },
    {
      kind: 'sickle',
      base: '328,304 326,336',
      edge: '612,290 510,300 424,328 358,356',
      front: '450,272',
      opacity: 0.78,
      colors: '#d0d8dc #a4b4c0'
    }
  ],
  lateralLine: { points: '300,24% 400,19% 490,26% 560,44% 610,50%', isSolid: true },
  marks: [
    { kind: 'spot', points: '302,226', radius: 5, color: '#1c2834', opacity: 0.65, blur: 1.4, layer: 'surface' },
    {
      kind: 'stroke',
      points: '610,50% 800,50% 968,50%',
      width: [4, 16, 26, 14],
      color: '#1c242e',
      opacity: 0.5,
      blur: 3
    },
    {
      kind: 'scutes',
      points: '600,50% 800,50% 968,50%',
      count: 35,
      width: [6, 19, 29, 14],
      color: '#3c4854',
      opacity: 0.85
    }
  ]
} satisfies FishDrawing
