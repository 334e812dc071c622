import fc from 'fast-check';
import { expect, it } from 'vitest';
import { changesSince } from '.';
import { isSameVersion, versionOf } from '../cookbook';

const lines = (texts) => texts.map((text, at) => ({ id: `l${at}`, heading: false, text }));
const recipe = (ingredients, fields = {}) => ({
  title: 'Noodles',
  language: 'en',
  servings: 2,
  yieldText: null,
  totalMinutes: 20,
  ingredients: lines(ingredients),
  steps: lines(['Boil.']),
  ...fields,
});
const texts = (list) => list.map(({ text }) => text);

it('names only the allergens that are new', () => {
  const before = versionOf(recipe(['2 eggs', '1 tbsp olive oil']));
  const changes = changesSince(before, recipe(['3 eggs', '2 tbsp peanut butter']));
  expect(changes.allergens.contains).toEqual(['peanuts']);
  expect(texts(changes.ingredients.removed)).toEqual(['2 eggs', '1 tbsp olive oil']);
  expect(texts(changes.ingredients.added)).toEqual(['3 eggs', '2 tbsp peanut butter']);
});

it('shows an unknown ingredient as a line, without a warning for every allergen', () => {
  const changes = changesSince(versionOf(recipe(['1 onion'])), recipe(['1 onion', '1 zorblat']));
  expect(changes.allergens).toEqual({ contains: [], 'check-label': [] });
  expect(texts(changes.ingredients.added)).toEqual(['1 zorblat']);
});

it('counts a timer as a change, and not a photo or a description', () => {
  const before = versionOf(recipe([]));
  const timed = recipe([], { steps: [{ ...before.steps[0], timerSec: 60 }] });
  expect(changesSince(before, timed).steps.added).toHaveLength(1);
  expect(isSameVersion(before, versionOf(recipe([], { description: 'New', photoPath: 'p' })))).toBe(
    true,
  );
});

it('has something to show exactly when the badge shows', () => {
  const list = fc.array(fc.constantFrom('salt', '1 egg', '2 leeks'), { maxLength: 4 });
  fc.assert(
    fc.property(list, list, (was, is) => {
      const before = versionOf(recipe(was));
      const { removed, added, reordered } = changesSince(before, recipe(is)).ingredients;
      expect(removed.length + added.length > 0 || reordered).toBe(
        !isSameVersion(before, versionOf(recipe(is))),
      );
    }),
    { seed: 4, numRuns: 200 },
  );
});
