export type PlaceCredit = {
  /** The values of `source_id` in content/places.csv that this credit covers. */
  sourceIds: string[]
  credit: string
  terms: string
}

export const PLACE_CREDITS: PlaceCredit[] = [
  {
    sourceIds: ['fwc_ramps'],
    credit: 'Florida Fish and Wildlife Conservation Commission (FWC-FWRI), Boat Ramp Inventory, August 2026',
    terms: 'Public domain'
  },
  {
    sourceIds: ['usgs_ramps'],
    credit: 'U.S. Geological Survey, Boat Ramp Locations in the United States, January 2023',
    terms: 'CC0'
  },
  {
    sourceIds: ['osm_marinas', 'osm_slipways', 'osm_shops'],
    credit: '© OpenStreetMap contributors, April 2026',
    terms: 'Open Database License (ODbL). Tailspot’s list of places is offered under the same license'
  },
  {
    sourceIds: ['usda_snap'],
    credit: 'USDA FNS retailer list, December 2025, through the SNAP Retailer Spell Panel (Adesiyan, 2026)',
    terms: 'CC BY 4.0'
  },
  { sourceIds: ['gcf_shops'], credit: 'gitjdevenyns/GCF shop list, August 2026', terms: 'Apache-2.0' },
  {
    sourceIds: ['bass_pro_locator'],
    credit: 'Bass Pro Shops store locator, March 2024, through stiles/locations',
    terms: 'Names and coordinates only'
  },
  {
    sourceIds: ['page_dated', 'page_undated'],
    credit: 'Local news and business pages, 2018 to 2022 or undated',
    terms: 'Facts only'
  },
  {
    sourceIds: [],
    credit: 'Offline chart: GSHHG 2.3.6 shorelines and rivers (Wessel and Smith)',
    terms: 'LGPL-3.0-or-later'
  },
  { sourceIds: [], credit: 'Town positions: GeoNames', terms: 'CC BY 4.0' },
  {
    sourceIds: [],
    credit: 'Home artwork and state outlines: Natural Earth and U.S. Census Bureau',
    terms: 'Public domain'
  }
]
