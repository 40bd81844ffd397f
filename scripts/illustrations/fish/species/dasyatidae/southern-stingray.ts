import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal:
      '160,300 170,282 206,208 262,112 314,44 332,36 352,44 424,96 520,164 590,218 606,250 590,276! 630,288 660,292',
    colors: '#8a7c62 #6f644e #625944 #6f644e #8a7c62',
    lineColor: '#262116',
    sheen: 0.2,
    volume: 0.45,
    grain: 1.8
  },
  head: {
    eyes: [
      { center: '262,264', radius: 9, aspect: 0.75, iris: '#b8a868' },
      { center: '262,336', radius: 9, aspect: 0.75, iris: '#b8a868' }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '570,236 580,290',
      edge: '640,232 656,258 640,286',
      rounding: 12,
      layer: 'behind',
      isMirrored: true,
      colors: '#5a513e #80735a'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '220,300 280,240 400,216 540,256 620,300 540,344 400,384 280,360',
      color: '#3c3626',
      opacity: 0.45,
      blur: 14
    },
    {
      kind: 'shape',
      points: '230,298 300,262 400,246 520,272 580,296 400,316',
      color: '#a89a7a',
      opacity: 0.55,
      blur: 14
    },
    {
      kind: 'stroke',
      points: '170,282 206,208 262,112 314,44 352,44 424,96 520,164 590,218 606,250',
      width: 16,
      color: '#b5a48a',
      opacity: 0.55,
      blur: 6,
      isMirrored: true
    },
    {
      kind: 'stroke',
      points: [
        '290,224 262,150',
        '326,214 310,92',
        '362,210 362,74',
        '398,212 418,110',
        '434,220 470,152',
        '470,232 520,190'
      ],
      width: [0, 7, 0],
      color: '#3c3626',
      opacity: 0.16,
      blur: 3,
      isMirrored: true
    },
    {
      kind: 'spot',
      points: '290,262',
      radius: 8,
      stretch: 1.7,
      angle: -18,
      color: '#1e1a11',
      blur: 1,
      ring: { color: '#a89a7a', width: 3, opacity: 0.6 },
      layer: 'surface',
      isMirrored: true
    },
    { kind: 'spot', points: '236,300', radius: 6, color: '#d8ceb4', opacity: 0.7, blur: 2.5 },
    { kind: 'stroke', points: '800,306 880,316 970,306', width: [0, 16, 0], color: '#2a251a', layer: 'behind' },
    {
      kind: 'stroke',
      points: '620,300 800,302 940,302 1060,274 1130,214 1146,150',
      width: [24, 14, 9, 5, 1.5],
      color: '#5f5642',
      ring: { color: '#8a7c62', width: 0.8 },
      layer: 'behind'
    },
    { kind: 'ridge', points: '560,300 660,300 800,301', width: 20, color: '#625944', blur: 2, layer: 'front' },
    {
      kind: 'spot',
      points: '330,300 352,300 374,300 396,300 418,300 440,300 462,300 484,300 506,300 528,300 550,300 572,300',
      radius: 2,
      stretch: 1.8,
      color: '#b5a88a',
      ring: { color: '#262116', width: 1, opacity: 0.5 },
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '756,299 806,288 862,272',
      width: [8, 6, 0.5],
      color: '#e4dac0',
      ring: { color: '#262116', width: 0.9 },
      layer: 'front'
    }
  ]
} satisfies FishDrawing
