import { mockDisk, Paths } from './expo-file-system';

// A mock image file holds this record as JSON.
export interface MockImage {
  width: number;
  height: number;
  format: string;
  compress?: number;
}

export function encodeImage(image: MockImage) {
  return Uint8Array.from(Buffer.from(JSON.stringify(image)));
}

export function decodeImage(bytes: Uint8Array): MockImage {
  return JSON.parse(Buffer.from(bytes).toString());
}

export const unreleasedObjects = new Set<object>();

class SharedObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  release() {
    unreleasedObjects.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(
    readonly width: number,
    readonly height: number
  ) {
    super();
  }

  async saveAsync(options: { format: string; compress: number }) {
    const { width, height } = this;
    const uri = `${Paths.cache.uri}/ImageManipulator/output.jpg`;
    const bytes = encodeImage({ width, height, ...options });
    if (bytes.length > mockDisk.freeBytes)
      throw new Error('Image write failed');
    return { uri: mockDisk.addFile(uri, bytes), width, height };
  }
}

class Context extends SharedObject {
  private size: { width: number; height: number } | undefined;

  constructor(private readonly uri: string) {
    super();
  }

  /** Scales up as well as down. */
  resize(size: { width: number; height: number }) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    const { width, height } =
      this.size ?? decodeImage(mockDisk.readFile(this.uri));
    if (width < 1 || height < 1)
      throw new Error('width and height must be > 0');
    return new ImageRef(width, height);
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: (uri: string) => new Context(uri),
};
