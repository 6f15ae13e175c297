// Reads a ZIP by its central directory. fflate's streaming reader looks for signatures among
// stored bytes instead, and can silently cut a file short.
import { Inflate, strFromU8 } from 'fflate';
import { checksumOf, type Checksum } from './checksum';
import type { Pace } from './pace';
import { LIMITS, Refusal } from './refusal';

export interface ByteSource {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface ZipEntry extends Checksum {
  name: string;
  method: number;
  encrypted: boolean;
  packedSize: number;
  offset: number;
}

const SIGNATURE = { file: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, locator: 0x07064b50 };
const LENGTH = { file: 30, entry: 46, end: 22, locator: 20, end64: 56, longestComment: 0xffff };
const METHOD = { stored: 0, deflated: 8 };
/** A field with this value has its real one in the ZIP64 record. */
const SEE_ZIP64 = 0xffffffff;
/** More than the longest path and the extra fields that any zip tool gives an entry. */
const MOST_BYTES_PER_ENTRY = 512;

interface Fields {
  bytes: Uint8Array;
  u16: (at: number) => number;
  u32: (at: number) => number;
  u64: (at: number) => number;
}

async function fieldsAt(source: ByteSource, offset: number, length: number): Promise<Fields> {
  if (offset + length > source.size) throw new Refusal('altered');
  const bytes = await source.read(offset, length);
  const u16 = (at: number): number => (bytes[at] ?? 0) + (bytes[at + 1] ?? 0) * 2 ** 8;
  const u32 = (at: number): number => u16(at) + u16(at + 2) * 2 ** 16;
  return { bytes, u16, u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function findDirectory(source: ByteSource): Promise<[length: number, offset: number]> {
  const length = Math.min(source.size, LENGTH.locator + LENGTH.end + LENGTH.longestComment);
  const tail = await fieldsAt(source, source.size - length, length);
  let at = length - LENGTH.end;
  const isEnd = (): boolean =>
    tail.u32(at) === SIGNATURE.end && at + LENGTH.end + tail.u16(at + 20) <= length;
  while (at >= 0 && !isEnd()) at -= 1;
  if (at < 0) {
    const head = await fieldsAt(source, 0, Math.min(4, source.size));
    throw new Refusal(source.size === 0 || head.u32(0) === SIGNATURE.file ? 'cutShort' : 'notOurs');
  }
  if (tail.u32(at - LENGTH.locator) !== SIGNATURE.locator) {
    return [tail.u32(at + 12), tail.u32(at + 16)];
  }
  const end = await fieldsAt(source, tail.u64(at - LENGTH.locator + 8), LENGTH.end64);
  return [end.u64(40), end.u64(48)];
}

function parseEntry({ bytes, u16, u32, u64 }: Fields, at: number): [entry: ZipEntry, next: number] {
  const nameEnd = at + LENGTH.entry + u16(at + 28);
  const extraEnd = nameEnd + u16(at + 30);
  let zip64 = nameEnd;
  while (zip64 < extraEnd && u16(zip64) !== 1) zip64 += 4 + u16(zip64 + 2);
  let wide = zip64 - 4;
  const field = (offset: number): number =>
    u32(at + offset) === SEE_ZIP64 ? u64((wide += 8)) : u32(at + offset);

  const entry = {
    name: strFromU8(bytes.subarray(at + LENGTH.entry, nameEnd), true).replace(/\\/g, '/'),
    encrypted: u16(at + 8) % 2 === 1,
    method: u16(at + 10),
    crc: u32(at + 16),
    // In the order of the ZIP64 record.
    size: field(24),
    packedSize: field(20),
    offset: field(42),
  };
  return [entry, extraEnd + u16(at + 32)];
}

/** A damaged line of the directory costs only its own entry. */
export async function listEntries(source: ByteSource): Promise<ZipEntry[]> {
  const [length, offset] = await findDirectory(source);
  if (length > LIMITS.entries * MOST_BYTES_PER_ENTRY) throw new Refusal('tooLarge');
  const directory = await fieldsAt(source, offset, length);
  const entries = [];
  for (let at = 0; at < length; at++) {
    if (directory.u32(at) !== SIGNATURE.entry) continue;
    const [entry, next] = parseEntry(directory, at);
    entries.push(entry);
    if (directory.u32(next) === SIGNATURE.entry) at = next - 1;
  }
  return entries;
}

/** Stops as soon as there is more than the directory said. */
async function inflate(packed: Uint8Array, size: number, pace: Pace): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  await pace(packed, (slice, last) => {
    try {
      inflater.push(slice, last);
    } catch {
      throw new Refusal('altered');
    }
  });
  return bytes;
}

/** An entry's bytes, and the checksum that they have now. */
export async function readEntry(
  source: ByteSource,
  entry: ZipEntry,
  pace: Pace,
): Promise<Checksum & { bytes: Uint8Array }> {
  if (Math.max(entry.size, entry.packedSize) > LIMITS.entryBytes) throw new Refusal('tooLarge');
  if (entry.encrypted || !Object.values(METHOD).includes(entry.method)) {
    throw new Refusal('unsupported');
  }
  const header = await fieldsAt(source, entry.offset, LENGTH.file);
  const start = entry.offset + LENGTH.file + header.u16(26) + header.u16(28);
  const { bytes: packed } = await fieldsAt(source, start, entry.packedSize);
  const bytes = entry.method === METHOD.stored ? packed : await inflate(packed, entry.size, pace);
  return { bytes, ...(await checksumOf(bytes, pace)) };
}
