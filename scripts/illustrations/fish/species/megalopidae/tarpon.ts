import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '90,263 104,254 152,245 230,226 340,202 460,192 580,198 700,222 810,254 890,272 960,264',
    ventral:
      '85,256 68,253 53,262 51,286 72,330 126,372 212,402 340,420 480,426 620,412 740,384 830,356 895,344 960,352',
    colors: '0:#274450 11:#476c76 24:#94b0b6 42:#cfdade 66:#e6ecee 90:#f8faf9',
    lineColor: '#182a32',
    sheen: 1,
    iridescence: ['#8cd0c4', '#ccc8ec', '#ece4c4']
  },
  scales: { size: 42, strength: 1.35, edgeColor: '#4c6672' },
  head: {
    eyes: [{ center: '154,277', radius: 18, iris: '#d8d6bc' }],
    mouth: {
      line: '90,263 106,296 138,326 188,345',
      lowerLine: '85,256 101,298 135,329 188,345',
      lips: 6,
      maxilla: 26,
      insideColor: '#4c4448'
    },
    gillCover: '238,238 280,262 304,308 294,354 260,388 206,395',
    preopercle: '202,254 224,302 222,350 186,372',
    nostrils: '116,266 125,263'
  },
  caudal: {
    edge: '1140,120 1092,218 1040,308 1092,398 1144,492',
    front: '1036,196',
    rear: '1038,418',
    rays: 22,
    rounding: 5,
    colors: '#8499a2 #627a86 #465e6c',
    margins: [{ color: '#2c3e48', width: 8, opacity: 0.5 }]
  },
  fins: [
    { base: '542,0% 634,0%', edge: '614,90 618,134 630,170 656,194', rays: 14, rounding: 5, colors: '#5c7a84 #6c8690' },
    {
      base: '704,100% 850,100%',
      edge: '768,500 780,440 816,394 880,368',
      rays: 23,
      rounding: 5,
      colors: '#c0ccd0 #627a86'
    },
    { base: '478,95% 514,96%', edge: '560,496 560,462 552,430', rays: 10, rounding: 5, colors: '#e4eaea #8ea2aa' },
    { base: '292,374 284,394', edge: '444,436 392,440 326,420', rays: 13, rounding: 5, colors: '#d0dadc #7a909a' }
  ],
  lateralLine: { points: '300,38% 440,49% 700,51% 960,50%', opacity: 0.3 },
  marks: [
    { kind: 'shape', points: '56,274 82,268 104,312 150,350 130,372 72,330', color: '#c4d0d4', opacity: 0.85, blur: 7 },
    { kind: 'ridge', points: '62,272 76,312 116,350 180,372', width: 9, color: '#dce4e6', opacity: 0.55 },
    {
      kind: 'stroke',
      points: '622,202 660,188 730,190 820,222',
      width: [11, 7, 4.5, 1],
      color: '#587480',
      ring: { color: '#182a32', width: 0.7, opacity: 0.7 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
