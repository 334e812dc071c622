import { expect, it } from 'vitest';
import { palettes } from './tokens';

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'surface', 'raised', 'chip', 'tint'];
const TEXT_ON = {
  text: GROUNDS,
  secondary: GROUNDS,
  action: GROUNDS,
  onAction: ['action'],
  error: [...GROUNDS, 'errorTint'],
  caution: [...GROUNDS, 'cautionTint'],
  good: [...GROUNDS, 'goodTint'],
};

it.each(Object.entries(palettes))('keeps a contrast of 4.5 for %s text', (_, colors) => {
  const faint = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[text], colors[ground]) < 4.5)
      .map((ground) => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
