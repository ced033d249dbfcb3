import { MemoryFileStore } from '../adapters/memory-file-store';

/** Serves the files in memory through object URLs. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly urlsByPath = new Map<string, string>();

  override getUri(path: string): string {
    const url =
      this.urlsByPath.get(path) ??
      URL.createObjectURL(
        new Blob([Uint8Array.from(this.findBytes(path) ?? [])])
      );
    this.urlsByPath.set(path, url);
    return url;
  }

  override async deleteFile(path: string): Promise<void> {
    this.urlsByPath.delete(path);
    await super.deleteFile(path);
  }
}
