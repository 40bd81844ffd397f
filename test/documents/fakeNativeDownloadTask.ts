import { EventEmitter } from 'node:events'
import { get as requestUrl, type ClientRequest, type IncomingMessage } from 'node:http'

import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

type NativeOptions = { headers?: Record<string, string>; sessionType?: string }

/** The system's side of the downloads, for tests to inspect and disturb. */
export const nativeSystem = {
  tasks: [] as FakeNativeDownloadTask[],
  /** iOS: the temporary files behind resume data. */
  temporaryFiles: new Map<string, { url: string; bytes: Buffer }>(),
  freeBytes: null as number | null,
  missesCancel: false,
  missesPause: false
}

/**
 * The native half of `DownloadTask`, over real HTTP, as the Kotlin and Swift sources of expo-file-system 57 behave.
 * Android writes into the destination and resumes from an offset. iOS writes elsewhere, resumes from opaque data, and
 * keeps waiting when the connection drops.
 */
class FakeNativeDownloadTask {
  options: NativeOptions = {}
  bytes = Buffer.alloc(0)
  isSettled = false
  private url = ''
  private request?: ClientRequest
  private isStopped = false
  private readonly events = new EventEmitter()
  private settle: (result: string | null | Error) => void = () => {}

  addListener(eventName: string, listener: () => void): { remove: () => void } {
    this.events.on(eventName, listener)
    return { remove: () => this.events.off(eventName, listener) }
  }

  start(url: string, destination: File, options: NativeOptions): Promise<string | null> {
    this.url = url
    this.options = options
    nativeSystem.tasks.push(this)

    return new Promise((resolve, reject) => {
      this.settle = result => {
        this.isSettled = true
        this.stopRequest()
        if (result instanceof Error) reject(result)
        else resolve(result)
      }
      const range = this.bytes.length > 0 ? { Range: `bytes=${this.bytes.length}-` } : {}
      this.request = requestUrl(url, { headers: { ...options.headers, ...range }, agent: false }, response =>
        this.receiveResponse(response, destination)
      ).on('error', () => this.handleConnectionLoss())
    })
  }

  async resume(url: string, destination: File, resumeData: string, options: NativeOptions): Promise<string | null> {
    if (Platform.OS === 'android') {
      // An offset past the end pads the file with zeros.
      this.bytes = Buffer.concat([destination.exists ? destination.bytesSync() : Buffer.alloc(0)], Number(resumeData))
      return this.start(url, destination, options)
    }
    const temporaryFile = nativeSystem.temporaryFiles.get(resumeData)
    if (!temporaryFile) throw new Error('Unable to download a file: No such file or directory')
    nativeSystem.temporaryFiles.delete(resumeData)
    this.bytes = Buffer.from(temporaryFile.bytes)
    return this.start(temporaryFile.url, destination, options)
  }

  pause(): { resumeData: string | null } {
    if (!nativeSystem.missesPause) this.settle(null)
    if (Platform.OS === 'android') return { resumeData: String(this.bytes.length) }
    if (this.bytes.length === 0) return { resumeData: null }
    const resumeData = Buffer.from(`resume-${nativeSystem.tasks.indexOf(this)}`).toString('base64')
    nativeSystem.temporaryFiles.set(resumeData, { url: this.url, bytes: this.bytes })
    return { resumeData }
  }

  cancel(): void {
    if (nativeSystem.missesCancel) return
    // Android leaves its read loop without settling the promise.
    if (Platform.OS === 'android') this.stopRequest()
    else this.settle(new Error('Download was cancelled'))
  }

  stopRequest(): void {
    this.isStopped = true
    this.request?.destroy()
  }

  private handleConnectionLoss(): void {
    if (!this.isStopped && Platform.OS === 'android') this.settle(new Error('unexpected end of stream'))
  }

  private receiveResponse(response: IncomingMessage, destination: File): void {
    const { statusCode = 0 } = response
    response.on('error', () => this.handleConnectionLoss())
    if (statusCode >= 300) {
      return this.settle(new Error(`Unable to download a file: server returned HTTP ${statusCode}`))
    }
    if (statusCode !== 206) this.bytes = Buffer.alloc(0)

    response.on('data', (chunk: Buffer) => {
      if (this.isStopped) return
      if (nativeSystem.freeBytes === 0) return this.settle(new Error('ENOSPC (No space left on device)'))
      this.bytes = Buffer.concat([this.bytes, chunk])
      if (Platform.OS === 'android') destination.write(this.bytes)
      // iOS is reported to send a bigint.
      const bytesWritten = Platform.OS === 'ios' ? BigInt(this.bytes.length) : this.bytes.length
      this.events.emit('progress', { bytesWritten, totalBytes: -1 })
    })
    response.on('end', () => {
      if (this.isStopped) return
      destination.write(this.bytes)
      this.settle(destination.uri)
    })
  }
}

/** Ends every transfer without an answer, as the death of the process does. */
export function killNativeTasks(): void {
  nativeSystem.tasks.forEach(task => task.stopRequest())
}

/** Empties Expo's in-memory file system and gives it the download task above. The library's JavaScript stays real. */
export function resetNativeSystem(): void {
  killNativeTasks()
  Object.assign(nativeSystem, {
    tasks: [],
    temporaryFiles: new Map(),
    freeBytes: 1e9,
    missesCancel: false,
    missesPause: false
  })
  new Directory(Paths.document).list().forEach(entry => entry.delete())

  const nativeModule = jest.requireActual('../../node_modules/expo-file-system/src/ExpoFileSystem').default
  nativeModule.FileSystemDownloadTask = FakeNativeDownloadTask
  Object.defineProperty(nativeModule, 'availableDiskSpace', { get: () => nativeSystem.freeBytes, configurable: true })
}
