import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { excludeUserDataFromBackup } from '../excludeUserDataFromBackup'

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }))

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///Documents' },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}/`, create: jest.fn() }))
}))

it('marks the database and settings directories on iOS, and nothing on Android', async () => {
  await excludeUserDataFromBackup()

  const expectedPaths = Platform.select({ ios: ['/Documents/SQLite/', '/Documents/mmkv/'], android: [] })
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls.flat()).toEqual(expectedPaths)
})
