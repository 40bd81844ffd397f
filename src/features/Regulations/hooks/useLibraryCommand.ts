import { useState } from 'react'

type LibraryCommand = { hasFailed: boolean; runCommand: (command: () => Promise<void>) => void }

/** Runs a library command and remembers whether the last one failed, for `CommandFailureNotice`. */
export function useLibraryCommand(): LibraryCommand {
  const [hasFailed, setHasFailed] = useState(false)

  return {
    hasFailed,
    runCommand(command) {
      setHasFailed(false)
      command().catch(() => setHasFailed(true))
    }
  }
}
