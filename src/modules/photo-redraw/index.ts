import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, sizeWithin } from './size';

/** Answers with a JPEG's address. Drawing a photo again also drops its location and other metadata. */
export async function redrawPhoto(uri: string, longestSide: number): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const reduced = await editor.resize(sizeWithin(original, longestSide)).renderAsync();
  const saved = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // An import draws hundreds in a row, faster than the collector would free them.
  for (const held of [editor, original, reduced]) held.release();
  return saved.uri;
}
