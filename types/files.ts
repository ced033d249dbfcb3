/**
 * `photos` is permanent. `imports` (picked photos and documents) and `exports`
 * are temporary, and are emptied at launch.
 */
export type StorageDirectory = 'photos' | 'imports' | 'exports';

export interface RangeReader {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface AppendWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. A path is `<StorageDirectory>/<file name>`, never absolute,
 * because the iOS container moves between installs. Writes create the
 * directory, replace an existing file, and reject with `StorageFullError` on a
 * full disk.
 */
export interface FileStore {
  /** A URI that an image component can load. Never stored. */
  getUri(path: string): string;
  /** Paths of the files in `directory`; empty when it does not exist. */
  listFiles(directory: StorageDirectory): Promise<string[]>;
  /** `null` when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getAvailableBytes(): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  openReader(path: string): Promise<RangeReader>;
  openWriter(path: string): Promise<AppendWriter>;
  /** Resolves when the file does not exist, too. */
  deleteFile(path: string): Promise<void>;
}

export interface PickedDocument {
  /** The file name that the user knows. */
  name: string;
  /** The `FileStore` path of a copy in `imports`. */
  path: string;
}

export interface DocumentPicker {
  /** `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export type ExportFileType = 'zip' | 'csv';

export interface ShareSheet {
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(path: string, fileType: ExportFileType): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; path: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** A picked photo is a JPEG in `imports` whose longer side is at most 2048 px. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The path of a photo taken while Android had ended the app. Returned once. */
  takePendingPhoto(): Promise<string | null>;
}
