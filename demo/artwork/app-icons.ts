import path from 'node:path';
import sharp from 'sharp';

const TERRACOTTA = '#C4632B';
const CREAM = '#FFF0E0';
const IMAGES = path.join(__dirname, '../../assets/images');

/** A steaming bowl with a play triangle cut out of it, about 640 units wide around the origin. */
function mark(colour: string, scale: number): string {
  const wisp = (x: number, y: number) => `M${x} ${y}c-48-62 48-96 0-164`;
  return `<g transform="scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
    <mask id="play" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
      <rect x="-400" y="-400" width="800" height="800" fill="#fff"/>
      <path d="M-42 32 70 98-42 164z" stroke="#000" stroke-width="30"/>
    </mask>
    <path mask="url(#play)" fill="${colour}" stroke="${colour}" stroke-width="40"
      d="M-300-30H300C300 100 224 204 108 244V280H-108V244C-224 204-300 100-300-30z"/>
    <path d="${wisp(-130, -122)}${wisp(0, -140)}${wisp(130, -122)}"
      fill="none" stroke="${colour}" stroke-width="44"/>
  </g>`;
}

function tile(radius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${TERRACOTTA}"/>`;
}

const ICONS = [
  { name: 'icon', pixels: 1024, body: tile(0) + mark(CREAM, 1.06), opaque: true },
  // Android may mask an adaptive icon down to a circle of 61% of its width.
  { name: 'adaptive-icon', pixels: 1024, body: mark(CREAM, 0.72), opaque: false },
  { name: 'splash', pixels: 512, body: mark(TERRACOTTA, 1.4), opaque: false },
  { name: 'favicon', pixels: 96, body: tile(224) + mark(CREAM, 1.2), opaque: false },
];

export async function writeAppIcons(): Promise<void> {
  for (const { name, pixels, body, opaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(pixels);
    // The App Store refuses an icon that has an alpha channel.
    await (opaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(IMAGES, `${name}.png`));
  }
}
