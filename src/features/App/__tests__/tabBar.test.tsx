import { screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { pressControl } from '@test/interactions'
import { renderApp } from '@test/renderApp'

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

describe('the tab bar', () => {
  it.each([
    ['Regulations', '/regulations'],
    ['Fish ID', '/fish'],
    ['Knots', '/knots'],
    ['Home', '/']
  ])('opens %s', async (title, pathname) => {
    await renderApp('/settings')

    await pressControl(TAB_ROLE, title)

    expect(screen).toHavePathname(pathname)
  })

  it('marks only the current tab as selected', async () => {
    await renderApp('/settings')

    await pressControl(TAB_ROLE, 'Knots')

    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Knots')
  })
})
