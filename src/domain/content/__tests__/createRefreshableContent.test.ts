import { z } from 'zod'

import { createMemoryStorage } from '@test/fakeDevice'

import { createRefreshableContent } from '../createRefreshableContent'

const BUNDLED_ITEMS = [{ id: 'bundled' }]
const PUBLISHED_FILE = { version: 3, items: [{ id: 'first' }, { id: 'second' }] }

function createContent({ file = PUBLISHED_FILE, bundledVersion = 2, keyValueStorage = createMemoryStorage() } = {}) {
  const fetchJson = jest.fn(async () => file)
  const loadBundledItems = jest.fn(() => BUNDLED_ITEMS)
  const content = createRefreshableContent(
    { keyValueStorage, contentClient: { fetchJson } },
    {
      name: 'items',
      itemSchema: z.object({ id: z.string() }),
      bundled: { version: bundledVersion, itemCount: 1 },
      loadBundledItems
    }
  )

  return { content, fetchJson, keyValueStorage, loadBundledItems }
}

describe('createRefreshableContent', () => {
  it('counts the items without loading them', () => {
    const { content, loadBundledItems } = createContent()

    expect(content.getItemCount()).toBe(1)
    expect(loadBundledItems).not.toHaveBeenCalled()
  })

  it('replaces the items with a higher version', async () => {
    const { content } = createContent()

    await content.refreshItems(3, 'items.json')

    expect(content.getItems()).toEqual(PUBLISHED_FILE.items)
  })

  it.each([1, 2])('does not request version %i over bundled version 2', async version => {
    const { content, fetchJson } = createContent()

    await content.refreshItems(version, 'items.json')

    expect(fetchJson).not.toHaveBeenCalled()
  })

  it('keeps refreshed items after a relaunch', async () => {
    const { content, keyValueStorage } = createContent()
    await content.refreshItems(3, 'items.json')

    expect(createContent({ keyValueStorage }).content.getItems()).toEqual(PUBLISHED_FILE.items)
  })

  it('returns to the bundled items once an app update has caught up', async () => {
    const { content, keyValueStorage } = createContent()
    await content.refreshItems(3, 'items.json')

    expect(createContent({ keyValueStorage, bundledVersion: 3 }).content.getItems()).toEqual(BUNDLED_ITEMS)
  })

  it.each([
    ['an invalid item', { version: 3, items: [{ id: 'first' }, { id: 7 }] }],
    ['no items', { version: 3, items: [] }],
    ['a repeated id', { version: 3, items: [{ id: 'first' }, { id: 'first' }] }],
    ['another version than the manifest announced', { ...PUBLISHED_FILE, version: 1 }]
  ])('changes nothing for a file with %s', async (_description, file) => {
    const { content } = createContent({ file })

    await expect(content.refreshItems(3, 'items.json')).rejects.toThrow()

    expect(content.getItems()).toEqual(BUNDLED_ITEMS)
  })
})
