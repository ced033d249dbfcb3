import { buf as calculateCrc32 } from 'crc-32';
import { deflateRawSync } from 'node:zlib';

function encodeIntegers(...fields) {
  return Buffer.concat(
    fields.map(([length, value]) => {
      const bytes = Buffer.alloc(length);
      bytes.writeUIntLE(value, 0, length);
      return bytes;
    })
  );
}

/**
 * Writes what a zip library would refuse to: any names, and false sizes. An
 * entry is `{ name, content, isDeflated?, declaredSize? }`.
 */
export function buildZip(entries, { comment = '' } = {}) {
  const records = [];
  const directory = [];
  let offset = 0;
  for (const { name, content, isDeflated, declaredSize } of entries) {
    const bytes = Buffer.from(content);
    const data = isDeflated ? deflateRawSync(bytes) : bytes;
    const nameBytes = Buffer.from(name);
    const sharedFields = encodeIntegers(
      [2, 20],
      [2, 0],
      [2, isDeflated ? 8 : 0],
      [4, 0],
      [4, calculateCrc32(bytes) >>> 0],
      [4, data.length],
      [4, declaredSize ?? bytes.length],
      [2, nameBytes.length],
      [2, 0]
    );
    const record = Buffer.concat([
      encodeIntegers([4, 0x04034b50]),
      sharedFields,
      nameBytes,
      data,
    ]);
    directory.push(
      encodeIntegers([4, 0x02014b50], [2, 20]),
      sharedFields,
      encodeIntegers([6, 0], [4, 0], [4, offset]),
      nameBytes
    );
    records.push(record);
    offset += record.length;
  }
  const directoryBytes = Buffer.concat(directory);
  const endRecord = encodeIntegers(
    [4, 0x06054b50],
    [4, 0],
    [2, entries.length],
    [2, entries.length],
    [4, directoryBytes.length],
    [4, offset],
    [2, comment.length]
  );
  return Uint8Array.from(
    Buffer.concat([...records, directoryBytes, endRecord, Buffer.from(comment)])
  );
}
