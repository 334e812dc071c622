import { icons } from '@iconify-json/fluent-emoji';
import memoize from 'lodash/memoize';
import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

export const FRAME = { width: 540, height: 960 };

const EMOJI_PIXELS = 400;

/** Numbers from 0 to 1 that are the same on every run. */
export type Chance = () => number;

export function chanceFor(seed: string): Chance {
  let drawn = 0;
  return () => createHash('sha256').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
}

export function repeat(count: number, draw: (place: number) => string): string {
  return Array.from({ length: count }, (_, place) => draw(place)).join('');
}

export function disc(radius: number, fill: string, x = 0, y = 0): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function ring(radius: number, colour: string, width: number, dashes = 'none'): string {
  return `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-dasharray="${dashes}" stroke-linecap="round"/>`;
}

export function slab(width: number, height: number, corner: number, fill: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
    rx="${corner}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round"/>`;
}

export function placed(body: string, x: number, y: number, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${body}</g>`;
}

export function emoji(name: string, size: number): string {
  return `<use href="#emoji-${name}" transform="scale(${size / EMOJI_PIXELS})"/>`;
}

export function shadowed(body: string): string {
  return `<g filter="url(#shadow)">${body}</g>`;
}

function svg(viewBox: string, width: number, height: number, body: string): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
      width="${width}" height="${height}">${body}</svg>`),
  );
}

// An emoji is dozens of blurs, so each is turned into pixels only once.
const emojiDefinition = memoize(async (name: string): Promise<string> => {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no "${name}".`);
  const png = await svg('0 0 32 32', EMOJI_PIXELS, EMOJI_PIXELS, icon.body).png().toBuffer();
  return `<image id="emoji-${name}" x="${-EMOJI_PIXELS / 2}" y="${-EMOJI_PIXELS / 2}"
    width="${EMOJI_PIXELS}" height="${EMOJI_PIXELS}"
    href="data:image/png;base64,${png.toString('base64')}"/>`;
});

const SHADOW = `<filter id="shadow" x="-25%" y="-25%" width="150%" height="160%"
  color-interpolation-filters="sRGB">
  <feDropShadow dx="4" dy="10" stdDeviation="7" flood-color="#1d0c05" flood-opacity=".34"/></filter>`;

/** Turns a drawing around the origin into pixels. */
export async function render(body: string, size: typeof FRAME, scale = 1): Promise<Sharp> {
  const { width, height } = size;
  const names = new Set(body.match(/(?<=#emoji-)[\w-]+/g));
  const definitions = await Promise.all([...names].map((name) => emojiDefinition(name)));
  return svg(
    `${-width / 2} ${-height / 2} ${width} ${height}`,
    Math.round(width * scale),
    Math.round(height * scale),
    `<defs>${SHADOW}${definitions.join('')}</defs>${body}`,
  );
}
