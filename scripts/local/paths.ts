import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const inRoot = (...parts: string[]): string => path.join(ROOT, ...parts);

/** Whatever is in the build folder can be deleted and made again. */
export const inBuild = (...parts: string[]): string => inRoot('.build', ...parts);
