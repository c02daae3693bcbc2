import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

import type { Services } from '@/lib/services'
import { startApp } from '@/startApp'

const routeContext = require.context('../app', true, /\.tsx$/)

function Root() {
  return <ExpoRoot context={routeContext} />
}

/** Called by each entry point with the services that it runs on. */
export function registerApp(services: Services): void {
  startApp(services)
  registerRootComponent(Root)
}
