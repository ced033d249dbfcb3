// The parts of expo-file-system that the adapters use, with the failure modes
// of its Swift and Kotlin sources.

const DEFAULT_CAPACITY_BYTES = 1024 ** 3;

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class MockDisk {
  files = new Map<string, Uint8Array>();
  directories = new Set<string>();
  containerUri = '';
  capacityBytes = 0;
  /** Counted as available but not writable, as on Android. */
  reservedBytes = 0;
  noSpaceMessage = '';
  openHandleCount = 0;

  reset() {
    this.files.clear();
    this.directories.clear();
    this.containerUri = 'file:///containers/A';
    this.capacityBytes = DEFAULT_CAPACITY_BYTES;
    this.reservedBytes = 0;
    this.noSpaceMessage = 'The file could not be saved';
    this.openHandleCount = 0;
  }

  get freeBytes() {
    return [...this.files.values()].reduce(
      (freeBytes, bytes) => freeBytes - bytes.length,
      this.capacityBytes
    );
  }

  listUris() {
    return [...this.files.keys()];
  }

  /** Adds a file and its directory, as another native module would. */
  addFile(uri: string, bytes: Uint8Array) {
    this.directories.add(getParentUri(uri));
    this.writeFile(uri, bytes);
    return uri;
  }

  readFile(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`File does not exist: uri=${uri}`);
    return bytes;
  }

  /** On a full disk, writes the bytes that fit and then throws. */
  writeFile(uri: string, bytes: Uint8Array) {
    if (!this.directories.has(getParentUri(uri))) {
      throw new Error(`Parent directory does not exist: uri=${uri}`);
    }
    this.files.delete(uri);
    const { freeBytes } = this;
    this.files.set(uri, bytes.slice(0, freeBytes));
    if (bytes.length > freeBytes) throw new Error(this.noSpaceMessage);
  }

  moveContainer(containerUri: string) {
    const rebaseUri = (uri: string) =>
      uri.replace(this.containerUri, containerUri);
    this.files = new Map(
      [...this.files].map(([uri, bytes]) => [rebaseUri(uri), bytes])
    );
    this.directories = new Set([...this.directories].map(rebaseUri));
    this.containerUri = containerUri;
  }
}

export const mockDisk = new MockDisk();

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class FileHandle {
  offset = 0;

  constructor(
    private readonly uri: string,
    private readonly mode: string
  ) {
    mockDisk.readFile(uri);
    mockDisk.openHandleCount += 1;
  }

  readBytes(length: number) {
    if (this.mode !== 'r') throw new Error('File opened write-only');
    const bytes = mockDisk
      .readFile(this.uri)
      .slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array) {
    if (this.mode !== 'w') throw new Error('File opened read-only');
    const previousBytes = mockDisk.readFile(this.uri);
    const content = new Uint8Array(
      Math.max(previousBytes.length, this.offset + bytes.length)
    );
    content.set(previousBytes);
    content.set(bytes, this.offset);
    mockDisk.writeFile(this.uri, content);
    this.offset += bytes.length;
  }

  close() {
    mockDisk.openHandleCount -= 1;
  }
}

class FileSystemEntry {
  uri: string;

  constructor(base: string | FileSystemEntry, ...names: string[]) {
    const baseUri = typeof base === 'string' ? base : base.uri;
    this.uri = [baseUri, ...names.map(encodeURIComponent)].join('/');
  }

  get name() {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }
}

export class Directory extends FileSystemEntry {
  get exists() {
    return mockDisk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory exists');
    mockDisk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('Directory does not exist');
    return mockDisk
      .listUris()
      .filter(uri => getParentUri(uri) === this.uri)
      .map(uri => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
    mockDisk.directories.delete(this.uri);
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return mockDisk.files.has(this.uri);
  }

  get size() {
    return mockDisk.files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  create() {
    if (this.exists) throw new Error('File exists');
    mockDisk.writeFile(this.uri, new Uint8Array());
  }

  open(mode: string) {
    return new FileHandle(this.uri, mode);
  }

  async bytes() {
    return mockDisk.readFile(this.uri);
  }

  async copy(target: File) {
    await Promise.resolve();
    if (target.exists) throw new Error('Destination exists');
    mockDisk.writeFile(target.uri, mockDisk.readFile(this.uri));
  }

  async move(target: File) {
    const bytes = await this.bytes();
    target.create();
    this.delete();
    mockDisk.writeFile(target.uri, bytes);
    this.uri = target.uri;
  }

  delete() {
    if (!mockDisk.files.delete(this.uri))
      throw new Error('File does not exist');
  }
}

export const Paths = {
  get document() {
    return new Directory(mockDisk.containerUri, 'Documents');
  },
  get cache() {
    return new Directory(mockDisk.containerUri, 'Caches');
  },
  get availableDiskSpace() {
    return mockDisk.freeBytes + mockDisk.reservedBytes;
  },
};
