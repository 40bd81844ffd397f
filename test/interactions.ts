import { fireEvent, screen } from 'expo-router/testing-library'

import { advanceTime } from './renderApp'

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(100)
}
