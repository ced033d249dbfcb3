import * as ImagePicker from 'expo-image-picker';

import { fileStore } from '@/platform/file-store';
import { photoPicker } from '@/platform/photo-picker';
import { StorageFullError } from '@/types/errors';

import { mockDisk, Paths } from './mocks/expo-file-system';
import {
  decodeImage,
  encodeImage,
  unreleasedObjects,
} from './mocks/expo-image-manipulator';

jest.mock('expo-file-system', () =>
  jest.requireActual('./mocks/expo-file-system')
);
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('./mocks/expo-image-manipulator')
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const PHOTO_PATH = 'imports/uuid.jpg';

function createPickerResult(bytes: Uint8Array) {
  const uri = mockDisk.addFile(
    `${Paths.cache.uri}/ImagePicker/picked.heic`,
    bytes
  );
  // The picker reports 0 when the system does not provide the size.
  return { canceled: false as const, assets: [{ uri, width: 0, height: 0 }] };
}

function createPhotoResult(width = 4032, height = 3024) {
  return createPickerResult(encodeImage({ width, height, format: 'heic' }));
}

function setCameraPermission(granted: boolean) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);
}

async function readImportedPhoto() {
  return decodeImage(await fileStore.readFile(PHOTO_PATH));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.reset();
  unreleasedObjects.clear();
});

describe('library', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2049, 2049, 2048, 2048],
    [2048, 1000, 2048, 1000],
    [640, 480, 640, 480],
    [10000, 2, 2048, 1],
  ])(
    'stores %i × %i px as %i × %i px',
    async (width, height, expectedWidth, expectedHeight) => {
      picker.launchImageLibraryAsync.mockResolvedValue(
        createPhotoResult(width, height)
      );

      await photoPicker.pickPhoto('library');

      expect(await readImportedPhoto()).toMatchObject({
        width: expectedWidth,
        height: expectedHeight,
      });
    }
  );

  it('encodes a small HEIC photo as JPEG', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      createPhotoResult(640, 480)
    );

    await photoPicker.pickPhoto('library');

    expect(await readImportedPhoto()).toMatchObject({
      format: 'jpeg',
      compress: 0.8,
    });
  });

  it('picks without the camera permission', async () => {
    setCameraPermission(false);
    picker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult());

    expect(await photoPicker.pickPhoto('library')).toEqual({
      status: 'picked',
      path: PHOTO_PATH,
    });
  });

  it('reports a cancellation', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await photoPicker.pickPhoto('library')).toEqual({
      status: 'cancelled',
    });
  });

  it('leaves no temporary file or native bitmap', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult());

    await photoPicker.pickPhoto('library');

    expect(mockDisk.listUris()).toEqual([fileStore.getUri(PHOTO_PATH)]);
    expect(unreleasedObjects.size).toBe(0);
  });

  it('leaves no temporary file or native bitmap when decoding fails', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      createPickerResult(Uint8Array.of(0))
    );

    await expect(photoPicker.pickPhoto('library')).rejects.toThrow();

    expect(mockDisk.listUris()).toEqual([]);
    expect(unreleasedObjects.size).toBe(0);
  });

  it('rejects with StorageFullError when the JPEG cannot fit', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult());
    mockDisk.capacityBytes -= mockDisk.freeBytes;

    await expect(photoPicker.pickPhoto('library')).rejects.toThrow(
      StorageFullError
    );
  });
});

describe('camera', () => {
  it('returns the photo when the permission is granted', async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockResolvedValue(createPhotoResult());

    expect(await photoPicker.pickPhoto('camera')).toEqual({
      status: 'picked',
      path: PHOTO_PATH,
    });
  });

  it('does not open when the permission is denied', async () => {
    setCameraPermission(false);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a denied storage permission on Android 9', async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      })
    );

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('rejects when the device has no camera', async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockRejectedValue(
      new Error('Camera not available')
    );

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(
      'Camera not available'
    );
  });
});

describe('pending photo', () => {
  it('imports the photo taken while the process was ended', async () => {
    picker.getPendingResultAsync.mockResolvedValue(createPhotoResult());

    expect(await photoPicker.takePendingPhoto()).toBe(PHOTO_PATH);
    expect(await readImportedPhoto()).toMatchObject({ width: 2048 });
  });

  it("deletes the camera's output file", async () => {
    mockDisk.addFile(
      `${Paths.cache.uri}/ImagePicker/camera.jpg`,
      Uint8Array.of(1)
    );
    picker.getPendingResultAsync.mockResolvedValue(createPhotoResult());

    await photoPicker.takePendingPhoto();

    expect(mockDisk.listUris()).toEqual([fileStore.getUri(PHOTO_PATH)]);
  });

  it.each([null, { code: 'ERR_PICKER', message: 'Failed' }])(
    'returns null for the result %j',
    async result => {
      picker.getPendingResultAsync.mockResolvedValue(result);

      expect(await photoPicker.takePendingPhoto()).toBeNull();
    }
  );
});
