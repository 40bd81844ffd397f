import { Directory, Paths } from 'expo-file-system'

import { excludeFromBackup } from './excludeFromBackup'

// Where expo-sqlite and MMKV keep their files.
const USER_DATA_DIRECTORY_NAMES = ['SQLite', 'mmkv']

export async function excludeUserDataFromBackup(): Promise<void> {
  for (const name of USER_DATA_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.document, name)
    directory.create({ idempotent: true })
    await excludeFromBackup(directory.uri)
  }
}
