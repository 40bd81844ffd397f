import assert from 'node:assert/strict'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { runExpo } from './runExpo'

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  CONTENT_URL: 'https://content.test/',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  GOOGLE_MAPS_IOS_API_KEY: ''
}

const EXPECTED_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']

// Libraries add these when Gradle merges their manifests, unless the app's manifest removes them.
const EXPECTED_REMOVALS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE'
]

function generateNativeProjects(env: Record<string, string>): Record<'manifest' | 'infoPlist' | 'podfile', string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tailspot-prebuild-'))
  const readOutput = (filePath: string): string => readFileSync(path.join(directory, filePath), 'utf8')

  try {
    for (const input of ['app.config.ts', 'package.json', 'assets/brand'])
      cpSync(input, path.join(directory, input), { recursive: true })
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction')
    runExpo(['prebuild', '--no-install'], { cwd: directory, env: { ...RELEASE_ENVIRONMENT, ...env } })

    return {
      manifest: readOutput('android/app/src/main/AndroidManifest.xml'),
      infoPlist: readOutput('ios/Tailspot/Info.plist'),
      podfile: readOutput('ios/Podfile')
    }
  } finally {
    rmSync(directory, { recursive: true })
  }
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): (string | undefined)[] {
  return [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort()
}

const keyless = generateNativeProjects({})
assert.deepEqual(listPermissions(keyless.manifest, { isRemoved: false }), EXPECTED_PERMISSIONS)
assert.deepEqual(listPermissions(keyless.manifest, { isRemoved: true }), EXPECTED_REMOVALS)
assert.match(keyless.manifest, /android:allowBackup="false"/)
assert.doesNotMatch(keyless.manifest, /geo\.API_KEY/)
assert.deepEqual(keyless.infoPlist.match(/NS(Location|Motion)\w+UsageDescription/g), [
  'NSLocationWhenInUseUsageDescription'
])
assert.doesNotMatch(keyless.infoPlist, /UIBackgroundModes|GMSApiKey/)

const keyed = generateNativeProjects({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: 'ios-key' })
assert.match(keyed.manifest, /geo\.API_KEY" android:value="android-key"/)
assert.match(keyed.infoPlist, /<key>GMSApiKey<\/key>\s*<string>ios-key</)
assert.match(keyed.podfile, /react-native-maps\/Google/)

assert.throws(() => generateNativeProjects({ CONTENT_URL: '' }), /A release build requires CONTENT_URL/)

console.log('prebuild: foreground location only, no storage or overlay permission, backup off, Maps keys when given')
