import type { AppDirectory, FileServices, LocalFile } from '@/lib/files'

/** A file system of blobs in memory, without pickers. `addFile` stores what a picker's stand-in returns. */
export function createMemoryFiles(createUri: (blob: Blob) => string) {
  const entries = new Map<string, { file: LocalFile; blob: Blob; directory?: AppDirectory }>()
  const getBlob = ({ uri }: LocalFile) => entries.get(uri)!.blob
  const listFiles = (directory: AppDirectory) =>
    [...entries.values()].filter((entry) => entry.directory === directory).map(({ file }) => file)
  const findFile = (directory: AppDirectory, name: string) =>
    listFiles(directory).find((file) => file.name === name) ?? null

  function addFile(blob: Blob, name: string, directory?: AppDirectory): LocalFile {
    const replacedFile = directory && findFile(directory, name)
    if (replacedFile) entries.delete(replacedFile.uri)
    const file = { uri: createUri(blob), name, sizeBytes: blob.size }
    entries.set(file.uri, { file, blob, directory })
    return file
  }

  const fileSystem: Omit<FileServices, 'pickPhotos' | 'pickDocuments'> = {
    findFile,
    listFiles,
    copyFile: async (source, directory, name) => void addFile(getBlob(source), name, directory),
    writeFile: (bytes, directory, name) => addFile(new Blob([bytes as BlobPart]), name, directory),
    readBytes: async (file, offset, length) =>
      new Uint8Array(
        await getBlob(file)
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    deleteFile: ({ uri }) => void entries.delete(uri),
    appendToForm: (form, fieldName, file) => form.append(fieldName, getBlob(file), file.name),
  }
  return { fileSystem, addFile }
}
