import { Zip, ZipPassThrough } from 'fflate';
import type { Pace } from './pace';
import { LIMITS, Refusal } from './refusal';
import type { Checksum } from './zipReader';

export type Sink = (bytes: Uint8Array) => Promise<void>;

interface ZipWriter {
  add: (name: string, bytes: Uint8Array) => Promise<Checksum>;
  end: () => Promise<void>;
}

/** Stores files as they are, one at a time, and holds none after it is written. */
export function writeZip(sink: Sink, pace: Pace): ZipWriter {
  let chunks: Uint8Array[] = [];
  let written = 0;
  let entries = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flush(): Promise<void> {
    const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
    chunks.reduce((offset, chunk) => (joined.set(chunk, offset), offset + chunk.length), 0);
    chunks = [];
    if ((written += joined.length) > LIMITS.bytes) throw new Refusal('tooLarge');
    await sink(joined);
  }

  return {
    async add(name, bytes) {
      if (++entries > LIMITS.entries || bytes.length > LIMITS.entryBytes)
        throw new Refusal('tooLarge');
      const file = new ZipPassThrough(name);
      zip.add(file);
      await pace(bytes, (slice, last) => file.push(slice, last));
      await flush();
      return { size: bytes.length, crc: file.crc >>> 0 };
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
