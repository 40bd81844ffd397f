import { completeTransfers, createFakePhone, flushPromises } from '@test/documents/createFakePhone'
import { launchLibrary } from '@test/documents/launchLibrary'
import { createEdition, createManifest } from '@test/documents/testEditions'

const UNSUPPORTED_VALUES = [{ kind: 'chart' }, { jurisdictionId: 'GA' }, { origin: 'partner' }]

let phone, app

async function relaunchWith(manifest) {
  phone.contentClient.manifest = manifest
  app = await launchLibrary(phone)
  await completeTransfers(phone.downloadTransport)
}

async function expectOriginalRegulations() {
  const { saved } = app.getDocument('fl-regulations')

  expect(saved.edition.version).toBe('r1')
  expect(await app.verifyDocument(saved)).toBe(true)
}

beforeEach(async () => {
  phone = await createFakePhone()
  app = await launchLibrary(phone)
  await app.selectJurisdiction('FL')
  await completeTransfers(phone.downloadTransport)
})

describe('a manifest written for a later release', () => {
  it.each(UNSUPPORTED_VALUES)('still delivers updates beside an entry with %j', async values => {
    await relaunchWith(
      createManifest(2, [
        { ...createEdition('FL', 'records'), id: 'later', ...values },
        createEdition('FL', 'regulations', 2)
      ])
    )

    expect(app.getDocument('fl-regulations').status).toBe('updateAvailable')
    expect(app.getDocument('later')).toBeNull()
  })

  it.each(UNSUPPORTED_VALUES)('keeps a saved document whose entry changes to %j', async values => {
    await relaunchWith(
      createManifest(2, [{ ...createEdition('FL', 'regulations', 2), ...values }, createEdition('FL', 'records')])
    )
    await app.refreshJurisdiction('FL')
    await completeTransfers(phone.downloadTransport)

    await expectOriginalRegulations()
  })

  it('is rejected when it has no supported entry', async () => {
    phone.contentClient.manifest = createManifest(2, [{ ...createEdition('FL', 'records'), kind: 'chart' }])

    expect(await app.checkForUpdates()).toBe('rejected')
  })

  it('keeps a saved document whose id moves to another jurisdiction', async () => {
    await relaunchWith(createManifest(2, [{ ...createEdition('AL', 'regulations', 2), id: 'fl-regulations' }]))
    await app.selectJurisdiction('AL')
    await app.refreshJurisdiction('AL')
    await completeTransfers(phone.downloadTransport)

    await expectOriginalRegulations()
  })
})

describe('records written by another release', () => {
  it.each([
    ['lacks a required field', { ...createManifest(), placesUrl: undefined }],
    ['has an unknown kind', createManifest(1, [{ ...createEdition('FL', 'regulations'), kind: 'chart' }])],
    ['has no documents field', { contentVersion: 1 }]
  ])('open offline when the stored manifest %s', async (_difference, manifest) => {
    await phone.connection.runStatement('UPDATE last_update_check SET manifest = ?', [JSON.stringify(manifest)])
    await relaunchWith(new Error('Network request failed'))

    expect(app.getJurisdiction('FL').status).toBe('ready')
    await expectOriginalRegulations()
  })

  it.each(UNSUPPORTED_VALUES)('keep the file of a saved edition with %j through a cleanup', async values => {
    const edition = JSON.stringify({ ...createEdition('FL', 'regulations'), ...values })
    await phone.connection.runStatement("UPDATE saved_documents SET edition = ? WHERE id = 'fl-regulations'", [edition])
    await relaunchWith(createManifest(2, [createEdition('TX', 'records')]))
    await app.selectJurisdiction('TX')
    await app.deselectJurisdiction('TX')
    await flushPromises()

    await expectOriginalRegulations()
  })
})
