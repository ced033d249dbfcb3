import { concatenateChunks } from '@/services/bytes';
import type {
  AppendWriter,
  FileStore,
  RangeReader,
  StorageDirectory,
} from '@/types/files';

/** Files in memory, for the preview and the tests. */
export class MemoryFileStore implements FileStore {
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  getUri(path: string): string {
    return `file:///documents/${path}`;
  }

  async listFiles(directory: StorageDirectory): Promise<string[]> {
    return [...this.chunksByPath.keys()].filter(path =>
      path.startsWith(`${directory}/`)
    );
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.findBytes(path)?.length ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    return Number.MAX_SAFE_INTEGER;
  }

  async readFile(path: string): Promise<Uint8Array> {
    const bytes = this.findBytes(path);
    if (!bytes) throw new Error(`File not found: path=${path}`);
    return bytes;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const writer = await this.openWriter(path);
    await writer.append(bytes);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeFile(targetPath, await this.readFile(sourcePath));
  }

  async openReader(path: string): Promise<RangeReader> {
    const bytes = await this.readFile(path);
    return {
      size: bytes.length,
      readRange: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => undefined,
    };
  }

  async openWriter(path: string): Promise<AppendWriter> {
    const chunks: Uint8Array[] = [];
    this.chunksByPath.set(path, chunks);
    return {
      append: async bytes => {
        chunks.push(Uint8Array.from(bytes));
      },
      close: async () => undefined,
    };
  }

  async deleteFile(path: string): Promise<void> {
    this.chunksByPath.delete(path);
  }

  protected findBytes(path: string): Uint8Array | null {
    const chunks = this.chunksByPath.get(path);
    return chunks ? concatenateChunks(chunks) : null;
  }
}
