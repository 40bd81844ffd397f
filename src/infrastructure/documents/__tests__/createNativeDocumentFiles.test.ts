import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { nativeSystem, resetNativeSystem } from '@test/documents/fakeNativeDownloadTask'

import { createNativeDocumentFiles } from '../createNativeDocumentFiles'
import { getDocumentFile } from '../documentDirectory'

jest.mock('react-native-blob-util', () => jest.requireActual('@test/documents/fakeBlobUtil'))

const files = createNativeDocumentFiles()

beforeEach(async () => {
  jest.clearAllMocks()
  resetNativeSystem()
  await files.prepareDirectory()
})

it('excludes its directory from iCloud by path, and makes no such call on Android', () => {
  const paths = ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls.flat()

  expect(paths).toEqual(Platform.OS === 'ios' ? [expect.stringMatching(/^\/mock\/document\/regulations\/?$/)] : [])
})

it('keeps its files when the directory is prepared again, even if the backup attribute fails', async () => {
  getDocumentFile('a.pdf').write('abc')
  ReactNativeBlobUtil.ios.excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'))
  await files.prepareDirectory()

  expect(await files.listFileNames()).toEqual(['a.pdf'])
})

it('lists nothing from outside its directory', async () => {
  new File(Paths.document, 'tailspot.db').write('spots')

  expect(await files.listFileNames()).toEqual([])
})

it('hashes natively, from a path', async () => {
  getDocumentFile('a.pdf').write('abc')

  expect(await files.computeSha256('a.pdf')).toMatch(/^ba7816bf8f01cfea/)
  expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith('/mock/document/regulations/a.pdf', 'sha256')
})

it('gives a missing file no size', async () => expect(await files.getFileSize('a.pdf')).toBeNull())

it('deletes a missing file without an error', () => expect(files.deleteFile('a.pdf')).resolves.toBeUndefined())

it('passes on an unknown free space as null', async () => {
  nativeSystem.freeBytes = null

  expect(await files.getFreeBytes()).toBeNull()
})
