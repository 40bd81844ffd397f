import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,334 76,319 130,272 200,208 280,160 370,142 500,152 650,194 790,250 880,270 964,260',
    ventral: '73,345 84,358 146,388 246,420 380,440 520,438 660,412 790,366 880,346 964,354',
    colors: '0:#5c6874 16:#8492a0 38:#acb8c2 60:#ccd2d8 80:#e4e2e0 96:#f4f2ec',
    lineColor: '#2a303c',
    sheen: 0.7,
    iridescence: ['#a8c0ec', '#d8c4dc']
  },
  scales: { size: 15, strength: 0.8 },
  head: {
    eyes: [{ center: '222,244', radius: 21, iris: '#c4a860' }],
    mouth: {
      line: '68,334 96,338 128,351',
      lowerLine: '73,345 98,345 128,351',
      lips: 8,
      maxilla: 12,
      lipColor: '#ccc4bc',
      insideColor: '#a89088'
    },
    gillCover: '304,196 340,238 360,286 346,334 306,386 240,418',
    preopercle: '280,226 296,292 288,350 224,386',
    nostrils: '166,264 178,254'
  },
  caudal: {
    edge: '1134,182 1108,246 1076,307 1104,368 1126,428',
    rays: 18,
    rounding: 10,
    colors: '#a0a8ac #a49c80 #84806c',
    margins: [{ color: '#44443c', width: 9, opacity: 0.5, blur: 3 }]
  },
  fins: [
    {
      base: '340,0% 834,0%',
      edge: '354,112 408,68 490,74 590,108 680,144 770,174 848,216 856,256',
      spines: 12,
      rays: 16,
      spineShare: 56,
      notch: 0.22,
      spineWidth: 3,
      colors: '#8c9cac #b8bcb4',
      bands: { count: 3, color: '#a46c24', width: 6, opacity: 0.75, isDotted: true }
    },
    {
      base: '650,100% 822,100%',
      edge: '664,442 704,476 770,456 834,416 846,372',
      spines: 3,
      rays: 13,
      spineShare: 22,
      colors: '#d4d0bc #b0a070'
    },
    {
      base: '374,94% 414,96%',
      edge: '498,518 491,481 478,448',
      front: '421,478',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e0dcd0 #aca078'
    },
    {
      base: '354,328 352,360',
      edge: '572,350 514,376 450,392 394,388',
      front: '460,326',
      rays: 17,
      rounding: 5,
      opacity: 0.62,
      colors: '#ccccc0 #c4b890'
    }
  ],
  lateralLine: { points: '332,29% 490,29% 660,35% 820,47% 958,50%' },
  marks: [
    {
      kind: 'bars',
      x: [390, 490, 590, 690, 790],
      levels: [0, 55],
      width: [40, 36, 8],
      color: '#485060',
      opacity: 0.16,
      blur: 9,
      roughness: 4
    },
    {
      kind: 'stroke',
      points: [
        '340,27% 418,2%',
        '367,27% 445,2%',
        '394,27% 472,2%',
        '421,27% 499,2%',
        '448,27% 526,2%',
        '475,27% 553,2%',
        '502,27% 580,2%',
        '529,27% 607,2%',
        '556,27% 634,2%',
        '583,27% 661,2%',
        '610,27% 688,3%',
        '637,29% 715,3%',
        '664,31% 742,3%',
        '691,33% 769,3%',
        '718,35% 796,3%',
        '745,37% 823,3%',
        '772,39% 850,3%',
        '799,41% 877,3%',
        '826,43% 904,3%'
      ],
      width: 7.5,
      dash: [5, 9],
      color: '#c87c1c',
      opacity: 1,
      blur: 0.7,
      roughness: 1
    },
    {
      kind: 'stripes',
      levels: [35, 41, 47, 53],
      span: [368, 780],
      width: [7, 7, 4],
      dash: [4, 10],
      rise: -9,
      color: '#b06c1c',
      opacity: 0.95,
      blur: 0.7,
      roughness: 1
    },
    {
      kind: 'stripes',
      levels: [60, 67, 74, 81],
      span: [368, 900],
      width: [5, 5, 2],
      dash: [9, 8],
      rise: -4,
      color: '#c89038',
      opacity: 0.65,
      blur: 0.7,
      roughness: 1
    },
    {
      kind: 'stroke',
      points: [
        '92,314 140,282 196,254',
        '114,322 160,298 210,282 270,280',
        '144,336 190,318 240,308 282,310',
        '180,232 226,200 280,182'
      ],
      width: [3, 6, 5, 3],
      wave: [1.2, 46],
      color: '#b06c1c',
      opacity: 0.85,
      blur: 0.8
    },
    {
      kind: 'spots',
      count: 30,
      radius: [3, 4.6],
      gap: 8,
      stretch: 1.4,
      region: '256,206 300,196 350,280 326,350 230,366 180,350 290,320 290,268',
      color: '#b4741f',
      opacity: 0.8,
      blur: 0.7
    }
  ]
} satisfies FishDrawing
