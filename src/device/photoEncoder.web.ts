import {
  fitWithin,
  JPEG_QUALITY,
  PHOTO_SIDE,
  THUMBNAIL_SIDE,
  type PreparedPhoto,
  type Size,
  type SourceImage,
} from '@/domain/photos';
import { palettes } from '@/theme/colors';
import { PhotoFailure } from './errors';

function draw(image: CanvasImageSource, size: Size): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas is available');
  // A JPEG has no transparency.
  context.fillStyle = palettes.light.card;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas;
}

function toJpeg(canvas: HTMLCanvasElement): string {
  const url = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return url.slice(url.indexOf(',') + 1);
}

/** The browser scales natively. The manipulator's web build does it pixel by pixel in JavaScript. */
export async function encodePhoto(source: SourceImage): Promise<PreparedPhoto> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new PhotoFailure('unreadable'));
    image.src = source.uri;
  }).finally(() => URL.revokeObjectURL(source.uri));
  const size = fitWithin(image, PHOTO_SIDE);
  const full = draw(image, size);
  return {
    ...size,
    full: toJpeg(full),
    thumbnail: toJpeg(draw(full, fitWithin(size, THUMBNAIL_SIDE))),
  };
}
