import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,326 76,308 130,268 210,214 310,180 430,174 570,194 710,232 818,264 880,270 944,262',
    ventral: '58,338 68,356 126,390 226,422 350,440 484,440 620,420 744,386 832,364 888,360 944,368',
    colors: '0:#16181c 22:#202328 52:#2c3036 78:#44484e 96:#6c7076',
    lineColor: '#0a0d13',
    sheen: 0.26
  },
  scales: {
    size: 17,
    strength: 1.1,
    edgeColor: '#0a0d13',
    centers: { color: '#d2e0ea', levels: [8, 90], opacity: 0.62 }
  },
  head: {
    eyes: [{ center: '158,280', radius: 19, iris: '#a8703c' }],
    mouth: {
      line: '66,326 112,338 170,368',
      lowerLine: '58,338 108,348 170,368',
      lips: 12,
      maxilla: 24,
      lipColor: '#5a5f66'
    },
    gillCover: '264,220 316,250 358,290! 334,336 292,390 218,419',
    preopercle: '226,250 248,306 244,360 204,392',
    nostrils: '114,296 126,290'
  },
  caudal: {
    edge: '1160,204! 1104,234 1098,262 1110,312 1096,364 1062,398',
    front: '1040,232 1104,212',
    rays: 17,
    rounding: 9,
    rayColor: '#8c98a8',
    rayStrength: 0.6,
    colors: '#2e333a #42474f #50565f',
    bands: { count: 6, isDotted: true, width: 5.5, color: '#d5dee6', opacity: 0.65, blur: 0.7 },
    margins: [{ color: '#e6edf2', width: 3, opacity: 0.8 }],
    leadingEdge: { color: '#dde6ee', width: 3, opacity: 0.7 }
  },
  fins: [
    {
      base: '316,0% 812,0%',
      edge: '336,134 410,68 498,82 590,130 660,118 760,118 858,148 866,226',
      spines: 10,
      rays: 11,
      spineShare: 50,
      notch: 0.36,
      rounding: 20,
      rayStrength: 0.6,
      colors: '#24282e #3a3f47 #4c525b',
      marks: [
        {
          kind: 'stroke',
          points: [
            '334,160 420,146 520,158 600,178 720,204 840,234',
            '350,128 430,116 520,130 610,156 740,174 860,202',
            '660,136 760,146 864,170'
          ],
          width: 8,
          dash: [13, 9],
          color: '#e2eaf0',
          opacity: 0.72,
          blur: 1.3,
          roughness: 1.5
        },
        {
          kind: 'stroke',
          points: '332,136 370,96 410,70 498,82 590,130',
          width: 32,
          color: '#f4f7fa',
          opacity: 0.95,
          blur: 2
        }
      ]
    },
    {
      base: '664,100% 786,100%',
      edge: '680,446 750,494 836,496 866,462 826,398',
      spines: 3,
      rays: 7,
      spineShare: 22,
      rounding: 18,
      colors: '#44484e #4e535b #767c84',
      margins: [{ color: '#e6edf2', width: 3, opacity: 0.75 }]
    },
    {
      base: '334,94% 378,96%',
      edge: '440,538 464,504 444,454',
      spines: 1,
      rays: 5,
      colors: '#5c6066 #666c75',
      leadingEdge: { color: '#e6edf2', width: 3, opacity: 0.7 }
    },
    {
      base: '336,338 328,378',
      edge: '494,326 520,366 488,410 410,416',
      rays: 18,
      rounding: 20,
      opacity: 0.94,
      colors: '#3a3e45 #7c828a #b0b5bc'
    }
  ],
  lateralLine: { points: '326,22% 440,20% 620,29% 800,46% 940,50%', opacity: 0.2 },
  marks: [
    {
      kind: 'shape',
      points: '130,268 210,214 310,180 330,206 240,240 180,256',
      color: '#3f86b8',
      opacity: 0.3,
      blur: 12
    },
    {
      kind: 'stroke',
      points: ['112,312 150,312 200,304', '180,330 210,326 240,330'],
      width: [1, 5, 1],
      color: '#6cb4d8',
      opacity: 0.45,
      blur: 1.6
    }
  ]
} satisfies FishDrawing
