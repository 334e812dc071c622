import { palettes } from '@/shared/design';
import { JPEG_QUALITY, sizeWithin } from './size';

/** In a browser, expo-image-manipulator resamples in script and never frees its copies. */
export async function redrawPhoto(uri: string, longestSide: number): Promise<string> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = sizeWithin(original, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw.');
  // JPEG would turn what is transparent black.
  context.fillStyle = palettes.light.page;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}
