import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,306 80,292 146,256 244,212 350,186 466,180 596,194 724,228 826,260 884,266 950,256',
    ventral: '52,320 60,338 126,374 234,406 360,424 494,424 626,406 746,374 836,352 890,348 950,358',
    colors: '0:#74604a 20:#9c866a 48:#bba88c 74:#d2c4ae 96:#e3dacb',
    lineColor: '#2c1e12',
    sheen: 0.28,
    grain: 1.3
  },
  scales: { size: 7, strength: 0.55 },
  head: {
    eyes: [{ center: '166,270', radius: 14.5, iris: '#c2a660' }],
    mouth: {
      line: '68,306 122,321 194,352',
      lowerLine: '52,320 116,333 194,352',
      lips: 11,
      maxilla: 25,
      teeth: [{ jaw: 'both', count: 8, length: 6, span: [18, 72] }]
    },
    gillCover: '282,220 332,244 374,280! 346,324 300,374 224,403',
    preopercle: '240,242 261,292 256,320! 270,334 260,350 216,376',
    nostrils: '124,280 138,275'
  },
  caudal: {
    edge: '1154,176 1108,226 1088,270 1084,308 1088,346 1108,390 1150,440',
    rays: 26,
    rayStrength: 0.7,
    rounding: 1,
    colors: '#a08c70 #6f5b46 #4c3e34',
    marks: [{ kind: 'spots', count: 70, radius: [2.4, 3.6], gap: 6, color: '#46290f', opacity: 0.5, blur: 0.8 }]
  },
  fins: [
    {
      base: '344,0% 824,0%',
      edge: '358,150 418,118 506,120 604,144 668,134 750,138 846,150! 844,196 852,242',
      spines: 11,
      rays: 17,
      spineShare: 47,
      notch: 0.26,
      rounding: 6,
      colors: '#87725a #86704f #56463a',
      marks: [{ kind: 'spots', count: 130, radius: [2.4, 3.6], gap: 6, color: '#46290f', opacity: 0.55, blur: 0.8 }]
    },
    {
      base: '668,100% 806,100%',
      edge: '682,428 738,470 826,498! 822,440 836,380',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 11,
      spineShare: 20,
      rounding: 4,
      colors: '#c2b298 #85705a #4c3e34',
      marks: [{ kind: 'spots', count: 40, radius: [2.4, 3.4], gap: 6, color: '#46290f', opacity: 0.45, blur: 0.8 }]
    },
    { base: '356,94% 396,96%', edge: '466,510 498,480 476,436', spines: 1, rays: 5, colors: '#cbbda6 #56463a' },
    {
      base: '350,320 342,358',
      edge: '474,310 502,346 480,390 412,398',
      rays: 17,
      rounding: 22,
      opacity: 0.95,
      colors: '#b09c80 #7e6a52 #4c3e34',
      margins: [{ color: '#eee8dc', width: 3, opacity: 0.8 }]
    }
  ],
  lateralLine: { points: '340,22% 470,20% 640,29% 810,46% 946,50%', opacity: 0.18 },
  marks: [
    {
      kind: 'mottling',
      region: '330,3% 945,3% 945,80% 390,76%',
      size: 24,
      coverage: 0.42,
      stretch: 1.3,
      color: '#66421f',
      opacity: 0.26,
      blur: 4
    },
    {
      kind: 'spots',
      region: '330,3% 945,3% 945,78% 390,72%',
      count: 330,
      radius: [2.8, 4.8],
      gap: 1.5,
      stretch: 1.2,
      seed: 3,
      color: '#553014',
      opacity: 0.66,
      blur: 1,
      roughness: 1.4
    },
    {
      kind: 'stroke',
      points: [
        '1090,232 1114,221 1138,212',
        '1076,256 1098,248 1116,243',
        '1070,276 1098,271 1126,268',
        '1068,298 1086,297 1102,297',
        '1068,318 1094,320 1118,321',
        '1070,340 1090,343 1106,346',
        '1076,360 1102,368 1130,375',
        '1090,384 1110,393 1128,399'
      ],
      width: [13, 7, 0.8],
      color: '#504135',
      layer: 'behind'
    },
    {
      kind: 'spots',
      region: '110,3% 945,3% 945,90% 380,86% 300,44% 200,36%',
      count: 800,
      radius: [2.2, 3.8],
      gap: 4.5,
      color: '#66401e',
      opacity: 0.52,
      blur: 0.7
    },
    {
      kind: 'stroke',
      points: '150,336 176,346 198,354',
      width: [2, 11, 9],
      color: '#dcbc48',
      opacity: 0.62,
      blur: 3,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['322,263 344,257', '332,278 366,280', '328,294 349,300'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#2c1e12', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
