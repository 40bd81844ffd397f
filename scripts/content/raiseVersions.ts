import { writeBundledContent } from './bundledContent'
import { compileContent } from './compileContent'
import { BUNDLED_CONTENT_DIRECTORY, CONTENT_DIRECTORY } from './paths'
import { runCommand } from './runCommand'
import { raiseCounters, readVersions, writeVersions } from './versions'

runCommand(async () => {
  const versions = readVersions(CONTENT_DIRECTORY)
  const content = await compileContent(CONTENT_DIRECTORY)
  const { raisedVersions, raisedNames } = raiseCounters(versions, content)

  writeBundledContent(BUNDLED_CONTENT_DIRECTORY, content, raisedVersions)
  writeVersions(CONTENT_DIRECTORY, raisedVersions)

  for (const name of raisedNames) console.log(`Raised the ${name} version to ${raisedVersions[name].version}`)
  if (raisedNames.length === 0) console.log('No content changed')
})
