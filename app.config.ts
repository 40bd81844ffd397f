import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APP_ID = 'com.tailspot.app'

const NAVY = '#0B2A3C'

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined

function getContentUrl(): string {
  const contentUrl = process.env.CONTENT_URL?.trim()
  if (process.env.APP_VARIANT !== 'release') return contentUrl || 'http://127.0.0.1:4000/'

  if (!contentUrl?.startsWith('https://') || !URL.canParse(contentUrl)) {
    throw new Error(
      `A release build requires CONTENT_URL, the HTTPS address of the directory that holds manifest.json; received "${contentUrl ?? ''}"`
    )
  }

  return contentUrl
}

const config: ExpoConfig = {
  name: 'Tailspot',
  slug: 'tailspot',
  scheme: 'tailspot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/brand/adaptiveForeground.png',
      monochromeImage: './assets/brand/adaptiveMonochrome.png'
    },
    // Added by the Expo template and by react-native-blob-util; the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE'
    ]
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { backgroundColor: NAVY, image: './assets/brand/splash.png', imageWidth: 180 }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tailspot uses your location to show ramps, shops and your spots near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]
  ],
  experiments: { reactCompiler: true },
  extra: {
    contentUrl: getContentUrl(),
    hasGoogleMapsKey: { ios: iosGoogleMapsApiKey !== undefined, android: androidGoogleMapsApiKey !== undefined }
  }
}

export default config
