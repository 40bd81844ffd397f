import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,310 76,294 130,252 206,206 300,172 410,158 540,166 680,200 800,246 886,264 974,252',
    ventral: '66,325 78,341 140,376 240,410 380,432 520,432 660,410 790,368 886,348 974,358',
    colors: '0:#b0585a 14:#d6807e 34:#eba8a6 58:#f4ccc8 80:#f6e4de 96:#fbf5ea',
    lineColor: '#5e2424',
    sheen: 0.65,
    iridescence: ['#f0b0c0', '#d8cce8']
  },
  scales: { size: 18, edgeColor: '#b86864', strength: 0.75 },
  head: {
    eyes: [{ center: '190,256', radius: 23, iris: '#dc3a28' }],
    mouth: {
      line: '66,310 112,319 166,342',
      lowerLine: '66,325 112,329 166,342',
      lips: 8,
      maxilla: 19,
      lipColor: '#e8908a',
      teeth: [{ jaw: 'both', count: 7, length: 4 }]
    },
    gillCover: '286,208 326,242 360,284! 340,326 296,376 222,404',
    preopercle: '254,230 272,290 262,342 200,372',
    nostrils: '134,270 147,261'
  },
  caudal: {
    edge: '1132,180 1118,242 1098,305 1116,368 1128,430',
    rays: 18,
    rounding: 9,
    colors: '#e88480 #dc4a48 #cc3238',
    margins: [{ color: '#2e1014', width: 6, opacity: 0.85, blur: 1 }]
  },
  fins: [
    {
      base: '350,0% 822,0%',
      edge: '366,128 424,84 504,86 598,114 680,142 766,152 840,188 862,222 846,246',
      spines: 10,
      rays: 12,
      spineShare: 56,
      notch: 0.3,
      colors: '#dc9088 #ecb4a4 #e88468',
      margins: [{ color: '#f0bc30', width: 15, opacity: 0.8, blur: 4 }]
    },
    {
      base: '690,100% 808,100%',
      edge: '708,434 756,466 810,462 842,426 836,380',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 22,
      colors: '#f6e4a8 #f4c826'
    },
    {
      base: '364,94% 406,96%',
      edge: '484,510 481,473 472,440',
      front: '409,470',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f8e8b0 #f4c826'
    },
    {
      base: '348,324 348,356',
      edge: '540,350 496,374 442,388 390,382',
      front: '444,326',
      rays: 15,
      rounding: 6,
      opacity: 0.6,
      colors: '#f2b8a8 #f0b480'
    }
  ],
  lateralLine: { points: '320,25% 480,24% 660,31% 820,46% 968,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'bars',
      x: [400, 470, 540, 610, 780, 850],
      levels: [-2, 38],
      width: [30, 26, 6],
      color: '#7c6a54',
      opacity: 0.2,
      blur: 7
    },
    {
      kind: 'stripes',
      levels: [35, 46, 57, 68],
      span: [330, 950],
      width: [7, 11, 9, 1],
      color: '#eeb80e',
      opacity: 0.92,
      blur: 1,
      roughness: 1
    },
    {
      kind: 'stripes',
      levels: [78, 87],
      span: [330, 790],
      width: [4, 8, 7, 1],
      color: '#f0c420',
      opacity: 0.85,
      blur: 1,
      roughness: 1
    },
    {
      kind: 'stroke',
      points: ['310,25% 480,25% 640,20% 740,6%', '320,16% 460,15% 580,9% 630,2%', '340,8% 430,6% 500,1%'],
      width: [4, 9, 8, 3],
      color: '#e6b014',
      opacity: 0.85,
      blur: 1,
      roughness: 1
    },
    {
      kind: 'stroke',
      points: [
        '112,296 180,294 250,288 338,274',
        '178,318 250,316 334,306',
        '210,346 260,344 316,338',
        '222,254 270,250 316,244'
      ],
      width: [2, 7, 7, 4],
      color: '#eeb80e',
      opacity: 0.8,
      blur: 1
    },
    {
      kind: 'spot',
      points: '690,243',
      radius: 26,
      stretch: 1.2,
      color: '#3a2026',
      opacity: 0.92,
      blur: 5,
      roughness: 4
    },
    {
      kind: 'spot',
      points: '690,243',
      radius: 20,
      stretch: 1.2,
      color: '#3a2026',
      opacity: 0.45,
      blur: 5,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
