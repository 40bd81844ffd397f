import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY, readManifest, runScript } from '@test/content/commands'
import { createTemporaryDirectory } from '@test/content/temporaryFiles'

const CATALOG = `documents:
  - id: tx-records
    jurisdictionId: TX
    kind: records
    title: Selected records
    editionDate: 2025-09-07
    sourceUrl: https://tpwd.texas.gov/
`

const RECORDS_PATH = 'content/jurisdictions/tx/records.csv'

const publishedDirectory = createTemporaryDirectory()
let directory

const resolvePath = relativePath => path.join(directory, relativePath)
const runBuild = env => runScript('scripts/content/build.ts', { cwd: directory, env })
const runVersion = () => runScript('scripts/content/raiseVersions.ts', { cwd: directory })
const getManifest = () => readManifest(resolvePath('dist/content'))
const getPublishedPath = relativeUrl => resolvePath(`dist/content/${relativeUrl}`)

function editFile(relativePath, edit) {
  writeFileSync(resolvePath(relativePath), edit(readFileSync(resolvePath(relativePath), 'utf8')))
}

function publishContent() {
  expect(runVersion().stderr).toBe('')
  expect(runBuild().stderr).toBe('')
  return getManifest()
}

function addAgencyPdf(bytes) {
  writeFileSync(resolvePath('content/agency.pdf'), bytes)
  editFile('content/catalog.yaml', text => `${text}    agencyPdf: agency.pdf\n`)
}

// A project with one small document, published once; each test works on a copy.
beforeAll(() => {
  directory = publishedDirectory
  cpSync(path.join(PROJECT_DIRECTORY, 'content'), resolvePath('content'), { recursive: true })
  writeFileSync(resolvePath('content/catalog.yaml'), CATALOG)
  publishContent()
})

beforeEach(() => {
  directory = createTemporaryDirectory()
  cpSync(publishedDirectory, directory, { recursive: true })
})

test('a table saved from a spreadsheet gives the same bytes, in any time zone and locale', () => {
  const manifest = getManifest()
  editFile(RECORDS_PATH, text => {
    const [header, ...rows] = text.split('\n')
    return `\uFEFF${[header.toUpperCase(), '', ...rows, ',,,'].join('\r\n')}`
  })

  expect(runBuild({ TZ: 'Pacific/Honolulu', LC_ALL: 'de_DE.UTF-8' }).status).toBe(0)
  expect(getManifest()).toEqual(manifest)
})

test('a second build does not touch an unchanged file', () => {
  const filePath = getPublishedPath(getManifest().documents[0].remoteUrl)
  const { mtimeMs } = statSync(filePath)

  expect(runBuild().status).toBe(0)
  expect(statSync(filePath).mtimeMs).toBe(mtimeMs)
})

test('changed content with an unraised counter fails the build and publishes nothing', () => {
  const manifest = getManifest()
  editFile(RECORDS_PATH, text => text.replace('1129', '1130'))
  const { status, stderr } = runBuild()

  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('unraised counter: content. Run `npm run content:version`')
  ])
  expect(getManifest()).toEqual(manifest)
  expect(readdirSync(getPublishedPath('documents'))).toHaveLength(1)
})

test('a new edition raises only the content counter, and the previous file stays available', () => {
  const previous = getManifest()
  editFile(RECORDS_PATH, text => text.replace('1129', '1130'))
  const manifest = publishContent()

  expect(manifest).toEqual({ ...previous, contentVersion: previous.contentVersion + 1, documents: expect.any(Array) })
  expect(manifest.documents[0].remoteUrl).not.toBe(previous.documents[0].remoteUrl)
  expect(existsSync(getPublishedPath(previous.documents[0].remoteUrl))).toBe(true)
})

test('a changed place raises only the places counter, and reaches the bundled file', () => {
  const previous = getManifest()
  editFile('content/places.csv', text => text.replace('Bass Pro Shops', 'Renamed Shop'))
  const manifest = publishContent()

  expect(manifest).toEqual({ ...previous, placesVersion: previous.placesVersion + 1, placesUrl: expect.any(String) })
  expect(readFileSync(resolvePath('assets/content/places.json'), 'utf8')).toContain('Renamed Shop')
})

test('unchanged content raises no counter', () => {
  const previous = getManifest()

  expect(publishContent()).toEqual(previous)
})

test("a species' drawings are published at its URLs", () => {
  mkdirSync(resolvePath('assets/illustrations/species/thumbnails'), { recursive: true })
  writeFileSync(resolvePath('assets/illustrations/species/gag.webp'), 'drawing')
  writeFileSync(resolvePath('assets/illustrations/species/thumbnails/gag.webp'), 'thumbnail')
  runBuild()
  const { items } = JSON.parse(readFileSync(getPublishedPath(getManifest().speciesUrl), 'utf8'))
  const { illustrationUrl, thumbUrl } = items.find(species => species.id === 'gag')

  expect([illustrationUrl, thumbUrl].map(url => readFileSync(getPublishedPath(url), 'utf8'))).toEqual([
    'drawing',
    'thumbnail'
  ])
})

test("an agency's PDF is published unchanged, labelled and without a species map", () => {
  const bytes = readFileSync(getPublishedPath(getManifest().documents[0].remoteUrl))
  addAgencyPdf(bytes)
  const [document] = publishContent().documents

  expect(document.origin).toBe('agency')
  expect(document).not.toHaveProperty('speciesPages')
  expect(readFileSync(getPublishedPath(document.remoteUrl)).equals(bytes)).toBe(true)
})

test.each([
  ['a web page', () => '<html>Access denied</html>'],
  ['an empty file', () => ''],
  ['a truncated PDF', bytes => bytes.subarray(0, -200)]
])('%s is refused as an agency PDF', (_, createBytes) => {
  addAgencyPdf(createBytes(readFileSync(getPublishedPath(getManifest().documents[0].remoteUrl))))

  expect(runVersion()).toMatchObject({ status: 1, stderr: expect.stringContaining('agency.pdf: not a readable PDF') })
})

test.each([
  ['a bad table value', RECORDS_PATH, text => text.replace(',78,', ',heavy,'), 'records.csv, row 2, column weight_lb'],
  ['a character without a glyph', RECORDS_PATH, text => text.replace('is weak', 'is ☂'), 'has no "☂"'],
  ['a bad edition date', 'content/catalog.yaml', text => text.replace('09-07', '13-07'), 'catalog.yaml, line 6'],
  ['a repeated id', 'content/catalog.yaml', text => text + text.replace('documents:\n', ''), '"tx-records" is already']
])('%s fails the build with one message', (_, relativePath, edit, message) => {
  editFile(relativePath, edit)
  const { status, stderr } = runBuild()

  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(message)]])
})
