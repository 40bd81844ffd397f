import { createHeadInset, createLobeMarks } from '../../hammerhead'
import type { FishDrawing } from '../../types'

const PALETTE = { skinColor: '#8d8774', lineColor: '#2c2b27' }

export default {
  body: {
    dorsal: '46,314 54,305 100,294 152,282 208,266 270,253 380,242 490,243 620,254 750,272 855,286 905,287 945,276',
    ventral: '46,314 54,321 100,331 152,338 208,348 270,358 380,368 490,370 620,361 750,342 855,326 905,323 943,331',
    colors: '0:#716c5c 28:#99937f 62:#bab4a0 100:#cbc7b7',
    lineColor: PALETTE.lineColor,
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    gillSlits: { first: '238,306 242,323 239,340', last: '292,309 296,321 295,331' },
    eyes: [{ center: '104,314', radius: 7.5, iris: '#aaa780', pupilSize: 0.66 }],
    mouth: { line: '148,338 170,335 194,343', lips: 0 }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1164,156 1155,188 1128,208! 1120,203! 1062,262 1014,314 1016,354 1024,404',
    front: '1054,210',
    rear: '982,368',
    colors: '#a6a08c #99937f #7f7a68'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '284,341 352,344',
      edge: '318,419 328,399 339,378 349,364 354,359',
      front: '289,368 298,393 307,409',
      rounding: 7,
      colors: '#a5a292 #acaa9e',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '384,0% 488,0%',
      edge: '482,117 483,164 490,198 508,224 532,237',
      front: '413,200 437,158 459,132',
      rounding: 8,
      colors: '#777261 #87816f #7f7a68'
    },
    {
      kind: 'fleshy',
      base: '768,0% 816,0%',
      edge: '810,234 811,251 818,264 837,274 862,280',
      front: '790,250',
      rounding: 4,
      colors: '#777261 #87816f #7f7a68'
    },
    {
      kind: 'fleshy',
      base: '744,100% 816,100%',
      edge: '796,369 805,352 819,341 844,334',
      front: '772,360',
      rounding: 3,
      colors: '#d6d3c6 #bab4a0 #99937f'
    },
    {
      kind: 'fleshy',
      base: '588,100% 652,100%',
      edge: '636,403 647,386 657,374 667,365 676,361',
      front: '614,388',
      rounding: 5,
      colors: '#d9d6ca #bab4a0 #99937f'
    },
    {
      kind: 'fleshy',
      base: '290,333 358,336',
      edge: '382,456 384,429 388,403 393,385 396,378',
      front: '312,374 338,414 360,440',
      rounding: 10,
      colors: '#bab4a0 #99937f #7d7866'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '40,80% 180,74% 240,72% 330,72% 440,74% 540,76% 620,74% 720,70% 880,68% 950,84% 950,125%! 36.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '324,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#2c2b27',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '238,0% 930,0% 930,55% 238,55%',
      color: '#2c2b27',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '224,290 266,292 334,304', width: [0, 12, 0], color: '#2c2b27', opacity: 0.12, blur: 5 },
    ...createLobeMarks({ ...PALETTE, rearX: 166 }),
    {
      kind: 'spots',
      count: 38,
      radius: [1.4, 3.2],
      gap: 14,
      region: '310,18% 820,18% 820,64% 310,64%',
      color: '#2b2820',
      opacity: 0.75,
      blur: 0.7
    }
  ],
  inset: createHeadInset({
    ...PALETTE,
    frontEdge: '0,300 1,284 10,252 32,220 62,197 88,187 112,187 132,197!',
    rearEdge: '130,216 138,233 164,239 214,234 290,227',
    crest: '52,300 66,250 100,206',
    nostril: '72,198 56,208 42,221',
    eye: { x: 92, y: 191 },
    origin: '78,176'
  })
} satisfies FishDrawing
