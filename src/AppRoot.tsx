import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import { ServicesContext, type Services } from '@/contexts/services'

const routes = require.context('./app', true, /\.tsx$/)

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  )
}
