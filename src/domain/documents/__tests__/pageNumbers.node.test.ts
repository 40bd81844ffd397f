import { createEdition } from '@test/documents/testEditions'

import { findCorrespondingPage } from '../pageNumbers'

const PREVIOUS_EDITION = { ...createEdition('FL', 'regulations'), speciesPages: { gag: 3, lemon: 5, sandbar: 5 } }

it.each([
  ['a species moved', 3, { gag: 4 }, 4],
  ['a group moved together', 5, { lemon: 7, sandbar: 7 }, 7],
  ['a group was split', 5, { lemon: 7, sandbar: 8 }, 1],
  ['a species was removed', 3, { lemon: 3 }, 1],
  ['the page holds no species', 2, { gag: 2 }, 1],
  ['the new edition has no species map', 3, undefined, 1]
])('when %s, page %i with the new map %j becomes page %i', (_change, pageNumber, speciesPages, expectedPage) => {
  const nextEdition = { ...createEdition('FL', 'regulations', 2), speciesPages }

  expect(findCorrespondingPage(PREVIOUS_EDITION, nextEdition, pageNumber)).toBe(expectedPage)
})
