import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,306 74,295 130,274 210,252 320,234 440,225 560,227 700,246 840,274 930,286 982,280',
    ventral: '50,314 58,326 120,347 210,368 330,383 460,388 590,381 720,361 850,335 930,324 982,330',
    colors: '0:#42342a 20:#5a4836 52:#6e5a44 64:#a8987e 76:#e6e0d0 100:#f6f3ea',
    lineColor: '#20160e',
    sheen: 0.45,
    grain: 0.8
  },
  scales: { size: 6, strength: 0.35 },
  head: {
    eyes: [{ center: '140,295', radius: 10, iris: '#b89a5c' }],
    mouth: {
      line: '62,306 94,313 130,324',
      lowerLine: '50,314 90,320 130,324',
      lips: 5.5,
      maxilla: 10,
      lipColor: '#8a765a'
    },
    gillCover: '236,262 266,284 274,314 252,348 206,366',
    preopercle: '204,284 214,320 186,350',
    nostrils: '102,294 112,292'
  },
  caudal: {
    kind: 'sickle',
    edge: '1156,160 1100,226 1066,302 1086,366 1132,426',
    front: '1056,204',
    rear: '1048,386',
    rays: 22,
    colors: '#66503a #5a4632 #4d3c2c'
  },
  fins: [
    {
      kind: 'sickle',
      base: '486,0% 916,0%',
      edge: '580,132 596,172 640,202 740,230 850,256 930,270',
      front: '526,172',
      rays: 31,
      rounding: 7,
      colors: '#6a533c #524030'
    },
    {
      kind: 'sickle',
      base: '606,100% 912,100%',
      edge: '678,452 692,414 730,386 830,360 926,338',
      front: '636,422',
      rays: 24,
      rounding: 7,
      colors: '#b5a890 #5d4a36'
    },
    { base: '282,97% 308,98%', edge: '358,436 352,408 334,386', rays: 6, rounding: 6, colors: '#cfc6b2 #6b5840' },
    {
      kind: 'sickle',
      base: '280,316 284,346',
      edge: '456,356 404,362 350,366 308,360',
      front: '366,320',
      rays: 18,
      colors: '#5d4630 #3d2c1e'
    }
  ],
  lateralLine: { points: '262,24% 360,24% 450,34% 560,44% 760,48% 970,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'stroke',
      points: '70,40% 140,36% 270,42% 500,46% 760,48% 980,50%',
      width: [8, 24, 34, 32, 22, 16],
      color: '#2a1d12',
      opacity: 0.85,
      blur: 2.5
    },
    {
      kind: 'stroke',
      points: '170,18% 280,25% 500,30% 760,30% 970,26%',
      width: [0, 10, 12, 9, 4],
      color: '#dccfb0',
      opacity: 0.8,
      blur: 2
    },
    {
      kind: 'stroke',
      points: '150,62% 280,60% 500,62% 760,66% 970,74%',
      width: [0, 12, 15, 11, 5],
      color: '#f3eee0',
      opacity: 0.9,
      blur: 2
    },
    {
      kind: 'stroke',
      points: '290,72% 500,73% 740,78% 900,86%',
      width: [0, 13, 9, 0],
      color: '#6b5840',
      opacity: 0.6,
      blur: 3
    },
    {
      kind: 'shape',
      points: '312,239! 326,222! 322,238!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '333,237! 347,217! 343,236!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '354,234! 368,212! 364,233!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '375,233! 389,210! 385,232!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '396,231! 410,208! 406,230!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '417,230! 431,208! 427,229!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '438,229! 452,208! 448,228!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    },
    {
      kind: 'shape',
      points: '459,229! 473,210! 469,228!',
      color: '#57402a',
      ring: { color: '#20160e', width: 0.6 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
