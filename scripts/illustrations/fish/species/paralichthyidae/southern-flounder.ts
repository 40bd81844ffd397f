import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '112,296 126,276 190,226 290,166 420,128 550,122 680,152 800,214 880,262 916,268 966,260',
    ventral: '102,310 114,334 180,378 290,436 420,474 550,480 680,450 800,390 880,342 916,336 966,344',
    colors: '#54452e #6d5b3c #75623f #6b593a #56472f',
    lineColor: '#211a10',
    sheen: 0.2,
    volume: 0.6,
    grain: 2.2
  },
  scales: { size: 10, strength: 0.8 },
  head: {
    eyes: [
      { center: '202,248', radius: 13, iris: '#b89c54' },
      { center: '186,284', radius: 13, iris: '#b89c54' }
    ],
    mouth: {
      line: '112,296 150,316 198,352',
      lowerLine: '102,310 146,328 198,352',
      lips: 8,
      maxilla: 19,
      teeth: [{ jaw: 'both', count: 7, length: 6 }]
    },
    gillCover: '276,220 318,256 338,300 314,362 250,414',
    preopercle: '250,258 270,312 258,358 222,384',
    nostrils: '158,270'
  },
  caudal: {
    edge: '1076,220 1098,260 1114,302 1098,344 1076,384',
    rays: 17,
    colors: '#6b593a #7a6844 #5a4a30',
    marks: [{ kind: 'mottling', size: 16, color: '#2c2214', opacity: 0.4, blur: 1.5 }]
  },
  fins: [
    {
      base: '170,0% 886,0%',
      edge: '162,226 280,144 420,90 580,64 720,88 840,170 906,250',
      rays: 70,
      colors: '#65543a #8a7750',
      marks: [{ kind: 'mottling', size: 16, color: '#2c2214', opacity: 0.4, blur: 1.5 }]
    },
    {
      base: '350,100% 886,100%',
      edge: '356,484 460,520 590,538 730,510 842,428 906,354',
      rays: 54,
      colors: '#65543a #8a7750',
      marks: [{ kind: 'mottling', size: 16, color: '#2c2214', opacity: 0.4, blur: 1.5 }]
    },
    { base: '286,100% 322,100%', edge: '318,482 338,478 346,462', rays: 6, colors: '#65543a #8a7750' },
    {
      base: '338,304 334,332',
      edge: '446,296 454,326 424,352 384,354',
      rays: 12,
      colors: '#7d6a46 #8f7c54',
      bands: { count: 4, color: '#2c2214', width: 4, opacity: 0.55, isDotted: true }
    }
  ],
  lateralLine: { points: '300,262 350,248 400,236 450,262 500,296 600,302 960,302', isSolid: true, opacity: 0.45 },
  marks: [
    { kind: 'mottling', size: 46, coverage: 0.4, color: '#33281a', opacity: 0.38, blur: 4 },
    { kind: 'spots', count: 46, radius: [6, 15], gap: 22, color: '#281f12', opacity: 0.55, blur: 2.5, roughness: 3 },
    { kind: 'spot', points: '600,350', radius: 15, color: '#281f12', opacity: 0.55, blur: 3, roughness: 3 },
    { kind: 'spots', count: 170, radius: [1.5, 4], gap: 10, color: '#d8c8a0', opacity: 0.45, blur: 1, roughness: 1 }
  ]
} satisfies FishDrawing
