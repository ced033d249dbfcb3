import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/types/files';

import { encodePhoto } from './photo-encoder';
import { deleteIfExists } from './storage-paths';
import { detectFullStorage, moveTemporaryFile } from './storage-writes';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // At quality 1 the picker copies the original instead of encoding it.
  quality: 1,
};
const PICKER_CACHE_DIRECTORY = 'ImagePicker';

async function importPhoto(pickedUri: string): Promise<string> {
  try {
    const path = `imports/${randomUUID()}.jpg`;
    const jpegUri = await detectFullStorage(() => encodePhoto(pickedUri));
    await moveTemporaryFile(jpegUri, path);
    return path;
  } finally {
    deleteIfExists(new File(pickedUri));
  }
}

async function runPicker(
  launchPicker: typeof ImagePicker.launchCameraAsync
): Promise<PhotoPickResult> {
  const result = await detectFullStorage(() => launchPicker(PICKER_OPTIONS));
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', path: await importPhoto(asset.uri) };
}

// Up to Android 9, launchCameraAsync also asks for the storage permission.
function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await runPicker(ImagePicker.launchCameraAsync);
  } catch (error) {
    if (isPermissionRejection(error)) return { status: 'denied' };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  // The system's library picker needs no permission.
  pickPhoto: source =>
    source === 'camera'
      ? takePhoto()
      : runPicker(ImagePicker.launchImageLibraryAsync),

  async takePendingPhoto() {
    try {
      const result = await ImagePicker.getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : null;
      return asset ? await importPhoto(asset.uri) : null;
    } finally {
      // The process that ended could not delete the camera's output file.
      deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY));
    }
  },
};
