import type { SavedDocument } from './libraryState'
import type { DocumentFiles } from './ports'

/** True when the file is readable and has the size and SHA-256 of its edition. */
export async function verifyFile(files: DocumentFiles, { edition, fileName }: SavedDocument): Promise<boolean> {
  try {
    return (
      (await files.getFileSize(fileName)) === edition.sizeBytes &&
      (await files.computeSha256(fileName)) === edition.sha256
    )
  } catch {
    return false
  }
}
