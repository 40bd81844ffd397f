import contentIndex from '@assets/content/index.json'
import { useSyncExternalStore } from 'react'

import { createRefreshableContent } from '@/domain/content/createRefreshableContent'
import type { ContentManifest } from '@/domain/documents/manifest'
import { placeSchema, type Place } from '@/domain/places/place'
import { speciesSchema, type Species } from '@/domain/species/species'

import { createServiceGetter, useServices, type Services } from './services'

// The JSON files are required inside functions, so that launch evaluates neither.
const getContent = createServiceGetter(services => ({
  species: createRefreshableContent<Species>(services, {
    name: 'species',
    itemSchema: speciesSchema,
    bundled: contentIndex.species,
    loadBundledItems: () => require('@assets/content/species.json').items
  }),
  places: createRefreshableContent<Place>(services, {
    name: 'places',
    itemSchema: placeSchema,
    bundled: contentIndex.places,
    loadBundledItems: () => require('@assets/content/places.json').items
  })
}))

export function useSpecies(): Species[] {
  const { species } = getContent(useServices())

  return useSyncExternalStore(species.subscribe, species.getItems)
}

export function useSpeciesCount(): number {
  const { species } = getContent(useServices())

  return useSyncExternalStore(species.subscribe, species.getItemCount)
}

export function usePlaces(): Place[] {
  const { places } = getContent(useServices())

  return useSyncExternalStore(places.subscribe, places.getItems)
}

/** The returned function never rejects: a file that fails leaves its content as it is, until the next check. */
export function getRefreshBundledContent(services: Services): (manifest: ContentManifest) => Promise<void> {
  const { species, places } = getContent(services)

  return async manifest => {
    await Promise.allSettled([
      species.refreshItems(manifest.speciesVersion, manifest.speciesUrl),
      places.refreshItems(manifest.placesVersion, manifest.placesUrl)
    ])
  }
}
