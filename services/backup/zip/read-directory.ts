// jszip needs a whole archive in memory to read it, so this module locates the
// entries and `read-entry.ts` reads them one at a time.
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from '@/domain/backup/format';
import type { RangeReader } from '@/types/files';

import type { OperationMonitor } from '../operation-monitor';
import { readByteRange, type ByteRange } from './byte-range';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './layout';
import { ZipError } from './zip-error';

export interface ZipEntry {
  name: string;
  method: number;
  crc32: number;
  compressedSize: number;
  /** The inflated size that the archive declares. */
  size: number;
  localHeaderOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  offset: number;
  size: number;
}

const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 512;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
/** In a 32-bit field, means that the value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const UNSAFE_NAME_PATTERN = /^\/|(^|\/)\.\.(\/|$)/;

const nameDecoder = new TextDecoder();

/** Windows tools write backslashes, against the specification. */
function decodeEntryName(range: ByteRange): string {
  return nameDecoder.decode(range.bytes).replace(/\\/g, '/');
}

/** The end record is followed only by its comment. */
function findEndRecordOffset(tail: ByteRange): number | null {
  const lastOffset = tail.bytes.length - END_RECORD.length;
  for (let offset = lastOffset; offset >= 0; offset -= 1) {
    if (
      tail.getUint32(offset) === END_RECORD.signature &&
      offset + tail.getUint16(offset + END_RECORD.commentLength) <= lastOffset
    ) {
      return offset;
    }
  }
  return null;
}

async function hasZipSignature(reader: RangeReader): Promise<boolean> {
  if (reader.size < 4) return false;
  const head = await readByteRange(reader, 0, 4);
  return head.getUint32(0) === LOCAL_HEADER.signature;
}

async function locateZip64Directory(
  reader: RangeReader,
  endRecordOffset: number
): Promise<DirectoryLocation> {
  const record = await readByteRange(
    reader,
    endRecordOffset,
    ZIP64_END_RECORD.length
  );
  record.assertSignature(ZIP64_END_RECORD.signature);
  return {
    entryCount: record.getUint64(ZIP64_END_RECORD.entryCount),
    offset: record.getUint64(ZIP64_END_RECORD.directoryOffset),
    size: record.getUint64(ZIP64_END_RECORD.directorySize),
  };
}

async function locateDirectory(
  reader: RangeReader
): Promise<DirectoryLocation> {
  const tailLength = Math.min(
    reader.size,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES
  );
  const tail = await readByteRange(
    reader,
    reader.size - tailLength,
    tailLength
  );
  const endOffset = findEndRecordOffset(tail);
  if (endOffset === null) {
    const code = (await hasZipSignature(reader)) ? 'truncated' : 'notZip';
    throw new ZipError(code, `no end record in size=${reader.size}`);
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (
    locatorOffset >= 0 &&
    tail.getUint32(locatorOffset) === ZIP64_LOCATOR.signature
  ) {
    return locateZip64Directory(
      reader,
      tail.getUint64(locatorOffset + ZIP64_LOCATOR.endRecordOffset)
    );
  }
  return {
    entryCount: tail.getUint16(endOffset + END_RECORD.entryCount),
    offset: tail.getUint32(endOffset + END_RECORD.directoryOffset),
    size: tail.getUint32(endOffset + END_RECORD.directorySize),
  };
}

function findZip64Field(extraFields: ByteRange): ByteRange {
  for (let offset = 0; ;) {
    const length = extraFields.getUint16(offset + 2);
    if (extraFields.getUint16(offset) === ZIP64_EXTRA_ID) {
      return extraFields.getSubrange(offset + 4, length);
    }
    offset += 4 + length;
  }
}

function parseEntry(header: ByteRange): ZipEntry {
  header.assertSignature(CENTRAL_HEADER.signature);
  const nameLength = header.getUint16(CENTRAL_HEADER.nameLength);
  const name = decodeEntryName(
    header.getSubrange(CENTRAL_HEADER.length, nameLength)
  );
  if (header.getUint16(CENTRAL_HEADER.flags) & ENCRYPTED_FLAG) {
    throw new ZipError('encrypted', `name=${name}`);
  }

  let zip64ValueCount = 0;
  function readExtendedValue(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset);
    if (value !== ZIP64_MARKER) return value;
    const extraFields = header.getSubrange(
      CENTRAL_HEADER.length + nameLength,
      header.getUint16(CENTRAL_HEADER.extraLength)
    );
    return findZip64Field(extraFields).getUint64(8 * zip64ValueCount++);
  }

  return {
    name,
    method: header.getUint16(CENTRAL_HEADER.method),
    crc32: header.getUint32(CENTRAL_HEADER.crc32),
    // In the order of the ZIP64 extra field.
    size: readExtendedValue(CENTRAL_HEADER.size),
    compressedSize: readExtendedValue(CENTRAL_HEADER.compressedSize),
    localHeaderOffset: readExtendedValue(CENTRAL_HEADER.localHeaderOffset),
  };
}

function getHeaderLength(directory: ByteRange, offset: number): number {
  return (
    CENTRAL_HEADER.length +
    directory.getUint16(offset + CENTRAL_HEADER.nameLength) +
    directory.getUint16(offset + CENTRAL_HEADER.extraLength) +
    directory.getUint16(offset + CENTRAL_HEADER.commentLength)
  );
}

/** Returns the file entries by name, without directory entries. */
export async function readZipDirectory(
  reader: RangeReader,
  monitor: OperationMonitor
): Promise<Map<string, ZipEntry>> {
  if (reader.size > MAX_ARCHIVE_BYTES) {
    throw new ZipError('archiveTooLarge', `size=${reader.size}`);
  }
  const { entryCount, offset, size } = await locateDirectory(reader);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ZipError('tooManyEntries', `entryCount=${entryCount}`);
  }
  if (size > MAX_DIRECTORY_BYTES) {
    throw new ZipError('corrupt', `directorySize=${size}`);
  }

  const directory = await readByteRange(reader, offset, size);
  const entriesByName = new Map<string, ZipEntry>();
  let headerOffset = 0;
  let inflatedSize = 0;
  for (let index = 0; index < entryCount; index += 1) {
    await monitor.yieldOrCancel();
    const headerLength = getHeaderLength(directory, headerOffset);
    const entry = parseEntry(directory.getSubrange(headerOffset, headerLength));
    headerOffset += headerLength;
    inflatedSize += entry.size;
    if (UNSAFE_NAME_PATTERN.test(entry.name)) {
      throw new ZipError('unsafeName', `name=${entry.name}`);
    }
    if (entriesByName.has(entry.name)) {
      throw new ZipError('duplicateName', `name=${entry.name}`);
    }
    if (!entry.name.endsWith('/')) entriesByName.set(entry.name, entry);
  }
  if (inflatedSize > MAX_ARCHIVE_BYTES) {
    throw new ZipError('archiveTooLarge', `inflatedSize=${inflatedSize}`);
  }
  return entriesByName;
}
