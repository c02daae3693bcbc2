import type { FileServices, LocalFile } from '@/lib/files'

import { createMemoryFiles } from '../memoryFiles'

/** Files last until the page reloads. Setting `preview.photoAccess` to `denied` in localStorage refuses the library. */
export function createBrowserFiles(): FileServices {
  const { fileSystem, addFile } = createMemoryFiles((blob) => URL.createObjectURL(blob))

  function chooseFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple })
      input.onchange = () => resolve(Array.from(input.files ?? [], (file) => addFile(file, file.name)))
      input.oncancel = () => resolve([])
      input.click()
    })
  }

  return {
    ...fileSystem,
    pickPhotos: async (maxCount) =>
      localStorage.getItem('preview.photoAccess') === 'denied' ? 'denied' : chooseFiles('image/*', maxCount > 1),
    pickDocuments: ({ mimeTypes, allowsMultiple = false }) => chooseFiles(mimeTypes.join(), allowsMultiple),
  }
}
