import { createStore, useStore } from 'zustand'

import type { Settings } from '@/domain/settings/settings'
import { readSettings, writeSettings } from '@/domain/settings/storedSettings'

import { createServiceHook } from './services'

type SettingsState = Settings & { updateSettings: (changes: Partial<Settings>) => void }

const useSettingsStore = createServiceHook(({ keyValueStorage }) =>
  createStore<SettingsState>(setState => ({
    ...readSettings(keyValueStorage),
    updateSettings: changes => {
      setState(changes)
      writeSettings(keyValueStorage, changes)
    }
  }))
)

export function useSettings(): SettingsState {
  return useStore(useSettingsStore())
}
