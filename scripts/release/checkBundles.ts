import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { exportBundles } from './exportBundles'

const TOOLING_SOURCE =
  /^\/(dev|test|scripts|server)\/|^\/src\/.*__tests__|\/node_modules\/(sql\.js|pdfjs-dist|react-native-web)\//

for (const { platform, bundlePath } of exportBundles(['--source-maps', '--no-bytecode'])) {
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources

  assert.ok(sources.includes('/src/AppRoot.tsx'), `The ${platform} source map does not list /src/AppRoot.tsx`)
  assert.deepEqual(
    sources.filter(source => TOOLING_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development or test code`
  )
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`)
}
