import { Directory, File, Paths } from 'expo-file-system'

// A directory of its own: the database and the settings are its siblings, and no cleanup may reach them.
const DIRECTORY_NAME = 'regulations'

export function getDocumentDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME)
}

export function getDocumentFile(fileName: string): File {
  return new File(getDocumentDirectory(), fileName)
}

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete()
}
