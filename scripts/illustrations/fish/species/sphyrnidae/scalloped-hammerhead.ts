import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '50,300 100,280 190,265 270,251 370,241 480,242 610,253 740,271 845,286 895,287 935,275',
    ventral: '50,300 100,322 190,343 270,359 370,370 480,372 610,362 740,342 845,326 895,323 933,332',
    colors: '0:#585e5c 28:#7e8582 62:#a3a8a2 100:#bbbeb8',
    lineColor: '#232627',
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    gillSlits: { first: '240,304 244,323 241,342', last: '296,307 300,321 299,333' },
    eyes: [
      { center: '123,189', radius: 7.5, iris: '#aaa780', aspect: 0.6, pupilSize: 0.66 },
      { center: '101,426', radius: 7.5, iris: '#aaa780', aspect: 0.85, pupilSize: 0.66 }
    ]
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
    },
    {
      kind: 'fleshy',
      base: '212,261 212,347',
      edge: '160,266 148,252 152,226 160,201 147,192 123,186 108,193 100,210! 85,222 74,239 70,256! 58,268 49,287 55,300! 46,315 49,337 59,352! 61,371 69,391 82,404! 85,422 101,432 125,426 141,415 138,388 138,358 153,343',
      front: '186,265',
      rear: '186,342',
      rounding: 4,
      rayStrength: 0,
      colors: '#7e8582 #7e8582',
      marks: [
        {
          kind: 'shape',
          points: '20,130! 240,130! 240,470! 20,470!',
          color: '#7e8582',
          gradient: { colors: '#636a67 #6f7573 #7e8582 #909692', axis: '120,200 120,400' }
        },
        {
          kind: 'stroke',
          points: '134,200 106,247 92,300 94,360 112,416',
          width: [10, 26, 26, 10],
          color: '#b5b9b5',
          opacity: 0.65,
          blur: 8
        },
        {
          kind: 'stroke',
          points: '84,300 140,295 210,284',
          width: [8, 30, 24],
          color: '#a3a8a2',
          opacity: 0.5,
          blur: 9
        },
        {
          kind: 'stroke',
          points: ['164,199 150,247 160,268 204,264', '143,417 139,364 153,342 204,344'],
          width: [4, 13, 0],
          color: '#232627',
          opacity: 0.45,
          blur: 5
        },
        { kind: 'mottling', size: 22, coverage: 0.4, color: '#232627', opacity: 0.07, blur: 4 },
        { kind: 'spots', count: 150, radius: [0.5, 1], gap: 3, color: '#232627', opacity: 0.2 },
        {
          kind: 'stroke',
          points:
            '108,193 100,210! 85,222 74,239 70,256! 58,268 49,287 55,300! 46,315 49,337 59,352! 61,371 69,391 82,404! 85,422 101,432 125,426',
          width: 7,
          color: '#ecebe0',
          opacity: 0.55,
          blur: 2
        },
        {
          kind: 'stroke',
          points: ['104,209 95,216 86,224', '86,405 77,397 71,388'],
          width: [3, 2, 0],
          color: '#232627',
          opacity: 0.7
        }
      ]
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '60,90% 180,84% 240,74% 330,72% 440,74% 540,76% 620,74% 720,70% 880,68% 950,84% 950,125%! 40.0,125%!',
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
    { kind: 'shape', points: '40,230! 200,230! 226,300 196,344 150,370! 40,370!', color: '#7e8582', blur: 12 }
  ]
} satisfies FishDrawing
