import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal:
      '36,300 40,290 58,286 80,288 140,281 200,264 270,246 380,233 540,229 700,233 850,248 950,266 1000,266 1052,258',
    ventral: '44,315 52,325 130,335 200,348 280,364 390,376 540,380 700,375 850,358 940,341 986,338 1016,340',
    colors: '0:#34361e 18:#50522e 40:#7a7848 58:#a8a270 76:#dcd4a8 94:#f2ecd0',
    lineColor: '#1e1e10',
    sheen: 0.4,
    grain: 1.3,
    tailBlend: 34
  },
  scales: { size: 19, kind: 'ganoid', strength: 1.5, edgeColor: '#26260f' },
  head: {
    eyes: [{ center: '190,290', radius: 9.5, iris: '#c8ac54' }],
    mouth: {
      line: '36,300 48,304 116,306 182,314',
      lowerLine: '44,315 116,317 182,314',
      lips: 4,
      teeth: [
        { jaw: 'upper', count: 13, length: 10, span: [8, 86] },
        { jaw: 'lower', count: 11, length: 7, span: [8, 80] }
      ]
    },
    gillCover: '264,256 294,276 304,308 290,342 246,356',
    preopercle: '240,268 254,304 246,334 208,342',
    nostrils: '48,293'
  },
  caudal: {
    edge: '1134,234 1160,266 1162,312 1136,358 1084,380',
    rays: 13,
    rounding: 12,
    colors: '#5c5a34 #766a42 #62542f',
    marks: [
      {
        kind: 'spots',
        count: 34,
        radius: [4, 8],
        gap: 8,
        stretch: 1.3,
        color: '#241c10',
        opacity: 0.78,
        blur: 1.2,
        roughness: 1.6
      }
    ]
  },
  fins: [
    {
      base: '856,0% 950,0%',
      edge: '952,192 982,204 992,228 978,254',
      front: '906,216',
      rays: 8,
      rounding: 8,
      colors: '#585632 #7a6c44',
      marks: [
        { kind: 'spots', count: 14, radius: [4, 7], gap: 7, color: '#241c10', opacity: 0.8, blur: 1.2, roughness: 1.5 }
      ]
    },
    {
      base: '834,100% 930,100%',
      edge: '932,426 964,414 974,388 958,356',
      front: '884,396',
      rays: 8,
      rounding: 8,
      colors: '#948a5c #7a6c44',
      marks: [
        {
          kind: 'spots',
          count: 14,
          radius: [4, 7],
          gap: 7,
          seed: 2,
          color: '#241c10',
          opacity: 0.8,
          blur: 1.2,
          roughness: 1.5
        }
      ]
    },
    {
      base: '552,94% 586,96%',
      edge: '644,434 648,414 630,392',
      rounding: 6,
      rays: 6,
      colors: '#c0b484 #8c7a4e',
      marks: [{ kind: 'spots', count: 6, radius: [3, 5], gap: 8, color: '#241c10', opacity: 0.6, blur: 1.2 }]
    },
    {
      base: '308,334 300,354',
      edge: '404,376 388,392 360,392 330,376',
      rounding: 6,
      rays: 11,
      colors: '#b0a474 #85744a',
      marks: [{ kind: 'spots', count: 6, radius: [3, 5], gap: 8, color: '#241c10', opacity: 0.55, blur: 1.2 }]
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '30,280! 200,256 270,244 256,290 180,306 30,304!',
      color: '#4a4a2a',
      opacity: 0.75,
      blur: 5
    },
    {
      kind: 'mottling',
      region: '40,0% 1040,0% 1040,56% 40,56%',
      size: 30,
      coverage: 0.35,
      color: '#2a2c16',
      opacity: 0.25,
      blur: 4
    },
    {
      kind: 'spots',
      region: '740,15% 1030,15% 1030,80% 740,70%',
      count: 16,
      radius: [4, 8],
      gap: 16,
      color: '#22200f',
      opacity: 0.5,
      blur: 2,
      roughness: 2
    },
    {
      kind: 'spots',
      region: '60,5% 290,5% 290,60% 60,40%',
      count: 90,
      radius: [0.9, 2],
      gap: 4,
      color: '#1e1e10',
      opacity: 0.4,
      layer: 'surface'
    },
    { kind: 'ridge', points: '80,294 140,289 184,276 236,268', width: 5, color: '#6a6a3e', opacity: 0.7 }
  ]
} satisfies FishDrawing
