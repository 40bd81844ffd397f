import { isDeepStrictEqual } from 'node:util'

import type { LimitRow } from './limits'

// Sources older than this carry the "confirm with the agency" mark.
const FIRST_CURRENT_YEAR = 2025

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞']

export const LENGTH_TYPE_NAMES: Record<NonNullable<LimitRow['length_type']>, string> = {
  TL: 'total length',
  FL: 'fork length',
  CFL: 'curved fork length',
  LJFL: 'lower jaw fork length',
  carapace: 'carapace',
  claw: 'claw'
}

export type Fact = {
  kind: 'prohibition' | 'size' | 'bag' | 'vessel' | 'aggregate' | 'season'
  label: string
  value: string
  detail?: string
  isUnconfirmed?: boolean
}

export type ZoneLimit = { zones: string[]; facts: Fact[]; rules: string[] }

/** Splits the rows of one species into what every zone shares and what differs, merging zones that are alike. */
export function describeLimit(rows: LimitRow[], agencyName: string): { shared: ZoneLimit; variants: ZoneLimit[] } {
  const zoneLimits = rows.map(row => ({ zones: [row.zone], facts: listFacts(row, agencyName), rules: row.rules }))
  const shared = {
    zones: rows.map(row => row.zone),
    facts: intersect(zoneLimits.map(limit => limit.facts)),
    rules: intersect(zoneLimits.map(limit => limit.rules))
  }
  const variants = new Map<string, ZoneLimit>()

  for (const limit of zoneLimits) {
    const facts = limit.facts.filter(fact => !includesEqual(shared.facts, fact))
    const rules = limit.rules.filter(rule => !shared.rules.includes(rule))
    const key = JSON.stringify([facts, rules])
    variants.set(key, { zones: [...(variants.get(key)?.zones ?? []), ...limit.zones], facts, rules })
  }

  return { shared, variants: variants.size > 1 ? [...variants.values()] : [] }
}

/** Why the angler should confirm this row with the agency, or undefined when its source is official and current. */
export function getConfirmationReason(row: LimitRow): string | undefined {
  if (row.source_kind === 'secondary') return 'second-hand source'
  if (!row.source_date) return 'undated source'
  const year = Number(row.source_date.slice(0, 4))
  return year < FIRST_CURRENT_YEAR ? `source from ${year}` : undefined
}

function listFacts(row: LimitRow, agencyName: string): Fact[] {
  if (row.harvest_prohibited) {
    const detail = [row.season, 'Bag limit 0'].filter(Boolean).join(' · ')
    return [{ kind: 'prohibition', label: 'Status', value: 'Harvest prohibited', detail }]
  }

  function createUnconfirmedFact(kind: Fact['kind'], label: string): Fact {
    return { kind, label, value: `${label} not confirmed: check ${agencyName}`, isUnconfirmed: true }
  }

  const facts: (Fact | '')[] = [
    describeSize(row) ?? createUnconfirmedFact('size', 'Size'),
    row.daily_bag
      ? describeQuantity('bag', 'Daily bag', row.daily_bag, 'per person')
      : createUnconfirmedFact('bag', 'Bag'),
    row.vessel_limit && describeQuantity('vessel', 'Vessel limit', row.vessel_limit, 'per vessel'),
    row.aggregate && { kind: 'aggregate', label: 'Aggregate', value: row.aggregate },
    row.season ? { kind: 'season', label: 'Season', value: row.season } : createUnconfirmedFact('season', 'Season')
  ]
  return facts.filter(fact => fact !== '')
}

function describeQuantity(kind: Fact['kind'], label: string, quantity: string, unit: string): Fact {
  if (quantity === 'none') return { kind, label, value: 'No limit' }
  return { kind, label, value: quantity, ...(/^\d+$/.test(quantity) && { detail: unit }) }
}

function describeSize({ min_length_in: minimum, max_length_in: maximum, length_type }: LimitRow): Fact | undefined {
  function createFact(label: string, value: string, remark?: string): Fact {
    const detail = [length_type && LENGTH_TYPE_NAMES[length_type], remark].filter(Boolean).join(', ')
    return { kind: 'size', label, value, ...(detail && { detail }) }
  }

  if (typeof maximum === 'number') {
    return typeof minimum === 'number'
      ? createFact('Slot size', `${formatInches(minimum)}–${formatInches(maximum)} in`)
      : createFact('Maximum size', `${formatInches(maximum)} in`, minimum ? 'no minimum' : 'minimum not confirmed')
  }
  if (typeof minimum === 'number') {
    return createFact('Minimum size', `${formatInches(minimum)} in`, maximum && 'no maximum')
  }
  return minimum && createFact('Size', maximum ? 'No size limit' : 'No minimum')
}

function formatInches(inches: number): string {
  const fraction = EIGHTHS[(inches % 1) * EIGHTHS.length]
  return fraction === undefined ? String(inches) : `${Math.floor(inches) || ''}${fraction}`
}

function includesEqual<Item>(items: Item[], item: Item): boolean {
  return items.some(other => isDeepStrictEqual(other, item))
}

function intersect<Item>([first = [], ...others]: Item[][]): Item[] {
  return first.filter(item => others.every(items => includesEqual(items, item)))
}
