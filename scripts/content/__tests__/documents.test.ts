import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { buildContent, PROJECT_DIRECTORY, runScript } from '@test/content/commands'
import { createTemporaryDirectory } from '@test/content/temporaryFiles'
import dayjs from 'dayjs'
import { z } from 'zod'

import { JURISDICTION_IDS } from '@/domain/documents/jurisdictions'

import { readTable } from '../readTable'

const outputDirectory = createTemporaryDirectory()
let manifest
let documents

beforeAll(() => {
  manifest = buildContent(outputDirectory)
  const filePaths = manifest.documents.map(document => path.join(outputDirectory, document.remoteUrl))
  const pageLists = JSON.parse(runScript('test/content/printPdfPages.ts', { args: filePaths }).stdout)
  documents = manifest.documents.map((document, index) => ({ ...document, pages: pageLists[index] }))
})

function getDocument(jurisdictionId, kind = 'regulations') {
  return documents.find(document => document.id === `${jurisdictionId.toLowerCase()}-${kind}`)
}

function getSpeciesText(jurisdictionId, speciesId) {
  const { pages, speciesPages } = getDocument(jurisdictionId)
  return pages[speciesPages[speciesId] - 1]?.text
}

function readRows(jurisdictionId, fileName) {
  const filePath = path.join(PROJECT_DIRECTORY, 'content/jurisdictions', jurisdictionId.toLowerCase(), fileName)
  return readTable(filePath, z.record(z.string(), z.string()))
}

// Line breaks and typographic characters differ between a table and a page.
function normalizeText(text) {
  return text.replaceAll('–', '-').replaceAll('’', "'").replace('⅞', '.875').replaceAll(/\s/g, '')
}

function listMissingTexts(pageText, expectedTexts) {
  return expectedTexts.filter(text => text && !normalizeText(pageText).includes(normalizeText(text)))
}

function listExpectedTexts(row) {
  const isConfirmed = row.source_kind !== 'secondary' && row.source_date >= '2025'
  const sizes = [row.min_length_in, row.max_length_in].filter(Number)
  const limitTexts = [
    sizes.length > 0 ? `${sizes.join('-')} in` : row.min_length_in ? 'No ' : 'Size not confirmed: check',
    row.daily_bag ? `Daily bag ${row.daily_bag.replace('none', 'No limit')}` : 'Bag not confirmed: check',
    row.vessel_limit && `Vessel limit ${row.vessel_limit}`,
    row.aggregate && `Aggregate ${row.aggregate}`,
    row.season ? `Season ${row.season}` : 'Season not confirmed: check'
  ]

  return [
    ...(row.harvest_prohibited === 'true' ? ['Harvest prohibited', row.season] : limitTexts),
    ...row.members.split('|'),
    ...row.rules.split('|'),
    row.zone,
    row.caution && `Before you keep one ${row.caution}`,
    row.sources_differ && `Sources differ ${row.sources_differ}`,
    row.source_remarks,
    row.credit,
    !isConfirmed && 'Confirm with the agency'
  ]
}

test('each jurisdiction has its regulations and its records', () => {
  expect(documents.map(({ jurisdictionId, title }) => [jurisdictionId, title])).toEqual(
    JURISDICTION_IDS.flatMap(id => [
      [id, 'Regulations'],
      [id, 'Selected records']
    ])
  )
})

test("the manifest gives each file's size and hash, and a version that derives from the hash", () => {
  for (const { remoteUrl, sizeBytes, sha256, version } of documents) {
    const bytes = readFileSync(path.join(outputDirectory, remoteUrl))

    expect([bytes.length, createHash('sha256').update(bytes).digest('hex')]).toEqual([sizeBytes, sha256])
    expect([sha256.startsWith(version), remoteUrl.includes(version)]).toEqual([true, true])
  }
})

test('each PDF is under 2 MB', () => {
  expect(Math.max(...documents.map(document => document.sizeBytes))).toBeLessThan(2_000_000)
})

test.each(['species', 'places'])('the bundled %s file and its index entry match content/', name => {
  const readBundledFile = fileName => readFileSync(path.join(PROJECT_DIRECTORY, 'assets/content', fileName), 'utf8')
  const publishedText = readFileSync(path.join(outputDirectory, manifest[`${name}Url`]), 'utf8')

  expect(readBundledFile(`${name}.json`) === publishedText).toBe(true)
  expect(JSON.parse(readBundledFile('index.json'))[name]).toEqual({
    version: manifest[`${name}Version`],
    itemCount: JSON.parse(publishedText).items.length
  })
})

test('every page has the edition date and the notice', () => {
  for (const { pages, editionDate } of documents) {
    const edition = `Tailspot summary · ${dayjs(editionDate).format('MMM D, YYYY')} edition`
    const expectedTexts = [edition, 'The official agency text prevails']

    expect(pages.flatMap(page => listMissingTexts(page.text, expectedTexts))).toEqual([])
  }
})

test("every document links to its agency's page", () => {
  for (const { pages, sourceUrl } of documents) {
    expect(pages.flatMap(page => page.links.map(link => link.url))).toContain(new URL(sourceUrl).href)
  }
})

test("Florida's red drum page shows the slot of 18–27 in and every zone", () => {
  const text = getSpeciesText('FL', 'red-drum')

  expect(text).toContain('Slot size 18–27 in total length')
  expect(text).toContain('Panhandle, Big Bend Vessel limit 4')
  expect(text).toContain('Tampa Bay, Sarasota Bay, Charlotte Harbor, Southwest Vessel limit 2')
})

