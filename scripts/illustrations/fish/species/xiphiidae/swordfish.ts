import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '22,304 140,300 270,295 330,284 390,254 460,232 560,230 700,242 850,266 970,288 1026,292 1062,287',
    ventral: '262,324 330,340 396,363 480,380 580,384 710,374 850,351 970,326 1026,322 1062,327',
    colors: '0:#1e1a22 18:#3a343e 36:#665e66 52:#a09690 70:#cfc4b8 94:#eee9e0',
    lineColor: '#17131e',
    sheen: 0.62,
    iridescence: ['#646490', '#bca080'],
    tailBlend: 28,
    grain: 0.9
  },
  head: {
    eyes: [{ center: '368,296', radius: 17, iris: '#4c88c4', pupilSize: 0.62 }],
    mouth: { line: '22,303 28,307 160,310 290,312 350,319 404,332', lowerLine: '262,324 346,325 404,332', lips: 0 },
    gillCover: '450,256 480,282 489,314 474,352 430,371',
    preopercle: '422,274 440,312 432,344 408,355',
    nostrils: '336,297'
  },
  caudal: {
    kind: 'sickle',
    edge: '1178,132 1139,184 1113,254 1099,307 1113,360 1139,430 1178,482',
    front: '1069,234 1118,169',
    rear: '1069,380 1118,445',
    rays: 28,
    colors: '#5c5660 #524c58 #46404c'
  },
  fins: [
    {
      kind: 'sickle',
      base: '456,0% 580,0%',
      edge: '590,62 556,122 544,180 558,214 590,230',
      front: '488,154 534,94',
      rays: 24,
      colors: '#4a444e #5e5660 #48424e'
    },
    { kind: 'sickle', base: '950,0% 972,0%', edge: '976,260 975,276 982,288', rays: 4, colors: '#4c445c #48424e' },
    {
      kind: 'sickle',
      base: '800,100% 866,100%',
      edge: '882,422 864,386 864,362 878,347',
      front: '834,396',
      colors: '#a0949a #4e4852'
    },
    { kind: 'sickle', base: '936,100% 960,100%', edge: '964,354 963,340 970,328', rays: 4, colors: '#8c8290 #4e4852' },
    {
      kind: 'sickle',
      base: '484,340 474,366',
      edge: '640,458 572,424 520,392 492,378',
      front: '566,378',
      colors: '#746c74 #48424e #3e3844'
    }
  ],
  marks: [
    { kind: 'shape', points: '16,296! 270,288 344,274 336,306 280,316 16,312!', color: '#403a46', blur: 3 },
    {
      kind: 'stroke',
      points: '40,305 170,304 316,301',
      width: [0.5, 2, 2.5, 0.5],
      color: '#b8b4cc',
      opacity: 0.6,
      blur: 0.6,
      layer: 'surface'
    },
    { kind: 'ridge', points: '966,307 1016,307 1068,307', width: 19, color: '#302a34', layer: 'front' }
  ]
} satisfies FishDrawing
