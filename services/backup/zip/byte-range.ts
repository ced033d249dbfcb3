import type { RangeReader } from '@/types/files';

import { ZipError } from './zip-error';

/** Reads little-endian fields. A read outside `bytes` throws `ZipError`. */
export class ByteRange {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  getUint16(offset: number): number {
    assertInBounds(offset, 2, this.bytes.length);
    return this.view.getUint16(offset, true);
  }

  getUint32(offset: number): number {
    assertInBounds(offset, 4, this.bytes.length);
    return this.view.getUint32(offset, true);
  }

  getUint64(offset: number): number {
    return this.getUint32(offset) + this.getUint32(offset + 4) * 2 ** 32;
  }

  getSubrange(offset: number, length: number): ByteRange {
    assertInBounds(offset, length, this.bytes.length);
    return new ByteRange(this.bytes.subarray(offset, offset + length));
  }

  assertSignature(signature: number): void {
    if (this.getUint32(0) === signature) return;
    throw new ZipError('corrupt', `expectedSignature=${signature}`);
  }
}

function assertInBounds(offset: number, length: number, size: number): void {
  if (offset + length <= size) return;
  throw new ZipError(
    'corrupt',
    `offset=${offset}, length=${length}, size=${size}`
  );
}

export async function readByteRange(
  reader: RangeReader,
  offset: number,
  length: number
): Promise<ByteRange> {
  assertInBounds(offset, length, reader.size);
  return new ByteRange(await reader.readRange(offset, length));
}
