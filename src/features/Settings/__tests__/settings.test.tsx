import { fireEvent, screen } from 'expo-router/testing-library'

import { readSettings } from '@/domain/settings/storedSettings'
import { createMemoryStorage } from '@test/fakeDevice'
import { pressControl } from '@test/interactions'
import { renderApp } from '@test/renderApp'

describe('Settings', () => {
  it('starts with crash reports off', async () => {
    await renderApp('/settings')

    expect(screen.getByRole('switch')).not.toBeChecked()
  })

  it('stores the crash report choice', async () => {
    const { keyValueStorage } = await renderApp('/settings')

    fireEvent(screen.getByRole('switch'), 'valueChange', true)

    expect(readSettings(keyValueStorage).crashReports).toBe(true)
  })

  it('stores a radius chosen in kilometers as miles', async () => {
    const { keyValueStorage } = await renderApp('/settings')
    await pressControl('radio', 'Metric')

    await pressControl('radio', '161 km')

    expect(readSettings(keyValueStorage)).toMatchObject({ units: 'metric', radiusMi: 100 })
  })

  it('resets only the setting that is unreadable', () => {
    const storage = createMemoryStorage({ 'settings.units': 'metric', 'settings.radiusMi': '7' })

    expect(readSettings(storage)).toEqual({ units: 'metric', radiusMi: 25, crashReports: false })
  })

  it('credits OpenStreetMap', async () => {
    await renderApp('/settings')

    await pressControl('button', 'Sources and credits')

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen()
  })

  it('says that records stay out of cloud backups', async () => {
    await renderApp('/settings')

    await pressControl('button', 'Privacy')

    expect(screen.getByText(/kept out of iCloud and Google backups/)).toBeOnTheScreen()
  })
})
