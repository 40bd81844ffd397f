import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '20,309 100,305 162,298 210,281 272,262 350,254 500,256 670,265 830,281 956,297 1016,301 1058,296',
    ventral: '128,322 168,331 224,346 320,358 470,363 650,359 820,343 956,325 1016,321 1058,326',
    colors: '0:#0b1c4a 20:#16408c 38:#3874b8 50:#aab2bc 64:#dce0e4 92:#f9fafa',
    lineColor: '#0a1430',
    sheen: 0.85,
    iridescence: ['#3898e0', '#ccbca8'],
    volume: 0.8,
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '208,302', radius: 11, iris: '#88b4d8' }],
    mouth: { line: '20,308 28,311 110,313 170,316 230,325', lowerLine: '128,322 176,322 230,325', lips: 0 },
    gillCover: '280,275 306,293 313,316 300,340 260,351',
    preopercle: '254,288 269,315 261,335 236,342',
    nostrils: '186,302'
  },
  caudal: {
    kind: 'sickle',
    edge: '1172,140 1133,191 1097,260 1083,311! 1097,362 1133,431 1172,482',
    front: '1065,239 1113,176',
    rear: '1065,383 1113,446',
    rays: 24,
    colors: '#38589a #2a447e #243866'
  },
  fins: [
    {
      base: '274,0% 876,0%',
      edge: '338,138 360,140 392,176 460,190 600,194 740,210 836,240 884,280',
      front: '303,194',
      rays: 48,
      rounding: 10,
      rayStrength: 0.8,
      colors: '#2c5cb0 #2852a2 #223e84'
    },
    { kind: 'sickle', base: '902,0% 938,0%', edge: '920,266 932,277 954,287', rays: 6, colors: '#2452a4 #24407e' },
    {
      base: '740,100% 806,100%',
      edge: '786,408 802,406 800,376 816,347',
      rays: 13,
      rounding: 8,
      rayStrength: 0.7,
      colors: '#b4c4d8 #3a5ea4 #26427e'
    },
    { kind: 'sickle', base: '886,100% 922,100%', edge: '904,358 918,348 940,339', rays: 6, colors: '#8fa6c4 #24407e' },
    {
      kind: 'sickle',
      base: '313,321 310,342',
      edge: '462,372 396,360 334,351',
      front: '390,332',
      rounding: 5,
      colors: '#4468a8 #182c5e'
    }
  ],
  lateralLine: { points: '298,24% 356,23% 416,38% 490,49% 760,50% 1006,50%', isSolid: true, opacity: 0.35 },
  marks: [
    { kind: 'shape', points: '14,302! 158,292 206,284 182,310 110,316 14,314!', color: '#12265a', blur: 3 },
    {
      kind: 'mottling',
      region: '330,46% 940,46% 940,66% 330,66%',
      size: 12,
      coverage: 0.3,
      stretch: 1.6,
      color: '#8a7458',
      opacity: 0.2,
      blur: 2.5
    },
    { kind: 'stroke', points: '324,355 376,392 474,424', width: [8, 5, 1], color: '#24407e', layer: 'behind' },
    {
      kind: 'spot',
      points: '640,96%',
      radius: 4,
      stretch: 1.6,
      color: '#3a3440',
      opacity: 0.9,
      blur: 0.6,
      ring: { color: '#b8a8ac', width: 2, opacity: 0.7 },
      layer: 'surface'
    },
    { kind: 'ridge', points: '1012,306 1040,305 1068,303', width: 5, color: '#1e3468', layer: 'front' },
    { kind: 'ridge', points: '1012,316 1040,317 1068,319', width: 5, color: '#1e3468', layer: 'front' }
  ]
} satisfies FishDrawing
