import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,306 74,288 130,254 220,220 340,198 470,194 610,208 750,240 870,274 940,285 992,281',
    ventral: '62,313 80,328 144,356 250,384 400,400 550,398 700,376 830,340 934,318 992,322',
    colors: '0:#37525e 15:#5c7c86 34:#98aeb2 54:#cdd7d6 78:#e7ebe8 96:#f5f5f0',
    lineColor: '#1e2c32',
    sheen: 0.8,
    iridescence: ['#88b4c0', '#d4d0b4', '#d8e4ea'],
    tailBlend: 36
  },
  scales: { size: 7, strength: 0.5 },
  head: {
    eyes: [{ center: '148,280', radius: 15, iris: '#c8b268' }],
    mouth: { line: '60,306 104,314 156,326', lowerLine: '62,313 104,319 156,326', lips: 6, maxilla: 14 },
    gillCover: '246,232 278,260 292,298 276,342 224,378',
    preopercle: '214,258 230,302 220,338 184,360',
    nostrils: '104,284 112,281'
  },
  caudal: {
    kind: 'sickle',
    edge: '1142,162 1104,232 1056,302 1104,372 1140,440',
    front: '1058,212',
    rear: '1058,392',
    rays: 24,
    rounding: 6,
    colors: '#66787a #525e58 #3e4a4a',
    tip: { color: '#ffffff', width: 48, blur: 3, opacity: 1 }
  },
  fins: [
    {
      base: '382,0% 482,0%',
      edge: '394,180 422,164 458,174 492,192',
      spines: 8,
      spineWidth: 2.4,
      colors: '#3a4a50 #56646a'
    },
    {
      base: '494,0% 930,0%',
      edge: '560,144 582,172 626,188 790,228 938,271',
      front: '524,162',
      rays: 37,
      rounding: 7,
      colors: '#7c8c84 #485858',
      tip: { color: '#f6f6f0', width: 14, blur: 3 }
    },
    {
      base: '724,100% 930,100%',
      edge: '776,420 788,390 814,368 880,344 938,331',
      front: '746,400',
      rays: 20,
      rounding: 6,
      colors: '#a8b2a8 #62706c',
      margins: [{ color: '#f8f8f2', width: 5 }]
    },
    {
      base: '314,96% 346,98%',
      edge: '390,450 396,428 392,406',
      rays: 6,
      rounding: 5,
      colors: '#b8c0bc #4c5a5a',
      tip: { color: '#f8f8f2', width: 16, blur: 3 }
    },
    {
      base: '297,308 297,334',
      edge: '396,314 382,334 350,346 316,346',
      front: '344,300',
      rays: 18,
      rounding: 6,
      opacity: 0.88,
      colors: '#bcc6c0 #808e82'
    }
  ],
  lateralLine: { points: '270,25% 380,22% 520,31% 660,47% 800,50% 970,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'shape',
      points: '60,296 140,238 260,196 380,210 310,250 170,290',
      color: '#a4bcc0',
      opacity: 0.75,
      blur: 12
    },
    {
      kind: 'bars',
      x: [352, 462, 574, 686, 796, 900],
      levels: [0, 88],
      width: [48, 50, 48, 38],
      bend: 5,
      color: '#2c3c44',
      opacity: 0.44,
      blur: 4,
      roughness: 2
    },
    {
      kind: 'stroke',
      points: '166,286 300,290 520,293 740,298 960,301',
      width: [6, 15, 17, 12, 5],
      color: '#d4b048',
      opacity: 0.55,
      blur: 4
    },
    {
      kind: 'stroke',
      points: '134,289 222,248 308,220 394,194',
      width: [18, 22, 22, 18],
      color: '#182228',
      opacity: 0.88,
      blur: 2.5
    }
  ]
} satisfies FishDrawing
