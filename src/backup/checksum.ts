import { buf } from 'crc-32';
import type { Pace } from './pace';

export interface Checksum {
  size: number;
  crc: number;
}

/** On Hermes, fflate's own CRC takes four times as long. */
export async function checksumOf(bytes: Uint8Array, pace: Pace): Promise<Checksum> {
  let crc = 0;
  await pace(bytes, (slice) => (crc = buf(slice, crc)));
  return { size: bytes.length, crc: crc >>> 0 };
}
