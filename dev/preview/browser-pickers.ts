import type {
  DocumentPicker,
  FileStore,
  PhotoPicker,
  ShareSheet,
} from '@/types/files';

import { encodeJpeg } from './jpeg';

const MAX_PHOTO_SIDE = 2048;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createPhotoPicker(
  files: FileStore,
  isCameraDenied: boolean
): PhotoPicker {
  return {
    takePendingPhoto: async () => null,
    async pickPhoto(source) {
      if (source === 'camera' && isCameraDenied) return { status: 'denied' };
      const file = await chooseFile('image/*');
      if (!file) return { status: 'cancelled' };
      const image = await createImageBitmap(file);
      const scale = Math.min(
        1,
        MAX_PHOTO_SIDE / Math.max(image.width, image.height)
      );
      const width = Math.round(image.width * scale);
      const height = Math.round(image.height * scale);
      const path = `imports/${crypto.randomUUID()}.jpg`;
      await files.writeFile(
        path,
        await encodeJpeg(width, height, context =>
          context.drawImage(image, 0, 0, width, height)
        )
      );
      return { status: 'picked', path };
    },
  };
}

export function createDocumentPicker(files: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile('*/*');
      if (!file) return null;
      const path = `imports/${crypto.randomUUID()}`;
      await files.writeFile(path, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, path };
    },
  };
}

/** Downloads the file. */
export function createShareSheet(files: FileStore): ShareSheet {
  return {
    async shareFile(path) {
      const href = URL.createObjectURL(
        new Blob([Uint8Array.from(await files.readFile(path))])
      );
      Object.assign(document.createElement('a'), {
        href,
        download: path.split('/').at(-1),
      }).click();
    },
  };
}
