export const PHOTO_BYTES = Uint8Array.from([
  0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9,
]);

export class FakePhotoPicker {
  /** `picked`, `cancelled` or `denied`. */
  nextStatus = 'picked';
  pendingPhotoPath = null;
  private pickCount = 0;

  constructor(private readonly files) {}

  async pickPhoto() {
    if (this.nextStatus !== 'picked') return { status: this.nextStatus };
    const path = `imports/photo-${++this.pickCount}.jpg`;
    await this.files.writeFile(path, PHOTO_BYTES);
    return { status: 'picked', path };
  }

  async takePendingPhoto() {
    const path = this.pendingPhotoPath;
    this.pendingPhotoPath = null;
    return path;
  }
}

export class FakeDocumentPicker {
  /** `{ name, bytes }`, or `null` to cancel. */
  nextDocument = null;
  private pickCount = 0;

  constructor(private readonly files) {}

  async pickDocument() {
    if (!this.nextDocument) return null;
    const path = `imports/document-${++this.pickCount}`;
    await this.files.writeFile(path, this.nextDocument.bytes);
    return { name: this.nextDocument.name, path };
  }
}

export class FakeShareSheet {
  /** `{ name, fileType, bytes }` for each call. */
  sharedFiles = [];

  constructor(private readonly files) {}

  async shareFile(path, fileType) {
    const bytes = await this.files.readFile(path);
    this.sharedFiles.push({ name: path.split('/').at(-1), fileType, bytes });
  }
}

export class FakeDatePicker {
  presentation = 'dialog';
  /** Local times, such as `2027-03-01T09:00`, answered in order. None cancels. */
  nextValues = [];

  async openDialog() {
    const value = this.nextValues.shift();
    return value ? new Date(value) : null;
  }
}
