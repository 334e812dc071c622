import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { isInstalled } from './installed.mjs';

const LOCKED = {
  '': { version: '1.0.0' },
  'node_modules/whisk': { version: '2.0.0' },
  'node_modules/whisk-darwin': { version: '2.0.0', optional: true },
};

it.each([
  ['nothing is installed', null, false],
  ['a package is missing', {}, false],
  ['a package has another version', { 'node_modules/whisk': { version: '1.9.0' } }, false],
  [
    'only another platform’s package is missing',
    { 'node_modules/whisk': { version: '2.0.0' } },
    true,
  ],
])('judges an install where %s', (_, packages, expected) => {
  const root = mkdtempSync(`${tmpdir()}/installed-`);
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(`${root}/node_modules`);
  if (packages)
    writeFileSync(`${root}/node_modules/.package-lock.json`, JSON.stringify({ packages }));
  writeFileSync(`${root}/package-lock.json`, JSON.stringify({ packages: LOCKED }));
  expect(isInstalled(root)).toBe(expected);
});
