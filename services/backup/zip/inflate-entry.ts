import JSZip from 'jszip';

import {
  OperationCancelledError,
  type OperationMonitor,
} from '../operation-monitor';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  METHOD_DEFLATED,
} from './layout';
import type { ZipEntry } from './read-directory';
import { StreamRunner } from './stream-runner';
import { ZipError } from './zip-error';

const ENTRY_NAME = 'x';

/** jszip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** jszip inflates only the entries of an archive, so this builds one with a single entry. */
function wrapInArchive(compressedBytes: Uint8Array, size: number): Uint8Array {
  const dataOffset = LOCAL_HEADER.length + ENTRY_NAME.length;
  const directoryOffset = dataOffset + compressedBytes.length;
  const endOffset = directoryOffset + CENTRAL_HEADER.length;
  const archive = new Uint8Array(endOffset + END_RECORD.length);

  const localHeader = new DataView(archive.buffer);
  localHeader.setUint32(0, LOCAL_HEADER.signature, true);
  localHeader.setUint16(LOCAL_HEADER.nameLength, ENTRY_NAME.length, true);
  localHeader.setUint8(LOCAL_HEADER.length, ENTRY_NAME.charCodeAt(0));
  archive.set(compressedBytes, dataOffset);

  const header = new DataView(archive.buffer, directoryOffset);
  header.setUint32(0, CENTRAL_HEADER.signature, true);
  header.setUint16(CENTRAL_HEADER.method, METHOD_DEFLATED, true);
  header.setUint32(CENTRAL_HEADER.compressedSize, compressedBytes.length, true);
  header.setUint32(CENTRAL_HEADER.size, size, true);

  const endRecord = new DataView(archive.buffer, endOffset);
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(END_RECORD.entryCount, 1, true);
  endRecord.setUint32(END_RECORD.directorySize, CENTRAL_HEADER.length, true);
  endRecord.setUint32(END_RECORD.directoryOffset, directoryOffset, true);
  return archive;
}

/** Stops as soon as the output exceeds `entry.size`, so a false size cannot exhaust memory. */
export async function inflateEntry(
  entry: ZipEntry,
  compressedBytes: Uint8Array,
  monitor: OperationMonitor
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let inflatedSize = 0;
  try {
    const zip = await JSZip.loadAsync(
      wrapInArchive(compressedBytes, entry.size)
    );
    const file = zip.file(ENTRY_NAME) as StreamableZipObject;
    const stream = file.internalStream('uint8array').on('data', chunk => {
      if (inflatedSize + chunk.length <= entry.size) {
        bytes.set(chunk, inflatedSize);
      }
      inflatedSize += chunk.length;
    });
    await new StreamRunner(stream, monitor).runUntil(
      () => inflatedSize > entry.size
    );
  } catch (error) {
    if (error instanceof OperationCancelledError) throw error;
    throw new ZipError('corrupt', `name=${entry.name}, cause=${String(error)}`);
  }
  if (inflatedSize === entry.size) return bytes;
  throw new ZipError(
    'corrupt',
    `name=${entry.name}, size=${entry.size}, inflatedSize=${inflatedSize}`
  );
}
