import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '110,306 126,290 180,264 232,214 296,158 400,124 530,116 660,136 780,180 860,234 910,252 962,250',
    ventral: '102,314 118,340 180,392 280,446 410,480 550,484 680,460 790,416 862,372 910,358 962,360',
    colors: '0:#3a301e 18:#5c4c2c 40:#86723e 62:#a08c54 82:#b4a678 98:#c4bc9c',
    lineColor: '#201a10',
    sheen: 0.42,
    tailBlend: 46
  },
  scales: { size: 19, strength: 1.15 },
  head: {
    eyes: [{ center: '178,286', radius: 13, iris: '#c89c48' }],
    mouth: { line: '110,306 142,320 180,346', lowerLine: '102,314 138,328 180,346', lips: 8, maxilla: 16 },
    gillCover: '286,212 330,252 354,300 328,372 262,436',
    preopercle: '250,246 280,316 274,368 220,396',
    nostrils: '146,290 153,286'
  },
  caudal: {
    edge: '1050,212 1090,244 1106,305 1090,366 1050,398',
    rays: 17,
    rounding: 22,
    colors: '#6c5a34 #4a3e26 #3e3420',
    margins: [{ color: '#dcc878', width: 12, opacity: 0.9, blur: 2.5 }]
  },
  fins: [
    {
      base: '356,0% 700,0%',
      edge: '386,110 456,76 546,66 644,78 734,106',
      spines: 12,
      spineWidth: 4.6,
      notch: 0.34,
      colors: '#54462a #726038'
    },
    {
      base: '690,0% 876,0%',
      edge: '728,98 820,88 920,110 984,158 974,204 926,230',
      rays: 16,
      rounding: 22,
      colors: '#6c5a34 #4e4228 #40361f',
      marks: [{ kind: 'mottling', size: 18, coverage: 0.35, color: '#a88c48', opacity: 0.3, blur: 3 }]
    },
    {
      base: '646,100% 716,100%',
      edge: '664,494 704,506 750,504',
      spines: 3,
      spineWidth: 5,
      notch: 0.3,
      colors: '#84744c #5c4e30'
    },
    {
      base: '708,100% 876,100%',
      edge: '750,504 830,516 920,498 978,452 968,406 924,380',
      rays: 12,
      rounding: 22,
      colors: '#7c6a40 #4e4228 #40361f',
      marks: [{ kind: 'mottling', size: 18, coverage: 0.35, color: '#a88c48', opacity: 0.3, blur: 3 }]
    },
    {
      base: '352,95% 394,97%',
      edge: '462,546 488,524 474,488',
      spines: 1,
      rays: 5,
      rounding: 12,
      colors: '#7c6c44 #40361f'
    },
    {
      base: '354,334 350,370',
      edge: '446,326 466,356 448,390 392,398',
      rays: 16,
      rounding: 16,
      opacity: 0.9,
      colors: '#bca45c #dcc878'
    }
  ],
  lateralLine: { points: '316,26% 440,23% 600,27% 760,38% 880,50% 950,50%', opacity: 0.4 },
  marks: [
    { kind: 'mottling', size: 70, coverage: 0.42, color: '#241c10', opacity: 0.55, blur: 9, roughness: 8 },
    { kind: 'mottling', size: 18, coverage: 0.34, seed: 3, color: '#20180e', opacity: 0.42, blur: 1.6 },
    { kind: 'mottling', size: 28, coverage: 0.24, seed: 7, color: '#dcbc58', opacity: 0.42, blur: 4 },
    {
      kind: 'stroke',
      points: ['184,280 230,240 282,192', '184,294 226,330 262,372'],
      width: [12, 18, 6],
      color: '#20180e',
      opacity: 0.55,
      blur: 3
    },
    {
      kind: 'fringe',
      points: '272,290 281,330 274,368 246,386',
      count: 13,
      length: 7,
      width: 5,
      color: '#a89868',
      opacity: 0.6,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
