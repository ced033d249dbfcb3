import { MemoryFileStore } from '@/dev/adapters/memory-file-store';
import { StorageFullError } from '@/types/errors';

export class FakeFileStore extends MemoryFileStore {
  /** Each write uses some up; a write that does not fit leaves an empty or partial file. */
  availableBytes = Number.MAX_SAFE_INTEGER;

  async getAvailableBytes() {
    return this.availableBytes;
  }

  async openWriter(path) {
    const writer = await super.openWriter(path);
    return {
      ...writer,
      append: async bytes => {
        if (bytes.length > this.availableBytes) {
          throw new StorageFullError(`Write failed: path=${path}`);
        }
        this.availableBytes -= bytes.length;
        await writer.append(bytes);
      },
    };
  }
}
