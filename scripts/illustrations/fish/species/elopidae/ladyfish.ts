import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,304 70,292 124,268 210,248 330,235 470,230 600,234 730,250 850,272 920,281 975,275',
    ventral: '57,311 68,322 124,346 210,365 340,377 490,381 630,375 760,357 860,338 922,331 975,337',
    colors: '0:#3e6a78 13:#6c9aa6 28:#aec8d0 46:#d8e3e9 68:#edf1f4 90:#fbfcfc',
    lineColor: '#1e343e',
    sheen: 1,
    iridescence: ['#80d0d4', '#c4c8f0', '#e8e0d0']
  },
  scales: { size: 8, strength: 0.9 },
  head: {
    eyes: [{ center: '122,295', radius: 15.5, iris: '#e2d8a0' }],
    mouth: { line: '58,304 104,316 166,334', lowerLine: '57,311 102,323 166,334', lips: 4.5, maxilla: 13 },
    gillCover: '212,258 244,276 260,306 248,338 220,358 180,360',
    preopercle: '180,268 198,302 194,334 172,348',
    nostrils: '84,294 92,291'
  },
  caudal: {
    edge: '1152,156 1096,236 1036,306 1094,376 1148,454',
    front: '1052,214',
    rear: '1050,398',
    rays: 22,
    rounding: 4,
    colors: '#a4bac2 #8ba4ac #647e8a',
    margins: [{ color: '#34464e', width: 6, opacity: 0.5 }]
  },
  fins: [
    {
      base: '530,0% 660,0%',
      edge: '598,140 614,180 644,212 686,233',
      rays: 23,
      rounding: 5,
      colors: '#8aa8b0 #a8b8b0',
      tip: { color: '#40565c', width: 34, opacity: 0.5 }
    },
    {
      base: '770,100% 852,100%',
      edge: '808,412 822,380 846,360 874,348',
      rays: 15,
      rounding: 5,
      colors: '#e8eeec #c4ccb8'
    },
    { base: '508,95% 540,96%', edge: '584,434 584,406 578,384', rays: 12, rounding: 5, colors: '#f0f0e0 #dcd088' },
    { base: '254,338 248,356', edge: '362,380 328,388 284,378', rays: 15, rounding: 5, colors: '#ece8c4 #dccc78' }
  ],
  lateralLine: { points: '256,38% 440,48% 700,50% 975,50%', opacity: 0.35, isSolid: true, width: 1.2 },
  marks: [{ kind: 'spot', points: '196,286', radius: 18, stretch: 2, color: '#d4c474', opacity: 0.3, blur: 9 }]
} satisfies FishDrawing
