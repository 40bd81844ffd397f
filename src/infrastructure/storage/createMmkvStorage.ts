import { createMMKV } from 'react-native-mmkv'

import type { KeyValueStorage } from '@/domain/ports/keyValueStorage'

export function createMmkvStorage(): KeyValueStorage {
  const storage = createMMKV({ id: 'tailspot' })

  return { getString: key => storage.getString(key), setString: (key, value) => storage.set(key, value) }
}
