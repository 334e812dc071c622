import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { openImport, sourceOfBytes } from '..';

const pageOf = (at) => `<h2>Soup ${at}</h2>
  <h3>Ingredients</h3><ul><li>${at + 1} onions<li>2 carrots<li>1 l water</ul>
  <h3>Method</h3><ol><li>Chop the onions.<li>Boil for ${at + 1} minutes.</ol>`;
const textOf = (at) =>
  `Soup ${at}\n\nIngredients\n${at + 1} onions\n2 carrots\n\nMethod\nChop the onions.\n\n`;

describe.each([
  ['soups.html', pageOf],
  ['soups.txt', textOf],
])('a long %s', (name, write) => {
  function open(count, pause) {
    const bytes = strToU8(Array.from({ length: count }, (_, at) => write(at)).join(''));
    return openImport([{ ...sourceOfBytes(bytes), name }], { pause });
  }

  it('is read whole, with more pauses the longer it is', async () => {
    let [few, many] = [0, 0];
    await open(3, async () => void few++);
    const source = await open(300, async () => void many++);
    expect(many - few).toBeGreaterThan(60);
    expect(source.total).toBe(300);
    const { recipe } = (await source.items(299).next()).value;
    expect(recipe.title).toBe('Soup 299');
    expect(recipe.content.ingredients[0].text).toBe('300 onions');
  });

  it('can be cancelled while it is read', async () => {
    let pauses = 0;
    const pause = async () => {
      if (++pauses > 30) throw new Error('Cancelled.');
    };
    await expect(open(300, pause)).rejects.toThrow('Cancelled.');
  });
});
