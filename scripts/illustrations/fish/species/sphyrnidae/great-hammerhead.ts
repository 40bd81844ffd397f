import { createHeadInset, createLobeMarks } from '../../hammerhead'
import type { FishDrawing } from '../../types'

const PALETTE = { skinColor: '#7b7665', lineColor: '#252522' }

export default {
  body: {
    dorsal: '52,314 58,305 100,295 150,284 205,264 270,247 370,236 480,238 610,250 740,270 840,285 890,286 930,274',
    ventral: '52,314 58,322 100,331 150,339 205,353 270,366 370,377 480,379 610,366 740,344 840,327 890,324 928,333',
    colors: '0:#5e5a4c 28:#85806e 62:#a7a28f 100:#bebaab',
    lineColor: PALETTE.lineColor,
    sheen: 0.32,
    iridescence: ['#a89670'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    gillSlits: { first: '236,304 240,325 237,346', last: '294,307 298,323 297,337' },
    eyes: [{ center: '88,314', radius: 7.5, iris: '#aaa780', pupilSize: 0.66 }],
    mouth: { line: '150,339 172,337 198,346', lips: 0 }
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
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '40,80% 180,74% 240,72% 330,72% 440,74% 540,76% 620,74% 720,70% 880,68% 950,84% 950,125%! 52.0,125%!',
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
    ...createLobeMarks({ ...PALETTE, rearX: 172 })
  ],
  inset: createHeadInset({
    ...PALETTE,
    frontEdge: '7,300! 1,286 2,252 6,230! 5,196 8,166 15,149! 30,141 52,143 72,151!',
    rearEdge: '73,180 79,214 96,234 132,239 200,234 290,226',
    crest: '40,300 36,230 40,160',
    nostril: '13,162 11,182 10,206',
    eye: { x: 31, y: 146 },
    origin: '84,152'
  })
} satisfies FishDrawing
