import limits from '@/generated/limits.json'

export const MAX_FILE_BYTES = limits.upload.maxFileBytes

export interface LocalFile {
  uri: string
  name: string
  sizeBytes: number
}

/** `uploads` survives a restart and low disk space; the system may empty `imports`. */
export type AppDirectory = 'uploads' | 'imports'

/** The phone's pickers and file system. A picker resolves to an empty list when it is cancelled. */
export interface FileServices {
  pickPhotos(maxCount: number): Promise<LocalFile[] | 'denied'>
  /** Resolves to temporary copies, which the caller may delete. */
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple?: boolean }): Promise<LocalFile[]>
  /** Store `name`, not the URI: iOS moves the app's directories at an update. */
  findFile(directory: AppDirectory, name: string): LocalFile | null
  listFiles(directory: AppDirectory): LocalFile[]
  copyFile(source: LocalFile, directory: AppDirectory, name: string): Promise<void>
  writeFile(bytes: Uint8Array, directory: AppDirectory, name: string): LocalFile
  readBytes(file: LocalFile, offset: number, length: number): Promise<Uint8Array>
  deleteFile(file: LocalFile): void
  appendToForm(form: FormData, fieldName: string, file: LocalFile): void
}
