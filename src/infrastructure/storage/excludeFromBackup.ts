import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

/**
 * Keeps an existing file or directory out of iCloud backups. `path` is a `file://` URI or its percent-encoded path.
 * Android needs no call: the app config sets `allowBackup` to false.
 */
export async function excludeFromBackup(path: string): Promise<void> {
  if (Platform.OS !== 'ios') return
  // The library prepends the scheme itself.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(path.replace(/^file:\/\//, ''))
}
