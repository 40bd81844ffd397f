import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '36,303 52,297 130,277 220,255 330,242 480,237 640,240 790,255 930,280 1020,292 1074,287',
    ventral: '32,311 50,319 130,336 220,354 330,366 480,372 640,369 790,354 930,329 1020,316 1074,321',
    colors: '0:#0c2644 16:#17507c 33:#4c92b0 50:#b4cbd8 72:#e2e9ee 94:#f8fafa',
    lineColor: '#0d1e30',
    sheen: 0.95,
    iridescence: ['#30b4c8', '#b0c8ec', '#e0e4ee'],
    tailBlend: 26,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '162,293', radius: 11, iris: '#ccd6cc' }],
    mouth: {
      line: '36,303 100,308 164,318',
      lowerLine: '32,311 100,316 164,318',
      lips: 3,
      teeth: [{ jaw: 'both', count: 17, length: 4.5, span: [5, 82] }]
    },
    gillCover: '236,266 264,282 275,306 262,334 216,352',
    preopercle: '214,278 232,306 226,330 192,340',
    nostrils: '136,292'
  },
  caudal: {
    kind: 'sickle',
    edge: '1150,162 1126,224 1109,278 1111,304 1109,330 1126,384 1150,446',
    front: '1076,246 1108,196',
    rear: '1076,362 1108,412',
    rays: 24,
    colors: '#41647e #34526e #2c4460'
  },
  fins: [
    {
      base: '292,0% 676,0%',
      edge: '306,206 350,200 470,201 590,197 650,206 686,236',
      spines: 25,
      spineWidth: 1.8,
      notch: 0.09,
      colors: '#2c5c84 #6c9cba'
    },
    { kind: 'sickle', base: '698,0% 766,0%', edge: '756,188 754,220 762,240 778,251', colors: '#2c5474 #2a425c' },
    { kind: 'sickle', base: '714,100% 780,100%', edge: '770,416 768,386 776,366 790,356', colors: '#dce4e8 #94aabb' },
    { base: '294,95% 318,97%', edge: '354,400 346,382 336,368', rays: 6, rounding: 4, colors: '#dfe6ea #8ca2b4' },
    { kind: 'sickle', base: '275,298 275,319', edge: '378,298 342,313 316,327 292,329', colors: '#6c8ca2 #243c54' }
  ],
  finlets: [
    { side: 'dorsal', span: [796, 1004], count: 9, size: 14, color: '#3c6484' },
    { side: 'ventral', span: [806, 1004], count: 9, size: 14, color: '#a6b8c6' }
  ],
  lateralLine: {
    points: '266,24% 400,24% 450,32% 500,56% 570,62% 700,57% 860,54% 1010,50%',
    isSolid: true,
    width: 1.4,
    opacity: 0.4
  },
  marks: [
    {
      kind: 'shape',
      points: '30,296! 150,268 190,268 140,298 90,306 30,305!',
      color: '#16405f',
      opacity: 0.7,
      blur: 4
    },
    {
      kind: 'bars',
      x: [322, 378, 436, 492, 550, 606, 664, 720, 776, 832, 886, 938],
      levels: [6, 86],
      width: [15, 16, 13, 4],
      bend: -5,
      slant: 3,
      wave: [1.2, 90],
      color: '#1a4a90',
      opacity: 0.8,
      blur: 1.5,
      roughness: 1.8
    },
    {
      kind: 'bars',
      x: [350, 407, 464, 521, 578, 635, 692, 748, 804, 859, 912, 962],
      levels: [6, 76],
      width: [10, 11, 8, 2],
      bend: -4,
      slant: -3,
      wave: [1.6, 70],
      color: '#1a4a90',
      opacity: 0.74,
      blur: 1.5,
      roughness: 1.8
    },
    { kind: 'ridge', points: '1004,304 1040,304 1080,304', width: 8, color: '#28445e', layer: 'front' }
  ]
} satisfies FishDrawing
