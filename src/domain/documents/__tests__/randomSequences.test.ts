import fc from 'fast-check'

import { completeTransfers, createFakePhone, flushPromises } from '@test/documents/createFakePhone'
import { launchLibrary } from '@test/documents/launchLibrary'
import { createManifest, getEditionBytes } from '@test/documents/testEditions'

import { PROGRESS_SAMPLE_INTERVAL_MS, STALL_TIMEOUT_MS } from '../runTransfer'

const SEQUENCE_COUNT = 1000
const SEED = 20260701
const JURISDICTION_IDS = ['FL', 'FED']

const jurisdictionId = fc.constantFrom(...JURISDICTION_IDS)
const createAction = (type, weight, value = fc.constant(null)) => ({
  weight,
  // Without a flush, the next action races this one.
  arbitrary: fc.record({ type: fc.constant(type), value, microtaskCount: fc.option(fc.nat(60), { freq: 2 }) })
})

const actionSequence = fc.array(
  fc.oneof(
    createAction('select', 4, jurisdictionId),
    createAction('deselect', 1, jurisdictionId),
    createAction('refresh', 3, jurisdictionId),
    createAction('progress', 2, fc.constantFrom(0.3, 0.6, 0.99, 1)),
    createAction('complete', 7),
    createAction('fail', 2, fc.constantFrom(undefined, 404, 416, 500)),
    createAction('wrongBytes', 1),
    createAction('stall', 1),
    createAction('lateResult', 1),
    createAction('setStorage', 1, fc.constantFrom(0, 1e9, 1e9)),
    createAction('setOffline', 1, fc.constantFrom(true, false, false)),
    createAction('update', 3),
    createAction('withdraw', 1),
    createAction('restart', 2, fc.nat(12))
  ),
  { minLength: 10, maxLength: 40, size: 'max' }
)

async function runSequence(actions, totals) {
  const phone = await createFakePhone()
  const { documentFiles: disk, downloadTransport: transport, contentClient } = phone
  // The documents that have been ready since the user last asked to remove them.
  const expectedEditions = new Map()
  const removalCounts = { FL: 0, FED: 0 }
  let contentVersion = 1
  let app

  async function launchApp() {
    Object.assign(removalCounts, { FL: 0, FED: 0 })
    app = await launchLibrary(phone)
    await flushPromises()
  }

  function publishManifest(isIncluded) {
    const manifest = createManifest((contentVersion += 1))
    const documents = manifest.documents.filter(edition => JURISDICTION_IDS.includes(edition.jurisdictionId))
    contentClient.manifest = { ...manifest, documents: documents.filter(isIncluded) }
    void app.checkForUpdates()
  }

  const handlers = {
    select: id => void app.selectJurisdiction(id),
    deselect(id) {
      removalCounts[id] += 1
      for (const edition of expectedEditions.values()) {
        if (edition.jurisdictionId === id) expectedEditions.delete(edition.id)
      }
      void app.deselectJurisdiction(id).then(() => (removalCounts[id] -= 1))
    },
    refresh: id => void app.refreshJurisdiction(id),
    progress: share => transport.findRunningTransfer()?.sendShare(share),
    complete: () => transport.findRunningTransfer()?.complete(),
    fail: httpStatus => transport.findRunningTransfer()?.fail(httpStatus),
    wrongBytes: () => transport.findRunningTransfer()?.completeWithWrongBytes(),
    stall: () => jest.advanceTimersByTime(STALL_TIMEOUT_MS + PROGRESS_SAMPLE_INTERVAL_MS),
    lateResult: () => transport.transfers.findLast(transfer => transfer.isCancelled)?.complete(),
    setStorage: freeBytes => disk.setFreeBytes(freeBytes),
    setOffline: isOffline => app.connectivity.setOffline(isOffline),
    update: () => publishManifest(() => true),
    withdraw: () => publishManifest(({ id }) => id !== 'fl-regulations'),
    async restart(stepCount) {
      app.killAfterSteps(stepCount)
      await flushPromises()
      app.killAfterSteps(0)
      jest.clearAllTimers()
      transport.transfers.splice(0)
      await launchApp()
    }
  }

  function assertInvariants() {
    const { savedDocuments, selectedIds } = app.store.getState().records
    for (const expected of expectedEditions.values()) {
      const edition = app.getDocument(expected.id)?.saved?.edition
      if (!edition || edition.editionDate < expected.editionDate) throw new Error(`${expected.remoteUrl} was lost`)
      if (edition.sha256 !== expected.sha256) totals.updateCount += 1
    }
    for (const { edition, fileName } of savedDocuments) {
      if (!selectedIds.includes(edition.jurisdictionId))
        throw new Error(`${fileName} is saved for a deselected jurisdiction`)
      if (!disk.contents.get(fileName)?.equals(getEditionBytes(edition.remoteUrl))) {
        throw new Error(`${fileName} is not a whole copy of ${edition.remoteUrl}`)
      }
      if (removalCounts[edition.jurisdictionId] === 0) expectedEditions.set(edition.id, edition)
    }
    if (transport.transfers.filter(transfer => transfer.isRunning).length > 1) throw new Error('Two transfers run')
  }

  await launchApp()
  for (const { type, value, microtaskCount } of actions) {
    await handlers[type](value)
    if (microtaskCount === null) await flushPromises()
    for (let index = 0; index < (microtaskCount ?? 0); index += 1) await Promise.resolve()
    assertInvariants()
  }

  // Once the faults end, every selected jurisdiction becomes ready and only its files remain.
  await flushPromises()
  disk.setFreeBytes(1e9)
  app.connectivity.setOffline(false)
  await app.checkForUpdates()
  await completeTransfers(transport)
  const { selectedIds } = app.store.getState().records
  for (const id of selectedIds) await app.refreshJurisdiction(id)
  await completeTransfers(transport)
  assertInvariants()

  expect(selectedIds.map(id => app.getJurisdiction(id).status)).toEqual(selectedIds.map(() => 'ready'))
  const savedFileNames = app.store.getState().records.savedDocuments.map(({ fileName }) => fileName)
  expect([...disk.contents.keys()].sort()).toEqual(savedFileNames.sort())
}

it('keeps a whole edition of every ready document until the user removes it', async () => {
  await createFakePhone()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] })
  const totals = { updateCount: 0 }

  await fc.assert(
    fc.asyncProperty(actionSequence, actions => runSequence(actions, totals)),
    { numRuns: SEQUENCE_COUNT, seed: SEED }
  )

  // Guards the generator: sequences that never replaced an edition would prove little.
  expect(totals.updateCount).toBeGreaterThan(SEQUENCE_COUNT / 4)
})
