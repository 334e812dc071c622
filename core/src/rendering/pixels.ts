import { GRADES, type Filter, type KeyColour } from '../editing';

type Row = [number, number, number];
type Matrix = [Row, Row, Row];
type Channel = 0 | 1 | 2;

// The constants of the CSS filter functions, so that a browser's viewfinder matches the file.
const LUMA: Row = [0.213, 0.715, 0.072];
const SEPIA: Matrix = [
  [0.393, 0.769, 0.189],
  [0.349, 0.686, 0.168],
  [0.272, 0.534, 0.131],
];

/** A pixel starts to clear where the key colour leads both others by `from`, and is gone at `to`. */
export const KEY_LEAD = { from: 15, to: 45 } as const;

function matrixOf(cell: (row: Channel, column: Channel) => number): Matrix {
  const row = (at: Channel): Row => [cell(at, 0), cell(at, 1), cell(at, 2)];
  return [row(0), row(1), row(2)];
}

/** How much of the old red, green and blue goes into each new one. */
export function colourMatrix(filter: Filter): Matrix {
  const { sepia, saturation } = GRADES[filter];
  const toned = matrixOf((y, x) => sepia * SEPIA[y][x] + (y === x ? 1 - sepia : 0));
  const rich = matrixOf((y, x) => (1 - saturation) * LUMA[x] + (y === x ? saturation : 0));
  return matrixOf(
    (y, x) => rich[y][0] * toned[0][x] + rich[y][1] * toned[1][x] + rich[y][2] * toned[2][x],
  );
}

export function applyFilter(rgba: Uint8ClampedArray, filter: Filter): void {
  const [[rr, rg, rb], [gr, gg, gb], [br, bg, bb]] = colourMatrix(filter);
  for (let at = 0; at < rgba.length; at += 4) {
    const red = rgba[at] ?? 0;
    const green = rgba[at + 1] ?? 0;
    const blue = rgba[at + 2] ?? 0;
    rgba[at] = rr * red + rg * green + rb * blue;
    rgba[at + 1] = gr * red + gg * green + gb * blue;
    rgba[at + 2] = br * red + bg * green + bb * blue;
  }
}

/** Clears a colour in light and in shade alike, with a soft edge. */
export function keyOut(rgba: Uint8ClampedArray, colour: KeyColour): void {
  const [key, other] = colour === 'green' ? [1, 2] : [2, 1];
  const gain = 255 / (KEY_LEAD.to - KEY_LEAD.from);
  for (let at = 0; at < rgba.length; at += 4) {
    const lead = (rgba[at + key] ?? 0) - Math.max(rgba[at] ?? 0, rgba[at + other] ?? 0);
    rgba[at + 3] = (KEY_LEAD.to - lead) * gain;
  }
}