test.each([
  ['common-snook', 'Snook, red drum and seatrout zones'],
  ['gag', 'Grouper zones'],
  ['permit', 'Permit zones'],
  ['hogfish', 'Hogfish zones'],
  ['great-barracuda', 'Barracuda zones']
])("Florida's %s page links to its own zones", (speciesId, heading) => {
  const { pages, speciesPages } = getDocument('FL')
  const link = pages[speciesPages[speciesId] - 1].links.find(({ text }) => text.includes('see the zones'))

  expect(pages[link.pageNumber - 1].text).toContain(heading)
})

test('a species with no stated limits is never printed as open or unlimited', () => {
  const text = getSpeciesText('LA', 'sheepshead')

  expect(text).toContain('Season not confirmed: check LDWF')
  expect(text).not.toMatch(/open|no limit|no minimum/i)
})

test.each([
  ['FL', 'Prohibited sharks', 'Prohibited sharks', 'Snook', 'Flounder'],
  ['AL', 'Prohibited sharks', 'Other allowed sharks', 'Snook', 'Flounder'],
  ['MS', 'Prohibited sharks', 'Other large coastal and pelagic sharks', undefined, 'Flounder'],
  ['LA', 'Prohibited sharks', 'Other allowed sharks', undefined, 'Southern flounder'],
  ['TX', 'Prohibited sharks', 'Other allowed sharks', 'Snook', 'Flounder'],
  ['FED', 'Prohibited sharks', 'Other allowed sharks', 'Snook', 'Flounder']
])('in %s, sandbar shark, lemon shark, snook and southern flounder resolve to their rules', (id, ...titles) => {
  const texts = ['sandbar-shark', 'lemon-shark', 'common-snook', 'southern-flounder'].map(speciesId =>
    getSpeciesText(id, speciesId)
  )

  expect(texts).toEqual(titles.map(title => title && expect.stringContaining(`Contents ${title} `)))
})

test.each(['AL', 'MS', 'LA', 'TX'])('in %s, a shark that the source does not name opens under a caution', id => {
  expect(getSpeciesText(id, 'tiger-shark')).toMatch(/Before you keep one The source names no species.* Minimum size/)
})

test.each(['great-hammerhead', 'scalloped-hammerhead'])("%s does not resolve to Louisiana's 54 in rule", speciesId => {
  expect(getDocument('LA').speciesPages).not.toHaveProperty(speciesId)
})

test('the index lists a member of a group under its own name', () => {
  const { pages, speciesPages } = getDocument('FL')

  expect(pages.flatMap(page => page.links)).toContainEqual({
    text: 'Spinner shark',
    pageNumber: speciesPages['spinner-shark']
  })
})

test("a species' own page links to the group rule that also lists it", () => {
  const { pages, speciesPages } = getDocument('FL')

  expect(pages[speciesPages['shortfin-mako'] - 1].links).toContainEqual({
    text: 'See also: Prohibited sharks ›',
    pageNumber: speciesPages['sandbar-shark']
  })
})

test.each(['AL', 'MS', 'LA'])('%s says that its state line is 3 or 9 miles out', id => {
  expect(getDocument(id).pages.map(page => page.text)).toContainEqual(
    expect.stringContaining('State waters reach 3 or 9 nautical miles, depending on the rule. Between 3 and 9 miles')
  )
})

describe.each(JURISDICTION_IDS)('the documents of %s', id => {
  const rows = readRows(id, 'limits.csv')

  function findLimitPageNumber(name) {
    const links = getDocument(id).pages.flatMap(page => page.links)
    return links.find(link => link.text === name || link.text === `${name} Prohibited`)?.pageNumber
  }

  test('the index links each row to one page that has all of its values', () => {
    const { pages } = getDocument(id)
    const omissions = rows.flatMap(row => {
      const pageText = pages[findLimitPageNumber(row.name) - 1]?.text ?? ''
      return listMissingTexts(pageText, [row.name, ...listExpectedTexts(row)]).map(text => `${row.name}: ${text}`)
    })

    expect(omissions).toEqual([])
  })

  test('the species map has the listed species only, each on a page of its rows', () => {
    const { speciesPages } = getDocument(id)
    const listedIds = new Set(rows.flatMap(row => row.species_ids.split(' ')))
    listedIds.delete('outside-guide')

    expect(new Set(Object.keys(speciesPages))).toEqual(listedIds)
    for (const [speciesId, pageNumber] of Object.entries(speciesPages)) {
      const speciesRows = rows.filter(row => row.species_ids.split(' ').includes(speciesId))
      expect(speciesRows.map(row => findLimitPageNumber(row.name))).toContain(pageNumber)
    }
  })

  test('every link leads to a page or a web address', () => {
    const links = getDocument(id).pages.flatMap(page => page.links)

    expect(links.filter(link => !link.pageNumber && !link.url)).toEqual([])
  })

  test('the contents fit the first page', () => {
    expect(getDocument(id).pages[1].text).toContain('Species index')
  })

  test('the records are all printed, under the warning that the list is incomplete', () => {
    const text = getDocument(id, 'records')
      .pages.map(page => page.text)
      .join(' ')
    const expectedTexts = readRows(id, 'records.csv').flatMap(row => [
      `${row.name} ${Math.floor(Number(row.weight_lb)).toLocaleString('en-US')}`,
      row.location,
      row.note,
      `Source: ${row.credit}, ${row.source_date ? '' : 'undated'}`
    ])

    expect(listMissingTexts(text, ['This list is incomplete', 'may have been beaten', ...expectedTexts])).toEqual([])
  })
})
