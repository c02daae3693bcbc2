import { randomUUID } from 'node:crypto'

import { createMemoryFiles } from '../memoryFiles'

/** Returns file services whose pickers choose `photos` and `documents`, each `{ name, bytes }`. `photos` may be 'denied'. */
export function createTestFiles({ photos = [], documents = [] } = {}) {
  const { fileSystem, addFile } = createMemoryFiles(() => `file:///${randomUUID()}`)
  const addFiles = (files) => files.map(({ name, bytes }) => addFile(new Blob([bytes]), name))
  return {
    ...fileSystem,
    pickPhotos: async (maxCount) => (photos === 'denied' ? photos : addFiles(photos.slice(0, maxCount))),
    pickDocuments: async () => addFiles(documents),
  }
}
