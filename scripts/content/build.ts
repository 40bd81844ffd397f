import { parseArgs } from 'node:util'

import { compileContent } from './compileContent'
import { ContentError } from './ContentError'
import { CONTENT_DIRECTORY, DEFAULT_OUTPUT_DIRECTORY } from './paths'
import { publishContent } from './publishContent'
import { runCommand } from './runCommand'
import { getVersionsPath, raiseCounters, readVersions } from './versions'

runCommand(async () => {
  const { values } = parseArgs({
    options: { 'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } }
  })
  const outputDirectory = values['output-directory']
  const versions = readVersions(CONTENT_DIRECTORY)
  const content = await compileContent(CONTENT_DIRECTORY)

  const { raisedNames } = raiseCounters(versions, content)
  if (raisedNames.length > 0) {
    throw new ContentError(
      `${getVersionsPath(CONTENT_DIRECTORY)}: changed content has an unraised counter: ${raisedNames.join(', ')}. ` +
        'Run `npm run content:version` and commit the result.'
    )
  }

  const manifest = publishContent(outputDirectory, content, versions)
  console.log(
    `Wrote ${manifest.documents.length} documents, content version ${manifest.contentVersion}, to ${outputDirectory}`
  )
})
