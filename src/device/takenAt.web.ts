import { parse } from 'exifr/dist/lite.esm.mjs';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The browser's picker gives no tags. The parser rejects a format that it does not know. */
export async function readTakenAt({ file }: ImagePickerAsset): Promise<unknown> {
  const tags = file && (await parse(file, { reviveValues: false }).catch(() => undefined));
  // CreateDate is the parser's name for DateTimeDigitized.
  return tags?.DateTimeOriginal ?? tags?.CreateDate;
}
