import '@/shared/platform/prepare-runtime';
import { openImport, sourceOfBytes } from '@cooking/core/exchange';

const PAGE =
  '<meta charset="iso-8859-1"><h1>Crème brûlée</h1><h2>Ingredients</h2><ul><li>4 eggs</ul><h2>Method</h2><p>Bake the eggs.';

it.each([
  ['ISO-8859-1', Buffer.from(PAGE, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${PAGE}`, 'utf16le')],
])("reads a page in %s, which the phone's own decoder lacks", async (_, bytes) => {
  const source = sourceOfBytes(Uint8Array.from(bytes));
  const opened = await openImport([{ ...source, name: 'page', address: 'https://a.example/' }]);
  expect((await opened.items().next()).value.recipe.title).toBe('Crème brûlée');
});
