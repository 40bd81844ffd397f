import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '54,326 64,311 116,278 190,244 290,218 410,204 520,206 650,226 780,256 880,278 930,282 975,274',
    ventral: '54,326 62,335 84,341! 94,350 140,364 230,384 360,398 500,401 640,390 770,366 875,343 930,338 975,346',
    colors: '0:#557570 14:#86a6a2 32:#b8ccce 52:#dbe5e9 72:#eef2f4 90:#fbfcfc',
    lineColor: '#22363a',
    sheen: 1,
    iridescence: ['#9cd8d0', '#bcd0f0']
  },
  scales: { size: 15, strength: 1.1 },
  head: {
    eyes: [{ center: '158,288', radius: 17, iris: '#dfdcb4' }],
    mouth: { line: '83,340 108,338 138,345', lips: 5, maxilla: 9 },
    gillCover: '246,246 276,268 292,306 280,344 250,370 206,379',
    preopercle: '214,262 230,308 220,346 172,361',
    nostrils: '106,302 115,298'
  },
  caudal: {
    edge: '1150,146 1100,232 1046,310 1096,384 1142,464',
    front: '1050,208',
    rear: '1048,408',
    rays: 22,
    rounding: 4,
    colors: '#a9bcc0 #8ba2aa #66808c',
    margins: [{ color: '#34464e', width: 7, opacity: 0.55 }]
  },
  fins: [
    {
      base: '462,0% 622,0%',
      edge: '540,102 566,144 606,186 648,214',
      rays: 18,
      rounding: 5,
      colors: '#92acac #a8bcbe',
      margins: [{ color: '#40565c', width: 6, opacity: 0.5 }]
    },
    { base: '832,100% 882,100%', edge: '872,402 884,376 906,356', rays: 8, rounding: 5, colors: '#e8eeee #b4c4c8' },
    { base: '566,95% 602,96%', edge: '644,456 646,426 640,402', rays: 9, rounding: 5, colors: '#eeeed8 #bccace' },
    {
      base: '286,348 282,368',
      edge: '416,392 376,402 322,392',
      rays: 15,
      rounding: 5,
      colors: '#e6dc9c #c4d0cc #a8bcc2'
    }
  ],
  lateralLine: { points: '290,44% 500,50% 760,51% 975,50%', opacity: 0.35 },
  marks: [
    {
      kind: 'bars',
      x: [340, 404, 468, 532, 596, 660, 724, 788, 852],
      levels: [0, 32],
      width: [30, 26, 8],
      color: '#3e5c58',
      opacity: 0.22,
      blur: 6
    },
    {
      kind: 'stripes',
      levels: [8, 15, 22, 29.5, 37, 44.5],
      span: [280, 960],
      width: [1, 4, 4, 3, 1],
      color: '#36545a',
      opacity: 0.66,
      blur: 0.9
    },
    {
      kind: 'stripes',
      levels: [57, 65],
      span: [310, 930],
      width: [0, 3, 3, 0],
      color: '#5c7880',
      opacity: 0.26,
      blur: 1
    },
    { kind: 'spot', points: '58,323', radius: 8, color: '#26343a', opacity: 0.65, blur: 3, layer: 'surface' }
  ]
} satisfies FishDrawing
