import { DownloadTask, File, type DownloadTaskOptions } from 'expo-file-system'
import { Platform } from 'react-native'

import type { DownloadTransport, Transfer, TransferRequest, TransferResult } from '@/domain/documents/ports'

import { deleteFileIfPresent, getDocumentFile } from '../documents/documentDirectory'

// The queue waits for a pause, so a native task that never answers must not hold it.
const PAUSE_TIMEOUT_MS = 3000

// Android resumes from a byte offset. It must come from the file: a larger one pads the file with zeros.
function getResumeData(request: TransferRequest, file: File): string | null {
  if (Platform.OS === 'ios') return request.resumeData
  return file.exists && file.size > 0 ? String(file.size) : null
}

function parseHttpStatus(error: unknown): number | null {
  const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1]
  return status ? Number(status) : null
}

async function pauseTask(task: DownloadTask): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    await Promise.race([task.pauseAsync(), new Promise(resolve => (timer = setTimeout(resolve, PAUSE_TIMEOUT_MS)))])
    const { resumeData } = task.savable()
    return Platform.OS === 'ios' ? (resumeData ?? null) : null
  } catch {
    // `pauseAsync` and `savable` throw when the task ended first or did not pause.
    task.cancel()
    return null
  } finally {
    clearTimeout(timer)
  }
}

function startTransfer(request: TransferRequest): Transfer {
  const file = getDocumentFile(request.fileName)
  const resumeData = getResumeData(request, file)
  const options: DownloadTaskOptions = {
    // A compressed response would break byte offsets and the percentage.
    headers: { 'Accept-Encoding': 'identity' },
    sessionType: 'background',
    onProgress: ({ bytesWritten }) => request.onProgress(Number(bytesWritten))
  }

  // Releasing `task` cancels the transfer; the closures below keep it referenced.
  const task = resumeData
    ? DownloadTask.fromSavable({ url: request.url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : File.createDownloadTask(request.url, file, options)

  const result = (resumeData ? task.resumeAsync() : task.downloadAsync()).then(
    (downloadedFile): TransferResult =>
      downloadedFile ? { isComplete: true } : { isComplete: false, httpStatus: null },
    (error: unknown): TransferResult => ({ isComplete: false, httpStatus: parseHttpStatus(error) })
  )

  return {
    result,
    pause: () => pauseTask(task),
    cancel() {
      task.cancel()
      // Android can miss a cancel that closely follows the start, and then writes the whole file. If this deletion
      // fails, the library's next cleanup repeats it.
      result.then(() => deleteFileIfPresent(file)).catch(() => {})
    }
  }
}

export function createNativeDownloadTransport(): DownloadTransport {
  return { startTransfer }
}
