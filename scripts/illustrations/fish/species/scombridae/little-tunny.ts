import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,305 72,293 136,256 232,218 346,198 470,194 610,208 750,244 876,281 966,296 1022,290',
    ventral: '58,315 74,328 138,361 236,394 354,412 480,415 616,400 752,365 876,328 966,314 1022,320',
    colors: '0:#12303c 14:#285c70 30:#548c9c 44:#9dbfc0 56:#d2dadd 78:#e9ebed 95:#f8f8f6',
    lineColor: '#0e2028',
    sheen: 0.9,
    iridescence: ['#40a4b0', '#c2cce4', '#ece0e0'],
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '136,288', radius: 14, iris: '#d4d2b8' }],
    mouth: { line: '58,305 98,313 146,330', lowerLine: '58,315 98,320 146,330', lips: 4.5, maxilla: 12 },
    gillCover: '250,234 288,262 304,304 286,352 222,388',
    preopercle: '212,254 236,302 226,344 180,366',
    nostrils: '102,289'
  },
  caudal: {
    kind: 'sickle',
    edge: '1140,150 1100,196 1067,258 1053,305 1067,352 1100,414 1140,460',
    front: '1029,240 1079,183',
    rear: '1029,370 1079,427',
    rays: 24,
    colors: '#34505c #44606c #3a505e'
  },
  fins: [
    {
      base: '332,0% 606,0%',
      edge: '366,82 394,116 428,158 490,177 608,196',
      spines: 15,
      spineWidth: 2.6,
      notch: 0.12,
      colors: '#2c4a56 #7a929a'
    },
    { kind: 'sickle', base: '620,0% 686,0%', edge: '690,162 682,192 686,214 700,228', colors: '#2c4c58 #587480' },
    { kind: 'sickle', base: '668,100% 728,100%', edge: '738,438 726,408 730,386 742,370', colors: '#e0e4e6 #a6b4bc' },
    { base: '316,96% 350,97%', edge: '398,460 390,434 378,414', rays: 6, rounding: 4, colors: '#d4dadc #5c707a' },
    {
      kind: 'sickle',
      base: '304,284 304,312',
      edge: '428,290 390,308 356,322 326,322',
      front: '368,278',
      colors: '#6a8690 #22363f'
    }
  ],
  finlets: [
    { side: 'dorsal', span: [722, 944], count: 8, size: 19, color: '#4a6a76' },
    { side: 'ventral', span: [762, 944], count: 7, size: 18, color: '#aebcc2' }
  ],
  marks: [
    {
      kind: 'shape',
      points: '100,0%! 470,0%! 440,16% 400,32% 300,34% 190,30% 100,26%',
      color: '#153846',
      opacity: 0.7,
      blur: 9
    },
    {
      kind: 'stroke',
      points: [
        '450,14% 480,8% 526,6%',
        '446,25% 490,21% 520,14% 576,8%',
        '484,32% 530,29% 560,21%',
        '578,20% 604,12% 646,7%',
        '548,36% 590,31% 626,21% 664,18% 696,7%',
        '618,37% 646,29% 686,28%',
        '700,23% 722,14% 756,8%',
        '676,39% 722,34% 752,22% 784,20% 808,9%',
        '748,41% 776,32% 816,29% 852,13%',
        '808,43% 846,38% 868,27% 902,20%'
      ],
      width: [4, 9, 6, 8, 3],
      wave: [2.6, 46],
      color: '#0a1c28',
      opacity: 0.92,
      blur: 0.9,
      roughness: 1.2
    },
    {
      kind: 'spot',
      points: '418,22% 516,39% 868,42% 896,36%',
      radius: 4,
      stretch: 1.5,
      angle: -20,
      color: '#0a1c28',
      opacity: 0.85,
      blur: 0.9
    },
    {
      kind: 'spot',
      points: '330,352 364,346 350,376 394,366 426,352',
      radius: 7.5,
      color: '#1e2c36',
      opacity: 0.88,
      blur: 1.5,
      roughness: 1.2
    },
    { kind: 'ridge', points: '932,305 978,305 1028,305', width: 10, color: '#1c323c', layer: 'front' }
  ]
} satisfies FishDrawing
