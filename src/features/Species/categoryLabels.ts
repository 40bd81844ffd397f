import type { SpeciesCategory } from '@/domain/species/species'

export const CATEGORY_LABELS: Record<SpeciesCategory, string> = {
  reef: 'Reef',
  inshore: 'Inshore',
  pelagic: 'Pelagic',
  bottom: 'Bottom',
  shark: 'Shark',
  other: 'Other'
}
