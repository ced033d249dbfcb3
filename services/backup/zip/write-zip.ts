import JSZip from 'jszip';

import { sumBy } from '@/domain/collections';
import type { AppendWriter } from '@/types/files';

import type { OperationMonitor } from '../operation-monitor';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './layout';
import { StreamRunner } from './stream-runner';

export interface ZipSource {
  /** ASCII. */
  name: string;
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

type BytesResolver = (bytes: Uint8Array) => void;

/** The size of the file that `writeZip` writes. */
export function calculateZipSize(sources: readonly ZipSource[]): number {
  const headerBytes = LOCAL_HEADER.length + CENTRAL_HEADER.length;
  return (
    sumBy(sources, ({ name, size }) => headerBytes + 2 * name.length + size) +
    END_RECORD.length
  );
}

/** Each entry's content is a promise, which stays pending until its resolver is called. */
function createZipStream(
  sources: readonly ZipSource[],
  date: Date
): {
  stream: JSZip.JSZipStreamHelper<Uint8Array>;
  resolvers: BytesResolver[];
} {
  const zip = new JSZip();
  const resolvers: BytesResolver[] = [];
  for (const { name } of sources) {
    const content = new Promise<Uint8Array>(resolve => resolvers.push(resolve));
    zip.file(name, content, { date, createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array' });
  // `zip` would otherwise retain every entry's bytes through its promise.
  for (const { name } of sources) zip.remove(name);
  return { stream, resolvers };
}

/** Writes uncompressed entries, with only one of them in memory at a time. */
export async function writeZip(
  writer: AppendWriter,
  sources: readonly ZipSource[],
  date: Date,
  monitor: OperationMonitor
): Promise<void> {
  const { stream, resolvers } = createZipStream(sources, date);
  const runner = new StreamRunner(stream, monitor);
  const chunks: Uint8Array[] = [];
  stream.on('data', chunk => chunks.push(chunk));

  const totalSize = calculateZipSize(sources);
  let writtenSize = 0;
  async function appendChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) {
      await writer.append(chunk);
      writtenSize += chunk.length;
      await monitor.yieldOrCancel();
    }
    monitor.reportProgress(writtenSize, totalSize);
  }

  for (const source of sources) {
    // Removed from the list, because a resolver retains its promise.
    resolvers.shift()?.(await source.readBytes());
    // jszip emits an entry once it has the CRC of the whole content.
    await runner.runUntil(() => chunks.length > 0);
    await appendChunks();
  }
  await runner.runUntil();
  await appendChunks();
}
