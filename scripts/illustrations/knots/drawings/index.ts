import type { KnotStepDrawing } from '../strand'
import { DOUBLE_UNI } from './doubleUni'
import { DROPPER_LOOP } from './dropperLoop'
import { IMPROVED_CLINCH } from './improvedClinch'
import { NON_SLIP_LOOP } from './nonSlipLoop'
import { PALOMAR } from './palomar'
import { SNELL } from './snell'
import { SURGEONS } from './surgeons'
import { UNI } from './uni'

export type KnotDrawing = {
  /** The last step is the finished knot. */
  steps: KnotStepDrawing[]
  /** The part of the last step that the list shows. */
  thumbnail: { centerX: number; centerY: number; width: number }
}

/** By the knot's id in knots.json. */
export const KNOT_DRAWINGS: Record<string, KnotDrawing> = {
  'improved-clinch': { steps: IMPROVED_CLINCH, thumbnail: { centerX: 755, centerY: 256, width: 400 } },
  palomar: { steps: PALOMAR, thumbnail: { centerX: 570, centerY: 344, width: 480 } },
  uni: { steps: UNI, thumbnail: { centerX: 755, centerY: 240, width: 400 } },
  snell: { steps: SNELL, thumbnail: { centerX: 330, centerY: 304, width: 440 } },
  'double-uni': { steps: DOUBLE_UNI, thumbnail: { centerX: 600, centerY: 310, width: 440 } },
  surgeons: { steps: SURGEONS, thumbnail: { centerX: 600, centerY: 316, width: 380 } },
  'non-slip-loop': { steps: NON_SLIP_LOOP, thumbnail: { centerX: 682, centerY: 262, width: 580 } },
  'dropper-loop': { steps: DROPPER_LOOP, thumbnail: { centerX: 600, centerY: 250, width: 560 } }
}
