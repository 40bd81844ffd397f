import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,300 100,280 190,262 270,246 370,236 480,238 610,250 740,270 840,285 890,286 930,274',
    ventral: '62,300 100,322 190,346 270,364 370,377 480,379 610,366 740,344 840,327 890,324 928,333',
    colors: '0:#5e5a4c 28:#85806e 62:#a7a28f 100:#bebaab',
    lineColor: '#252522',
    sheen: 0.32,
    iridescence: ['#a89670'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    gillSlits: { first: '236,304 240,325 237,346', last: '294,307 298,323 297,337' },
    eyes: [
      { center: '91,188', radius: 7.5, iris: '#aaa780', aspect: 0.6, pupilSize: 0.66 },
      { center: '67,429', radius: 7.5, iris: '#aaa780', aspect: 0.85, pupilSize: 0.66 }
    ]
  },
  caudal: {
    kind: 'fleshy',
    edge: '1170,108 1158,140 1134,164! 1126,160! 1058,244 1004,310 1012,366 1034,434',
    front: '1040,184',
    rear: '970,382',
    colors: '#938e7b #85806e #6c6758'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '286,349 358,352',
      edge: '332,455 339,425 347,395 355,375 360,367',
      front: '295,384 307,418 319,440',
      rounding: 7,
      colors: '#969386 #a09f94',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '352,0% 464,0%',
      edge: '506,49 478,119 468,170 477,210 504,231',
      front: '396,173 435,110 469,71',
      rounding: 3,
      colors: '#646051 #736f5f #6c6758'
    },
    {
      kind: 'fleshy',
      base: '748,0% 802,0%',
      edge: '802,220 798,242 802,259 818,272 842,278',
      front: '776,239',
      rounding: 3,
      colors: '#646051 #736f5f #6c6758'
    },
    {
      kind: 'fleshy',
      base: '752,100% 810,100%',
      edge: '812,385 803,365 804,350 816,339 838,334',
      front: '783,369',
      rounding: 3,
      colors: '#cdcabe #a7a28f #85806e'
    },
    {
      kind: 'fleshy',
      base: '586,100% 658,100%',
      edge: '664,432 653,405 652,385 664,369 686,363',
      front: '609,391 629,413 647,425',
      rounding: 3,
      colors: '#d1cec2 #a7a28f #85806e'
    },
    {
      kind: 'fleshy',
      base: '292,341 364,344',
      edge: '424,504 402,462 389,421 392,393 404,382',
      front: '322,397 359,450 392,483',
      rounding: 4,
      colors: '#a7a28f #85806e #6a6556'
    },
    {
      kind: 'fleshy',
      base: '208,258 208,350',
      edge: '159,263 144,247 136,219 132,196 117,189 91,184 77,193 72,212 64,247 59,286 62,300! 56,316 53,360 53,400 52,422 67,435 95,430 111,422 119,394 132,364 151,347',
      front: '182,262',
      rear: '182,344',
      rounding: 4,
      rayStrength: 0,
      colors: '#85806e #85806e',
      marks: [
        {
          kind: 'shape',
          points: '20,130! 240,130! 240,470! 20,470!',
          color: '#85806e',
          gradient: { colors: '#6a6556 #757160 #85806e #96917e', axis: '120,200 120,400' }
        },
        {
          kind: 'stroke',
          points: '104,198 90,300 80,420',
          width: [10, 26, 26, 10],
          color: '#b9b5a5',
          opacity: 0.65,
          blur: 8
        },
        {
          kind: 'stroke',
          points: '84,300 140,295 210,284',
          width: [8, 30, 24],
          color: '#a7a28f',
          opacity: 0.5,
          blur: 9
        },
        {
          kind: 'stroke',
          points: ['135,191 137,238 153,267 200,262', '111,428 123,372 145,345 200,346'],
          width: [4, 13, 0],
          color: '#252522',
          opacity: 0.45,
          blur: 5
        },
        { kind: 'mottling', size: 22, coverage: 0.4, color: '#252522', opacity: 0.07, blur: 4 },
        { kind: 'spots', count: 150, radius: [0.5, 1], gap: 3, color: '#252522', opacity: 0.2 },
        {
          kind: 'stroke',
          points: '77,193 72,212 64,247 59,286 62,300! 56,316 53,360 53,400 52,422 67,435 95,430 111,422',
          width: 7,
          color: '#ecebe0',
          opacity: 0.55,
          blur: 2
        },
        {
          kind: 'stroke',
          points: ['79,203 75,214 70,228', '58,412 56,400 54,384'],
          width: [3, 2, 0],
          color: '#252522',
          opacity: 0.7
        }
      ]
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '60,90% 180,84% 240,74% 330,72% 440,74% 540,76% 620,74% 720,70% 880,68% 950,84% 950,125%! 52.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '326,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#252522',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '236,0% 930,0% 930,55% 236,55%',
      color: '#252522',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '222,288 266,290 336,302', width: [0, 12, 0], color: '#252522', opacity: 0.12, blur: 5 },
    { kind: 'shape', points: '40,230! 200,230! 226,300 196,344 150,370! 40,370!', color: '#85806e', blur: 12 }
  ]
} satisfies FishDrawing
