export { RenderErrorScreen as ErrorBoundary } from '@/features/App/RenderErrorScreen'
export { RootLayout as default } from '@/features/App/RootLayout'

// A link to any screen has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' }
