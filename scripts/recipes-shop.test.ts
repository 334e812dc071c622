import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';

it('prints each item of the list with the lines behind it', () => {
  const command = [path.join(__dirname, 'launch.mjs'), 'recipes', 'shop'];
  const input = '\ufeff600 g spaghetti\r\n\r\n2 eggs\r\nSpaghetti\r\n1 egg';
  const { stdout } = spawnSync(process.execPath, command, { input, encoding: 'utf8' });
  expect(stdout.match(/.+/g).map((line) => JSON.parse(line))).toEqual([
    { name: 'eggs', amount: '3', lines: ['2 eggs', '1 egg'] },
    { name: 'spaghetti', amount: '600 g, and more', lines: ['600 g spaghetti', 'Spaghetti'] },
  ]);
});
