import { CLOSE_UP_ZOOM, type Look, type Size } from '@cooking/core/editing';
import { applyFilter, PHOTO_QUALITY } from '@cooking/core/rendering';
import { stage } from '@/shared/design/tokens';

export type Context = OffscreenCanvasRenderingContext2D;

export function newCanvas({ width, height }: Size): Context {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('This browser cannot draw.');
  return context;
}

export async function jpegOf({ canvas }: Context): Promise<string> {
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }),
  );
}

export function changePixels(context: Context, change: (rgba: Uint8ClampedArray) => void): void {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  change(image.data);
  context.putImageData(image, 0, 0);
}

/** Mirrors or enlarges, about its centre, what `draw` draws. */
export function frameBy(context: Context, { effect }: Look, size: Size, draw: () => void): void {
  const zoom = effect === 'close-up' ? CLOSE_UP_ZOOM : 1;
  const across = effect === 'mirror' ? -1 : zoom;
  const [left, top] = [(size.width * (1 - across)) / 2, (size.height * (1 - zoom)) / 2];
  context.setTransform(across, 0, 0, zoom, left, top);
  draw();
  context.resetTransform();
}

export function grade(context: Context, { filter, effect }: Look): void {
  if (filter) changePixels(context, (rgba) => applyFilter(rgba, filter));
  if (effect !== 'vignette') return;
  const [x, y] = [context.canvas.width / 2, context.canvas.height / 2];
  const shade = context.createRadialGradient(x, y, Math.hypot(x, y) / 4, x, y, Math.hypot(x, y));
  shade.addColorStop(0, stage.clear);
  shade.addColorStop(1, stage.scrim);
  context.fillStyle = shade;
  context.fillRect(0, 0, 2 * x, 2 * y);
}
