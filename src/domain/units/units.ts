export const UNIT_SYSTEMS = ['imperial', 'metric'] as const

export type UnitSystem = (typeof UNIT_SYSTEMS)[number]

export const CENTIMETERS_PER_INCH = 2.54

export const KILOMETERS_PER_MILE = 1.609344
