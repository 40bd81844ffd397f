import { createHeadInset, createLobeMarks } from '../../hammerhead'
import type { FishDrawing } from '../../types'

const PALETTE = { skinColor: '#747b78', lineColor: '#232627' }

export default {
  body: {
    dorsal: '50,314 57,305 100,296 152,285 208,267 270,252 370,241 480,242 610,253 740,271 845,286 895,287 935,275',
    ventral: '50,314 57,322 100,330 152,337 208,349 270,360 370,370 480,372 610,362 740,342 845,326 895,323 933,332',
    colors: '0:#585e5c 28:#7e8582 62:#a3a8a2 100:#bbbeb8',
    lineColor: PALETTE.lineColor,
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    gillSlits: { first: '240,304 244,323 241,342', last: '296,307 300,321 299,333' },
    eyes: [{ center: '96,314', radius: 7.5, iris: '#aaa780', pupilSize: 0.66 }],
    mouth: { line: '152,337 176,335 202,343', lips: 0 }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,122 1156,154 1130,178! 1122,173! 1060,248 1008,310 1014,362 1030,422',
    front: '1044,190',
    rear: '974,376',
    colors: '#8d938f #7e8582 #656c69',
    marks: [{ kind: 'spot', points: '1030,422', radius: 32, color: '#101316', blur: 8, opacity: 0.6 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '288,343 356,346',
      edge: '325,431 334,407 344,383 353,367 358,361',
      front: '294,373 304,401 314,419',
      rounding: 7,
      colors: '#919794 #9ca2a0',
      layer: 'behind',
      tip: { color: '#101316', width: 28, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '362,0% 474,0%',
      edge: '470,102 470,154 476,192 493,221 516,235',
      front: '394,195 421,148 445,119',
      rounding: 8,
      colors: '#5e6462 #6d7371 #656c69'
    },
    {
      kind: 'fleshy',
      base: '782,0% 818,0%',
      edge: '808,256 817,267 837,273 876,277',
      front: '796,264',
      rounding: 3,
      colors: '#5e6462 #6d7371 #656c69'
    },
    {
      kind: 'fleshy',
      base: '758,100% 816,100%',
      edge: '808,368 807,351 818,340 848,333',
      front: '784,358',
      rounding: 3,
      colors: '#cbcdc7 #a3a8a2 #7e8582'
    },
    {
      kind: 'fleshy',
      base: '594,100% 656,100%',
      edge: '638,402 653,385 664,373 674,363 680,359',
      front: '619,387',
      rounding: 4,
      colors: '#cfd1cb #a3a8a2 #7e8582'
    },
    {
      kind: 'fleshy',
      base: '294,335 362,338',
      edge: '396,472 391,441 390,409 394,388 400,380',
      front: '319,381 348,425 373,453',
      rounding: 7,
      colors: '#a3a8a2 #7e8582 #636a67',
      tip: { color: '#101316', width: 36, opacity: 0.7, blur: 7 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '40,80% 180,74% 240,72% 330,72% 440,74% 540,76% 620,74% 720,70% 880,68% 950,84% 950,125%! 40.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '328,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#232627',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '240,0% 930,0% 930,55% 240,55%',
      color: '#232627',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '226,288 269,290 338,302', width: [0, 12, 0], color: '#232627', opacity: 0.12, blur: 5 },
    ...createLobeMarks({ ...PALETTE, rearX: 180 })
  ],
  inset: createHeadInset({
    ...PALETTE,
    frontEdge: '15,300! 3,286 2,264 18,240! 17,222 27,198 44,181! 45,164 59,150 82,146 110,156!',
    rearEdge: '102,182 98,212 110,234 142,240 204,234 290,227',
    crest: '48,300 56,230 78,166',
    nostril: '48,182 36,196 27,214',
    eye: { x: 64, y: 153 },
    origin: '80,156'
  })
} satisfies FishDrawing
