import { z } from 'zod'

import type { ContentClient } from '../ports/contentClient'
import type { Unsubscribe } from '../ports/device'
import type { KeyValueStorage } from '../ports/keyValueStorage'

// Over ten times the largest bundled file.
const MAX_CONTENT_BYTES = 4_000_000

type ContentDefinition<Item> = {
  name: string
  itemSchema: z.ZodType<Item>
  bundled: { version: number; itemCount: number }
  loadBundledItems: () => Item[]
}

export type RefreshableContent<Item> = {
  /** Parses the content on the first call. */
  getItems: () => Item[]
  getItemCount: () => number
  subscribe: (listener: () => void) => Unsubscribe
  /** Replaces the items when `version` is higher than the one in use. Rejects, changing nothing, for a bad file. */
  refreshItems: (version: number, url: string) => Promise<void>
}

export function createRefreshableContent<Item extends { id: string }>(
  { keyValueStorage, contentClient }: { keyValueStorage: KeyValueStorage; contentClient: ContentClient },
  { name, itemSchema, bundled, loadBundledItems }: ContentDefinition<Item>
): RefreshableContent<Item> {
  const itemsKey = `content.${name}.items`
  const summaryKey = `content.${name}.summary`
  const listeners = new Set<() => void>()
  let items: Item[] | undefined

  function getSummary(): typeof bundled {
    const storedText = keyValueStorage.getString(summaryKey)
    const stored: typeof bundled = storedText === undefined ? bundled : JSON.parse(storedText)

    return stored.version > bundled.version ? stored : bundled
  }

  function loadItems(): Item[] {
    const storedText = getSummary() === bundled ? undefined : keyValueStorage.getString(itemsKey)

    return storedText === undefined ? loadBundledItems() : JSON.parse(storedText)
  }

  async function refreshItems(version: number, url: string): Promise<void> {
    if (version <= getSummary().version) return

    const fileSchema = z.object({
      version: z.literal(version),
      items: z.array(itemSchema).min(1).refine(hasUniqueIds, 'items must have unique ids')
    })
    const file = fileSchema.parse(await contentClient.fetchJson(url, MAX_CONTENT_BYTES))
    // A concurrent refresh may have stored a later version during the request.
    if (version <= getSummary().version) return

    // The summary is written last: an interruption between the two writes only repeats the refresh.
    keyValueStorage.setString(itemsKey, JSON.stringify(file.items))
    keyValueStorage.setString(summaryKey, JSON.stringify({ version, itemCount: file.items.length }))
    items = file.items
    listeners.forEach(listener => listener())
  }

  return {
    getItems: () => (items ??= loadItems()),
    getItemCount: () => getSummary().itemCount,
    subscribe: listener => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    refreshItems
  }
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id)).size === items.length
}
