import type { LengthType } from '@/domain/species/species'

export const LENGTH_TYPE_LABELS: Record<LengthType, { name: string; span: string }> = {
  total: { name: 'Total length', span: 'Snout to tail tip' },
  fork: { name: 'Fork length', span: 'Snout to tail fork' },
  lowerJawFork: { name: 'Lower-jaw fork length', span: 'Lower jaw to tail fork' }
}
