import { Zip, type ZipInputFile } from 'fflate';
import { checksumOf, type Checksum } from './checksum';
import type { Pace } from './pace';
import { LIMITS, Refusal } from './refusal';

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
      const checksum = await checksumOf(bytes, pace);
      const file: ZipInputFile = { filename: name, compression: 0, ...checksum };
      zip.add(file);
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flush();
      return checksum;
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
