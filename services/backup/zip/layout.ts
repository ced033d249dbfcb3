// The records of the zip format (PKWARE's APPNOTE.TXT, section 4.3): each
// one's signature, fixed length and field offsets. Integers are little-endian.

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  nameLength: 26,
  extraLength: 28,
};

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
  commentLength: 20,
};

export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  length: 20,
  endRecordOffset: 8,
};

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  length: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
