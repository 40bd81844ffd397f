import which from 'which'

export function getChromiumPath(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true })
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable')

  return executablePath
}
