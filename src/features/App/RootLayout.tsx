import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular'
import { Barlow_400Regular_Italic } from '@expo-google-fonts/barlow/400Regular_Italic'
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium'
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold'
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold'
import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { useDocumentSync } from '@/features/Regulations/hooks/useDocumentSync'
import { useColors, useIsDarkScheme } from '@/hooks/useTheme'

import { DatabaseGate } from './DatabaseGate'
import { RenderErrorScreen } from './RenderErrorScreen'
import { renderScreenLayout } from './renderScreenLayout'

const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_400Regular_Italic,
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_700Bold
}

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' }
}

// iOS presents any screen above a sheet as a modal; without this option it would be an inset card.
const ABOVE_SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' }

const OPTIONS_BY_ROUTE: Record<string, NativeStackNavigationOptions> = {
  'fishy-scale': SHEET_OPTIONS,
  measurement: SHEET_OPTIONS,
  locations: SHEET_OPTIONS,
  'estimates/index': ABOVE_SHEET_OPTIONS,
  'estimates/[id]': ABOVE_SHEET_OPTIONS,
  // From iOS 26 a swipe anywhere goes back, which would take every rightward drag from the map.
  'map/[type]': { fullScreenGestureEnabled: false }
}

export function RootLayout(): ReactElement | null {
  const colors = useColors()
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isReady = areFontsLoaded || fontError !== null

  useDocumentSync()
  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
        <StatusBar style="auto" />
        <DatabaseGate>
          <Stack
            unstable_screenErrorBoundary={RenderErrorScreen}
            screenLayout={renderScreenLayout}
            screenOptions={({ route }) => ({ headerShown: false, ...OPTIONS_BY_ROUTE[route.name] })}
          />
        </DatabaseGate>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
