import { act, render, screen } from '@testing-library/react-native'
import { startTransition } from 'react'
import { Text } from 'react-native'

import { DEFERRAL_TIMEOUT_MS, Deferred } from '../Deferred'

jest.mock('react', () => ({
  ...jest.requireActual('react'),
  startTransition: jest.fn(jest.requireActual('react').startTransition)
}))

function renderDeferredText() {
  jest.useFakeTimers()
  render(
    <Deferred>
      <Text>Content</Text>
    </Deferred>
  )
}

const stallTransition = () => jest.mocked(startTransition).mockImplementationOnce(() => {})

describe('Deferred', () => {
  it('mounts its children without waiting for the timeout', () => {
    renderDeferredText()

    expect(screen.getByText('Content')).toBeOnTheScreen()
  })

  it('renders nothing while the transition is pending', () => {
    stallTransition()
    renderDeferredText()

    expect(screen.queryByText('Content')).toBeNull()
  })

  it('mounts its children after the timeout when the transition never finishes', () => {
    stallTransition()
    renderDeferredText()

    act(() => jest.advanceTimersByTime(DEFERRAL_TIMEOUT_MS))

    expect(screen.getByText('Content')).toBeOnTheScreen()
  })
})
