import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,304 76,291 140,252 240,212 360,190 490,186 630,202 770,240 890,279 972,295 1022,289',
    ventral: '62,316 78,330 144,366 246,402 370,422 500,426 640,410 774,372 890,331 972,315 1022,321',
    colors: '0:#12152a 18:#20264c 34:#3c4470 45:#969db4 56:#d2d5df 78:#e8e9ed 95:#f7f7f6',
    lineColor: '#121226',
    sheen: 0.85,
    iridescence: ['#4c50a0', '#bcbcd8', '#e2e2e8'],
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '146,285', radius: 16, iris: '#cfd0c8' }],
    mouth: { line: '62,304 100,313 146,330', lowerLine: '62,316 100,321 146,330', lips: 4.5, maxilla: 13 },
    gillCover: '262,230 302,260 318,304 300,356 234,396',
    preopercle: '224,250 248,302 238,348 186,372',
    nostrils: '108,287'
  },
  caudal: {
    kind: 'sickle',
    edge: '1138,146 1099,194 1068,257 1054,305 1068,353 1099,416 1138,464',
    front: '1029,238 1078,179',
    rear: '1029,372 1078,431',
    rays: 24,
    colors: '#383e56 #505670 #484e64'
  },
  fins: [
    {
      base: '362,0% 628,0%',
      edge: '382,72 420,110 474,148 546,172 630,191',
      spines: 15,
      spineWidth: 2.8,
      notch: 0.12,
      colors: '#44445e #9a929e'
    },
    { kind: 'sickle', base: '650,0% 714,0%', edge: '722,150 712,186 714,210 728,226', colors: '#343a54 #666c80' },
    { kind: 'sickle', base: '690,100% 750,100%', edge: '762,448 750,416 752,394 764,378', colors: '#dcdee4 #a2a6b6' },
    { base: '334,95% 370,97%', edge: '412,472 406,446 396,424', rays: 6, rounding: 4, colors: '#d8dae2 #8a8ca2' },
    {
      kind: 'sickle',
      base: '318,282 318,312',
      edge: '452,286 410,306 372,322 340,324',
      front: '388,276',
      colors: '#767e98 #262c44'
    }
  ],
  finlets: [
    { side: 'dorsal', span: [750, 948], count: 8, size: 19, color: '#55587a' },
    { side: 'ventral', span: [782, 948], count: 7, size: 18, color: '#aeb2c2' }
  ],
  lateralLine: { points: '300,24% 480,24% 620,27% 700,40% 800,46% 940,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'stroke',
      points: [
        '410,55% 560,56% 740,55% 920,56%',
        '350,66% 520,68% 720,67% 900,66%',
        '346,77% 520,79% 700,79% 870,77%',
        '390,88% 530,89% 680,89% 810,88%'
      ],
      width: [2, 11, 12, 10, 2],
      color: '#34364e',
      opacity: 0.88,
      blur: 1.5,
      roughness: 1.3
    },
    { kind: 'ridge', points: '936,305 980,305 1028,305', width: 10, color: '#24263e', layer: 'front' }
  ]
} satisfies FishDrawing
