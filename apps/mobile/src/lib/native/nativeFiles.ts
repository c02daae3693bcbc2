import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import { Platform } from 'react-native'

import type { AppDirectory, FileServices, LocalFile } from '@/lib/files'
import { findReducedWidth } from '@/lib/photoLimits'

// Android's photo picker throws for a selectionLimit above MediaStore.getPickImagesMaxLimit().
const MAX_ANDROID_SELECTION_LIMIT = 100
const SYSTEM_SELECTION_LIMIT = 0
const JPEG_QUALITY = 0.9

function getSelectionLimit(maxCount: number): number {
  return Platform.OS === 'android' && maxCount > MAX_ANDROID_SELECTION_LIMIT ? SYSTEM_SELECTION_LIMIT : maxCount
}

function openDirectory(name: AppDirectory): Directory {
  const directory = new Directory(name === 'uploads' ? Paths.document : Paths.cache, name)
  directory.create({ idempotent: true })
  return directory
}

function describeFile(file: File, name?: string | null): LocalFile {
  return { uri: file.uri, name: name ?? file.name, sizeBytes: file.size }
}

async function preparePhoto({ uri, fileName, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const original = describeFile(new File(uri), fileName)
  const reducedWidth = findReducedWidth({ width, height, sizeBytes: original.sizeBytes })
  if (reducedWidth === null) return original

  const context = ImageManipulator.manipulate(uri).resize({ width: reducedWidth })
  try {
    const image = await context.renderAsync()
    const reduced = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    image.release()
    return describeFile(new File(reduced.uri), fileName)
  } catch {
    // The original is then refused by name, and the other chosen photos are still uploaded.
    return original
  } finally {
    context.release()
  }
}

export const nativeFiles: FileServices = {
  async pickPhotos(maxCount) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied'
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: getSelectionLimit(maxCount),
      orderedSelection: true,
      // The server converts HEIC, which is about half the size of JPEG to send.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    })
    const photos = []
    // One at a time, because a decoded photo takes hundreds of megabytes.
    for (const asset of (assets ?? []).slice(0, maxCount)) photos.push(await preparePhoto(asset))
    return photos
  },

  async pickDocuments({ mimeTypes, allowsMultiple = false }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, copyToCacheDirectory: true })
    return (assets ?? []).map((asset) => describeFile(new File(asset.uri), asset.name))
  },

  findFile(directory, name) {
    const file = new File(openDirectory(directory), name)
    return file.exists ? describeFile(file) : null
  },

  listFiles: (directory) =>
    openDirectory(directory)
      .list()
      .flatMap((entry) => (entry instanceof File ? [describeFile(entry)] : [])),

  copyFile: (source, directory, name) =>
    new File(source.uri).copy(new File(openDirectory(directory), name), { overwrite: true }),

  writeFile(bytes, directory, name) {
    const file = new File(openDirectory(directory), name)
    file.create({ overwrite: true })
    file.write(bytes)
    return describeFile(file)
  },

  async readBytes({ uri }, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    try {
      handle.offset = offset
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },

  deleteFile({ uri }) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },

  appendToForm(form, fieldName, { uri, name }) {
    // React Native streams a part of this shape from disk.
    form.append(fieldName, { uri, name, type: 'application/octet-stream' } as unknown as Blob)
  },
}
