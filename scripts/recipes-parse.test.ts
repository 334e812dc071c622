import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';

const SLOW = { timeout: 60_000 };

function parse(input, ...args) {
  const command = [path.join(__dirname, 'launch.mjs'), 'recipes', 'parse', ...args];
  return spawnSync(process.execPath, command, { input, encoding: 'utf8' });
}

it('prints one value for each line, however the file was saved', SLOW, () => {
  const { stdout } = parse('\ufeff0,75 l de lait\r\nsel\r\n', '--language', 'fr', '--times', '2');
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { qty: 1.5, qtyMax: null, unit: 'l', name: 'lait', foods: ['milk'], text: '1,5 l de lait' },
    { qty: null, qtyMax: null, unit: null, name: 'sel', foods: ['salt'], text: 'sel' },
  ]);
});

it.each([
  ['x'.repeat(1001), 'Line 2 is over the limit of 1000 characters.'],
  ['1 cr\xe8me', 'Line 2 is not text in UTF-8.'],
])('stops at a line that it cannot read, and names it (%#)', SLOW, (line, message) => {
  expect(parse(Buffer.from(`1 egg\n${line}`, 'latin1'))).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('"egg"'),
    stderr: `${message}\n`,
  });
});

it('names a bad option', SLOW, () => {
  expect(parse('', '--times', '0')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--times'),
  });
});
