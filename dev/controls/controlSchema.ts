import { z } from 'zod'

export const CONTROLS_STORAGE_KEY = 'preview.controls'

/** The values of each control; the first is its default. */
export const CONTROL_OPTIONS = {
  airplane: ['off', 'on'],
  connection: ['normal', 'slow', 'dropped'],
  storage: ['normal', 'low'],
  permission: ['granted', 'denied'],
  locationServices: ['on', 'off'],
  map: ['chart', 'list'],
  database: ['normal', 'unwritable', 'unopenable'],
  textScale: ['1', '1.5', '2'],
  insets: ['notch', 'plain']
} as const

/** Suggestions for `position`, which takes any `lat,lng`, or `none` for no fix yet. */
export const POSITION_PRESETS = {
  Destin: '30.3935,-86.4958',
  Galveston: '29.3013,-94.7977',
  'Tampa Bay': '27.76,-82.6',
  'Offshore of Destin': '29.95,-86.5',
  'Mid-Gulf': '25.5,-90',
  'No fix yet': 'none'
}

export type ChoiceName = keyof typeof CONTROL_OPTIONS

export type PreviewControls = { [Name in ChoiceName]: (typeof CONTROL_OPTIONS)[Name][number] } & {
  position: string
  contentUrl: string
}

const choiceSchemas = Object.fromEntries(
  Object.entries(CONTROL_OPTIONS).map(([name, options]) => [name, z.enum(options).catch(options[0])])
)

const controlsSchema = z.object({
  ...choiceSchemas,
  position: z.string().catch(POSITION_PRESETS.Destin),
  contentUrl: z.string().catch(process.env.EXPO_PUBLIC_CONTENT_URL ?? 'http://127.0.0.1:4000/')
})

/** Gives a missing or unknown value its default. */
export function parseControls(values: Record<string, unknown>): PreviewControls {
  return controlsSchema.parse(values) as PreviewControls
}
