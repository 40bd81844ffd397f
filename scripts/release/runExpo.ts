import { execFileSync } from 'node:child_process'

/** Runs the Expo CLI without network access, and throws its output when it fails. */
export function runExpo(
  expoArguments: string[],
  { cwd, env }: { cwd?: string; env?: Record<string, string> } = {}
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: 'true', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    stdio: 'pipe'
  })
}
