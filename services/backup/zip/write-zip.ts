import JSZip from 'jszip';

import { sumBy } from '@/domain/collections';
import type { AppendWriter } from '@/types/files';
import { concatenateChunks } from '../../bytes';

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
  return { stream, resolvers };
}

/** Writes uncompressed entries, with only a few of them in memory at a time. */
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
  const takeOutput = (): Uint8Array => concatenateChunks(chunks.splice(0));

  const totalSize = calculateZipSize(sources);
  let writtenSize = 0;
  async function appendOutput(bytes: Uint8Array): Promise<void> {
    if (bytes.length === 0) return;
    await writer.append(bytes);
    writtenSize += bytes.length;
    monitor.reportProgress(writtenSize, totalSize);
  }

  // A long-lived promise keeps its value in memory until a full garbage
  // collection, so all of them get a view of this one buffer.
  const sharedBuffer = new Uint8Array(
    sources.reduce((maximum, { size }) => Math.max(maximum, size), 0)
  );
  let content = await sources[0]?.readBytes();
  for (let nextIndex = 1; content; nextIndex += 1) {
    // Taken first, because the previous entry's chunks are views of the buffer.
    const output = takeOutput();
    sharedBuffer.set(content);
    resolvers[nextIndex - 1]?.(sharedBuffer.subarray(0, content.length));
    // Reads the next entry and writes the previous one while jszip calculates
    // this one's CRC, after which it emits the whole entry.
    [content] = await Promise.all([
      sources[nextIndex]?.readBytes(),
      appendOutput(output),
      runner.runUntil(() => chunks.length > 0),
    ]);
  }
  await runner.runUntil();
  await appendOutput(takeOutput());
}
