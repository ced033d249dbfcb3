import { File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/files';

import { deleteIfExists, resolveDirectory, resolveFile } from './storage-paths';
import { detectFullStorage, replaceFile } from './storage-writes';

// On Android, File.write can stop early on a full disk without an error. A
// FileHandle writes everything or throws.
function createFileWithBytes(file: File, bytes: Uint8Array): void {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  getUri: path => resolveFile(path).uri,

  async listFiles(directoryName) {
    const directory = resolveDirectory(directoryName);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter(entry => entry instanceof File)
      .map(file => `${directoryName}/${file.name}`);
  },

  async getFileSize(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },

  async getAvailableBytes() {
    return Paths.availableDiskSpace;
  },

  async readFile(path) {
    return resolveFile(path).bytes();
  },

  writeFile: (path, bytes) =>
    replaceFile(path, bytes.length, target =>
      createFileWithBytes(target, bytes)
    ),

  async copyFile(sourcePath, targetPath) {
    const source = resolveFile(sourcePath);
    await replaceFile(targetPath, source.size, target => source.copy(target));
  },

  async openReader(path) {
    const file = resolveFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    await replaceFile(path, 0, target => target.create());
    // iOS reports a failed create() only here.
    const handle = await detectFullStorage(() =>
      resolveFile(path).open(FileMode.WriteOnly)
    );
    return {
      append: bytes => detectFullStorage(() => handle.writeBytes(bytes)),
      close: async () => handle.close(),
    };
  },

  async deleteFile(path) {
    deleteIfExists(resolveFile(path));
  },
};
