import { buf as calculateCrc32 } from 'crc-32';

import type { RangeReader } from '@/types/files';

import type { OperationMonitor } from '../operation-monitor';
import { readByteRange } from './byte-range';
import { inflateEntry } from './inflate-entry';
import { LOCAL_HEADER, METHOD_DEFLATED, METHOD_STORED } from './layout';
import type { ZipEntry } from './read-directory';
import { ZipError } from './zip-error';

const CRC_BLOCK_BYTES = 256 * 1024;

/** No encoder expands its input by this much. */
function getMaxDeflatedSize(size: number): number {
  return 2 * size + 1024;
}

async function readCompressedBytes(
  reader: RangeReader,
  { localHeaderOffset, compressedSize }: ZipEntry
): Promise<Uint8Array> {
  const header = await readByteRange(
    reader,
    localHeaderOffset,
    LOCAL_HEADER.length
  );
  header.assertSignature(LOCAL_HEADER.signature);
  const dataOffset =
    localHeaderOffset +
    LOCAL_HEADER.length +
    header.getUint16(LOCAL_HEADER.nameLength) +
    header.getUint16(LOCAL_HEADER.extraLength);
  return (await readByteRange(reader, dataOffset, compressedSize)).bytes;
}

/** Returns exactly `entry.size` bytes, without checking their CRC. */
export async function readZipEntry(
  reader: RangeReader,
  entry: ZipEntry,
  monitor: OperationMonitor
): Promise<Uint8Array> {
  const { name, method, size, compressedSize } = entry;
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new ZipError('unsupportedMethod', `name=${name}, method=${method}`);
  }
  const isStored = method === METHOD_STORED;
  if (
    isStored
      ? compressedSize !== size
      : compressedSize > getMaxDeflatedSize(size)
  ) {
    throw new ZipError(
      'corrupt',
      `name=${name}, size=${size}, compressedSize=${compressedSize}`
    );
  }
  const bytes = await readCompressedBytes(reader, entry);
  return isStored ? bytes : inflateEntry(entry, bytes, monitor);
}

/** `readZipEntry` with a size limit and the CRC check. */
export async function readVerifiedZipEntry(
  reader: RangeReader,
  entry: ZipEntry,
  maxBytes: number,
  monitor: OperationMonitor
): Promise<Uint8Array> {
  if (entry.size > maxBytes) {
    throw new ZipError(
      'entryTooLarge',
      `name=${entry.name}, size=${entry.size}`
    );
  }
  const bytes = await readZipEntry(reader, entry, monitor);
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CRC_BLOCK_BYTES) {
    await monitor.yieldOrCancel();
    const block = bytes.subarray(offset, offset + CRC_BLOCK_BYTES);
    crc32 = calculateCrc32(block, crc32);
  }
  if (crc32 >>> 0 === entry.crc32) return bytes;
  throw new ZipError('corrupt', `name=${entry.name}, CRC mismatch`);
}
