import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { StorageFullError } from '@/types/errors';
import type {
  AppendWriter,
  FileStore,
  RangeReader,
  StorageDirectory,
} from '@/types/files';

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

function rethrowWriteError(error: unknown): never {
  if (!hasErrorCode(error, 'ENOSPC')) throw error;
  throw new StorageFullError('Write failed: code=ENOSPC', { cause: error });
}

/** Real files under `rootDirectory`, for the tools and the benchmark. */
export class NodeFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  async listFiles(directory: StorageDirectory): Promise<string[]> {
    const names = await fs
      .readdir(this.resolvePath(directory))
      .catch(ignoreMissingFile);
    return (names ?? []).map(name => `${directory}/${name}`);
  }

  async getFileSize(path: string): Promise<number | null> {
    const stats = await fs
      .stat(this.resolvePath(path))
      .catch(ignoreMissingFile);
    return stats && stats.size;
  }

  async getAvailableBytes(): Promise<number> {
    const { bavail, bsize } = await fs.statfs(this.rootDirectory);
    return bavail * bsize;
  }

  async readFile(path: string): Promise<Uint8Array> {
    const { buffer, byteOffset, length } = await fs.readFile(
      this.resolvePath(path)
    );
    // A plain array, as on a phone: jszip converts a Buffer one byte at a time.
    return new Uint8Array(buffer, byteOffset, length);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const target = await this.prepareTarget(path);
    await fs.writeFile(target, bytes).catch(rethrowWriteError);
  }

  copyFile(sourcePath: string, targetPath: string): Promise<void> {
    return this.copyExternalFile(this.resolvePath(sourcePath), targetPath);
  }

  /** `systemPath` is a path in the computer's file system. */
  async copyExternalFile(
    systemPath: string,
    targetPath: string
  ): Promise<void> {
    const target = await this.prepareTarget(targetPath);
    await fs.copyFile(systemPath, target).catch(rethrowWriteError);
  }

  async openReader(path: string): Promise<RangeReader> {
    const handle = await fs.open(this.resolvePath(path), 'r');
    return {
      size: (await handle.stat()).size,
      async readRange(offset, length) {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      },
      close: () => handle.close(),
    };
  }

  async openWriter(path: string): Promise<AppendWriter> {
    const handle = await fs.open(await this.prepareTarget(path), 'w');
    return {
      append: bytes => handle.appendFile(bytes).catch(rethrowWriteError),
      close: () => handle.close(),
    };
  }

  deleteFile(path: string): Promise<void> {
    return fs.rm(this.resolvePath(path), { force: true });
  }

  private resolvePath(path: string): string {
    return join(this.rootDirectory, path);
  }

  private async prepareTarget(path: string): Promise<string> {
    const target = this.resolvePath(path);
    await fs.mkdir(dirname(target), { recursive: true });
    return target;
  }
}
