import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  fitWithin,
  JPEG_QUALITY,
  PHOTO_SIDE,
  THUMBNAIL_SIDE,
  type PreparedPhoto,
  type SourceImage,
} from '@/domain/photos';
import { PhotoFailure } from './errors';

/** Makes an upright JPEG and its thumbnail. Encoding afresh drops every tag, the location too. */
export async function encodePhoto(source: SourceImage): Promise<PreparedPhoto> {
  const held: { release(): void }[] = [];
  const hold = <T extends { release(): void }>(native: T): T => {
    held.push(native);
    return native;
  };

  async function decode(): Promise<ImageRef> {
    // The manipulator would decode a large file at its full size: 200 MB for 50 megapixels.
    const input =
      Math.max(source.width, source.height) > PHOTO_SIDE
        ? hold(await Image.loadAsync(source.uri, { maxWidth: PHOTO_SIDE, maxHeight: PHOTO_SIDE }))
        : source.uri;
    return hold(await hold(ImageManipulator.manipulate(input)).renderAsync());
  }

  async function toJpeg(image: ImageRef, side: number): Promise<string> {
    const size = fitWithin(image, side);
    const fitted =
      Math.max(image.width, image.height) > side
        ? hold(await hold(ImageManipulator.manipulate(image)).resize(size).renderAsync())
        : image;
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
    const { base64 } = await fitted.saveAsync(options);
    if (!base64) throw new Error('The encoder returned nothing');
    return base64;
  }

  try {
    const image = await decode().catch(() => Promise.reject(new PhotoFailure('unreadable')));
    return {
      ...fitWithin(image, PHOTO_SIDE),
      full: await toJpeg(image, PHOTO_SIDE),
      thumbnail: await toJpeg(image, THUMBNAIL_SIDE),
    };
  } finally {
    for (const native of held) native.release();
  }
}
