import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '50,305 64,295 126,265 220,237 350,218 500,211 640,218 780,244 900,276 980,290 1030,285',
    ventral: '49,313 64,323 126,348 220,371 350,389 500,397 640,391 780,364 900,332 980,318 1030,323',
    colors: '0:#1c4656 14:#3c748c 29:#88acbe 45:#c6d6de 70:#e8edf1 92:#fafbfb',
    lineColor: '#14262f',
    sheen: 1,
    iridescence: ['#64b4c8', '#b4c4ec', '#e6e2ec'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '126,291', radius: 13, iris: '#dcd8b4' }],
    mouth: {
      line: '50,305 92,311 142,326',
      lowerLine: '49,313 92,319 142,326',
      lips: 4,
      maxilla: 11,
      teeth: [{ jaw: 'both', count: 10, length: 4.5, span: [6, 74] }]
    },
    gillCover: '196,258 226,278 238,306 224,338 178,360',
    preopercle: '174,274 190,308 184,334 156,344',
    nostrils: '98,291'
  },
  caudal: {
    kind: 'sickle',
    edge: '1162,154 1117,199 1070,259 1054,304! 1070,349 1117,409 1162,454',
    front: '1038,241 1093,186',
    rear: '1038,367 1093,422',
    rays: 26,
    colors: '#6c8894 #465c6a #2e3e4c'
  },
  fins: [
    {
      base: '262,0% 546,0%',
      edge: '290,160 338,164 410,186 480,195 550,203',
      spines: 18,
      spineWidth: 1.8,
      notch: 0.13,
      colors: '#c6d4da #e6edf0',
      margins: [{ color: '#14181e', width: 5, opacity: 0.85 }],
      marks: [
        {
          kind: 'shape',
          points: '240,140! 400,140! 384,190 364,240! 240,250!',
          color: '#0c0f14',
          opacity: 0.86,
          blur: 3
        }
      ]
    },
    {
      kind: 'sickle',
      base: '562,0% 672,0%',
      edge: '644,134 640,178 656,206 684,220',
      colors: '#5c7880 #66786e #2c3a42'
    },
    { kind: 'sickle', base: '590,100% 692,100%', edge: '664,466 660,428 676,400 702,386', colors: '#eef1f2 #bccad0' },
    { base: '264,96% 284,97%', edge: '312,406 306,393 298,384', rays: 6, rounding: 4, colors: '#eef1f2 #bcc8ce' },
    { kind: 'sickle', base: '238,298 238,322', edge: '350,304 310,318 284,332 258,334', colors: '#8c9a98 #384850' }
  ],
  finlets: [
    { side: 'dorsal', span: [704, 956], count: 8, size: 18, color: '#5c7e88' },
    { side: 'ventral', span: [720, 956], count: 8, size: 18, color: '#c0ccd2' }
  ],
  lateralLine: {
    points: '224,25% 380,26% 520,32% 640,41% 720,46% 770,47% 820,52% 870,49% 920,53% 980,50%',
    isSolid: true,
    width: 2,
    opacity: 0.62
  },
  marks: [
    {
      kind: 'spot',
      points: '372,37% 452,38% 540,42% 612,31% 690,35% 414,52% 498,54% 584,53% 664,55% 748,58% 458,68% 628,68%',
      radius: 9.5,
      stretch: 1.2,
      color: '#cf9a1e',
      opacity: 0.95,
      blur: 1.1,
      roughness: 0.8
    },
    {
      kind: 'spot',
      points: '310,36% 376,65% 544,68% 708,69% 768,35% 814,63% 836,39% 884,62%',
      radius: 7,
      stretch: 1.2,
      color: '#cf9a1e',
      opacity: 0.9,
      blur: 1.1,
      roughness: 0.8
    },
    { kind: 'ridge', points: '954,304 992,304 1036,304', width: 8, color: '#46626e', layer: 'front' }
  ]
} satisfies FishDrawing
