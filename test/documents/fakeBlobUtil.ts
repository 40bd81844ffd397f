import { File } from 'expo-file-system'

import { computeSha256 } from './testEditions'

/** The two functions of react-native-blob-util that the app calls. Both take a path, not a URI. */
const fakeBlobUtil = {
  fs: { hash: jest.fn(async (path: string) => computeSha256(new File(`file://${path}`).bytesSync())) },
  ios: { excludeFromBackupKey: jest.fn(async () => {}) }
}

export default fakeBlobUtil
