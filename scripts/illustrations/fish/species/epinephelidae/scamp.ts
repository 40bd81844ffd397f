import type { FishDrawing } from '../../types'

const CLUSTER_CENTERS = [
  '361,207 394,290 395,236 427,208 430,271 477,203 481,292 497,255 511,340 533,229 539,268 542,307 551,354',
  '574,209 576,253 592,327 612,220 622,290 631,331 666,271 669,227 680,312 706,349 716,245 740,291 755,329',
  '785,256 808,308 838,269 853,319 884,294 920,273 921,313'
].flatMap(row => row.split(' '))

/** Four to six spots around each cluster center; the index varies their count, angle and distance. */
const CLUSTER_SPOTS = CLUSTER_CENTERS.flatMap((center, clusterIndex) => {
  const [x = 0, y = 0] = center.split(',').map(Number)
  const spotCount = 4 + (clusterIndex % 3)
  return Array.from({ length: spotCount }, (_, spotIndex) => {
    const angle = clusterIndex + (spotIndex * 2 * Math.PI) / spotCount
    const distance = 7 + ((clusterIndex + spotIndex * 3) % 5)
    return `${Math.round(x + 1.2 * distance * Math.cos(angle))},${Math.round(y + distance * Math.sin(angle))}`
  })
}).join(' ')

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
    edge: '1154,176! 1102,214! 1128,210! 1086,240! 1124,238! 1076,264! 1092,272! 1070,286! 1112,294! 1070,308! 1088,320! 1072,332! 1120,354! 1078,356! 1100,378! 1086,380! 1134,410! 1104,402! 1150,440!',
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
      kind: 'spot',
      points: CLUSTER_CENTERS.join(' '),
      radius: 15,
      color: '#66421f',
      opacity: 0.24,
      blur: 4,
      roughness: 3
    },
    { kind: 'spot', points: CLUSTER_SPOTS, radius: 3.9, color: '#553014', opacity: 0.74, blur: 1, roughness: 1.8 },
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
      width: [2, 12, 14],
      color: '#eec832',
      opacity: 0.8,
      blur: 2.5,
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
