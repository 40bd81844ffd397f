export const JURISDICTION_IDS = ['FL', 'AL', 'MS', 'LA', 'TX', 'FED'] as const

export type JurisdictionId = (typeof JURISDICTION_IDS)[number]

export const JURISDICTION_NAMES: Record<JurisdictionId, string> = {
  FL: 'Florida',
  AL: 'Alabama',
  MS: 'Mississippi',
  LA: 'Louisiana',
  TX: 'Texas',
  FED: 'Federal waters'
}
