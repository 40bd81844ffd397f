import { ContentError } from './ContentError'

/** Runs a command. Bad content, a bad argument or a file system error prints one message and sets exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const isExpected = error instanceof ContentError || (error instanceof Error && 'code' in error)
    console.error(isExpected ? error.message : error)
    process.exitCode = 1
  })
}
