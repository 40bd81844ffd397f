import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '38,305 44,297 70,286 130,271 230,251 350,238 480,236 620,248 750,268 860,286 910,287 950,274',
    ventral: '38,305 45,312 70,320 130,332 230,352 350,366 480,369 620,360 750,342 860,325 910,322 948,331',
    colors: '0:#474a4e 28:#686562 62:#8b8780 100:#aaa7a0',
    lineColor: '#1d1f22',
    sheen: 0.5,
    iridescence: ['#a58d68'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '130,295', radius: 8.5, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '130,332 154,328 182,335', lips: 0 },
    gillSlits: { first: '238,302 242,319 239,336', last: '292,305 296,317 295,327' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,130 1156,162 1130,187! 1122,182! 1068,252 1022,310 1028,362 1046,424',
    front: '1054,192',
    rear: '988,376',
    colors: '#76736e #686562 #535355'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '282,341 340,344',
      edge: '337,471 336,433 337,394 339,369 342,359',
      front: '294,384 309,425 323,452',
      rounding: 7,
      colors: '#807f7c #8f8f8c',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '462,0% 560,0%',
      edge: '542,162 554,191 568,213 588,230 612,238',
      front: '483,209 501,182 520,167',
      rounding: 20,
      colors: '#4c4e51 #595959 #535355'
    },
    {
      kind: 'fleshy',
      base: '790,0% 822,0%',
      edge: '812,259 823,267 848,272 900,277',
      front: '802,265',
      rounding: 3,
      colors: '#4c4e51 #595959 #535355',
      tip: { color: '#1c2024', width: 14, opacity: 0.5, blur: 4 }
    },
    {
      kind: 'fleshy',
      base: '784,100% 822,100%',
      edge: '826,366 821,350 836,340 882,334',
      front: '806,355',
      rounding: 3,
      colors: '#bfbcb6 #8b8780 #686562',
      tip: { color: '#1c2024', width: 18, opacity: 0.5, blur: 6 }
    },
    {
      kind: 'fleshy',
      base: '626,100% 678,100%',
      edge: '670,390 676,373 687,363 706,356',
      front: '650,378',
      rounding: 5,
      colors: '#c4c2bb #8b8780 #686562'
    },
    {
      kind: 'fleshy',
      base: '288,333 346,336',
      edge: '452,530 417,475 389,419 381,382 386,368',
      front: '328,399 375,463 415,504',
      rounding: 8,
      colors: '#8b8780 #686562 #515254',
      tip: { color: '#1c2024', width: 50, opacity: 0.5, blur: 16 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '28.0,50% 100,62% 150,66% 218,66% 294,72% 384,74% 546,78% 626,76% 716,70% 880,68% 950,84% 950,125%! 28.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '470,60% 570,65% 670,78%',
      width: [0, 8, 14],
      color: '#f3f2ec',
      opacity: 0.35,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '324,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#1d1f22',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '238,0% 930,0% 930,55% 238,55%',
      color: '#1d1f22',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '224,286 266,288 334,300', width: [0, 12, 0], color: '#1d1f22', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '172,303', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '100,289 130,278 174,281', width: [0, 7, 0], color: '#1d1f22', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '186,309 202,331 194,353', width: [0, 8, 0], color: '#1d1f22', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '48,35% 118,35% 118,85% 48,85%',
      color: '#1d1f22',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '80,310 86,311 92,315',
      width: [1, 3, 1],
      color: '#1d1f22',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '132,336 156,332 184,339',
      width: [5, 7, 0],
      color: '#1d1f22',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '174,327 182,331 186,338',
      width: [0.4, 1.6, 0.4],
      color: '#1d1f22',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'ridge', points: '568,3% 800,6%', width: 8, color: '#474a4e', opacity: 0.75 }
  ]
} satisfies FishDrawing
