import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,300 68,283 110,256 186,226 296,202 424,192 550,196 686,216 804,246 895,266 972,258',
    ventral: '60,300 65,313 100,342 176,380 296,410 434,422 570,416 696,394 804,364 895,346 972,354',
    colors: '0:#44666e 12:#73949a 27:#b8caca 46:#dde5e7 70:#eff2f3 90:#fcfcfa',
    lineColor: '#22343a',
    sheen: 1,
    iridescence: ['#a0d4cc', '#d4d8f0']
  },
  scales: { size: 29, strength: 0.9 },
  head: {
    eyes: [{ center: '122,286', radius: 19, iris: '#dcc884' }],
    mouth: { line: '61,301 78,306 98,318', lips: 6 },
    gillCover: '216,238 256,262 274,304 262,348 226,380 178,380',
    preopercle: '180,256 196,304 188,344 142,356',
    nostrils: '81,282 92,275'
  },
  caudal: {
    edge: '1148,174 1104,244 1056,306 1102,368 1144,438',
    rays: 15,
    rounding: 6,
    colors: '#c8c88c #c4c8a8 #aab6b0',
    margins: [{ color: '#14181c', width: 14, opacity: 0.88, blur: 3.5 }]
  },
  fins: [
    {
      base: '476,0% 556,0%',
      edge: '518,104 554,116 580,150 588,190',
      spines: 4,
      notch: 0.16,
      spineWidth: 4.2,
      colors: '#8ea6a8 #bcc8c4'
    },
    {
      base: '712,0% 798,0%',
      edge: '764,138 782,176 806,206 836,230',
      spines: 1,
      rays: 8,
      rounding: 5,
      rayStrength: 0.6,
      colors: '#8ca4a4 #a8b4a4',
      tip: { color: '#20282c', width: 34, opacity: 0.7 }
    },
    {
      base: '688,100% 798,100%',
      edge: '752,478 774,438 804,404 838,378',
      spines: 3,
      rays: 9,
      spineShare: 9,
      rounding: 5,
      rayStrength: 0.6,
      colors: '#ecefea #d4d4b0'
    },
    {
      base: '366,94% 402,96%',
      edge: '446,494 470,466 452,428',
      spines: 1,
      rays: 5,
      rounding: 7,
      colors: '#f4f4ec #dcdcc0'
    },
    {
      base: '286,274 288,302',
      edge: '440,256 406,288 364,310 318,318',
      rays: 16,
      rounding: 5,
      colors: '#c8d2d0 #a8b8b4',
      opacity: 0.85
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '224,278 242,276 256,294 252,314 236,312 226,296',
      color: '#d4ac3c',
      opacity: 0.85,
      blur: 5,
      roughness: 3
    },
    {
      kind: 'stroke',
      points: ['218,288 250,282', '219,293 256,294', '219,298 254,306', '218,302 246,316'],
      width: [0, 3, 0],
      color: '#b88c20',
      opacity: 0.4,
      blur: 0.8,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '122,286',
      radius: 24,
      stretch: 1.35,
      color: '#e6e8dc',
      opacity: 0.4,
      blur: 2,
      layer: 'surface'
    },
    {
      kind: 'shape',
      points: '283,270 296,268 302,278 295,290 286,302',
      color: '#18202c',
      opacity: 0.8,
      blur: 2.4,
      roughness: 1.5,
      layer: 'front'
    }
  ]
} satisfies FishDrawing
