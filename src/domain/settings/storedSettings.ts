import type { KeyValueStorage } from '../ports/keyValueStorage'
import { UNIT_SYSTEMS } from '../units/units'
import { DEFAULT_SETTINGS, RADIUS_OPTIONS_MI, type Settings } from './settings'

// One key a setting, so that an unreadable value resets only itself.
function readSetting<Name extends keyof Settings>(
  storage: KeyValueStorage,
  name: Name,
  options: readonly Settings[Name][]
): Settings[Name] {
  const storedText = storage.getString(`settings.${name}`)

  return options.find(option => String(option) === storedText) ?? DEFAULT_SETTINGS[name]
}

export function readSettings(storage: KeyValueStorage): Settings {
  return {
    units: readSetting(storage, 'units', UNIT_SYSTEMS),
    radiusMi: readSetting(storage, 'radiusMi', RADIUS_OPTIONS_MI),
    crashReports: readSetting(storage, 'crashReports', [true, false])
  }
}

export function writeSettings(storage: KeyValueStorage, changes: Partial<Settings>): void {
  for (const [name, value] of Object.entries(changes)) storage.setString(`settings.${name}`, String(value))
}
