import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { run } from './recipe-verbs/search';

const folder = mkdtempSync(path.join(tmpdir(), 'search-verb-'));
afterAll(() => rmSync(folder, { recursive: true }));

const file = path.join(folder, 'recipes.json');
const recipe = (name, ...recipeIngredient) => ({ '@type': 'Recipe', name, recipeIngredient });
writeFileSync(
  file,
  JSON.stringify([
    recipe('Quiche', '3 eggs', 'bacon'),
    recipe('Omelette', '2 eggs'),
    recipe('Dip', '1 eggplant'),
  ]),
);

it.each([
  ['--with egg', ['Quiche', 'Omelette']],
  ['--with egg --without pork', ['Omelette']],
  ['--diet vegan', ['Dip']],
  ['--have eggs', ['Omelette', 'Quiche']],
  ['--text berenjena', ['Dip']],
  ['--text bacon,omelette', []],
])(
  'prints the titles for %s',
  async (options, titles) => {
    const printed = [];
    const log = vi
      .spyOn(console, 'log')
      .mockImplementation((line) => printed.push(JSON.parse(line)));
    await run([file, ...options.split(' ')]).finally(() => log.mockRestore());
    expect(printed).toEqual(titles);
  },
  30_000,
);

it('names a diet or a file that does not exist', async () => {
  await expect(run([file, '--diet', 'nutfree'])).rejects.toThrow('--diet must be one of');
  await expect(run([`${file}.missing`])).rejects.toThrow('cannot be read');
});
