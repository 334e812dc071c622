import { expect, test } from 'vitest';
import { totalMinutesOf } from '../exchange/minutes';
import { readRecipeText } from '../recipe-text';
import { believedMinutes, minutesBeyondTotal } from '.';

const recipe = (
  totalMinutes: number,
  ...texts: string[]
): Parameters<typeof believedMinutes>[0] => ({
  totalMinutes,
  steps: texts.map((text) => ({ text, heading: text.endsWith(':') })),
});

test.each([
  [10, ['Simmer for 2 hours, adding water if needed.'], 120],
  [10, ['Add a can of beans and cook for 40-50 min.'], 40],
  [15, ['Cover and chill overnight.'], 480],
  [20, ['Cook 8 hours on low, or on high for 4 hours.'], 240],
  [15, ['Fry for 12 minutes.', 'Add stock and simmer 15 minutes.', 'Rest 10 minutes.'], 37],
  [10, ['Deja reposar la masa 1 hora.'], 60],
  [10, ['Laisser mijoter 1 h 30.'], 90],
  [10, ['يترك على نار هادئة لمدة ساعتين'], 120],
])('a total of %i is contradicted by %j', (total, steps, least) => {
  expect(minutesBeyondTotal(recipe(total, ...steps))).toBe(least);
  expect(believedMinutes(recipe(total, ...steps))).toBeNull();
});

test.each([
  ['Whisk for 2 minutes. Keeps for 3 days in a jar.'],
  ['Store in the fridge for up to 2 weeks.'],
  ['You can leave it for 2 hours.'],
  ['Make it 1 day ahead.'],
  ['Serve immediately, or chill for an hour.'],
  ['Rest 10 minutes or overnight.'],
  ['Boil for 12 minutes.', 'Meanwhile, fry for 10 minutes.', 'While it boils, toast 10 minutes.'],
  ['Mix.', 'Notes:', 'Freeze for 3 hours.'],
  ['Se conserva 3 días en la nevera.'],
  ['Bake for 17 minutes.'],
])('a total of 15 stands beside %j', (...steps) => {
  expect(believedMinutes(recipe(15, ...steps))).toBe(15);
});

test('a timer counts as its step does', () => {
  expect(
    believedMinutes({ totalMinutes: 5, steps: [{ text: 'Bake', timerSec: 3600 }] }),
  ).toBeNull();
});

test('a preparation time alone is no total, in a file or in pasted text', () => {
  expect(totalMinutesOf({ prepTime: 'PT10M' })).toBeNull();
  expect(totalMinutesOf({ prepTime: 'PT10M', cookTime: '' })).toBeNull();
  expect(totalMinutesOf({ prepTime: 'PT10M', cookTime: 'PT0M' })).toBe(10);
  expect(totalMinutesOf({ prepTime: 'PT10M', cookTime: '20 min' })).toBe(30);
  expect(totalMinutesOf({ prepTime: 'PT10M', totalTime: 'PT1H' })).toBe(60);

  const pasted = (times: string): number | null =>
    readRecipeText(`Stew\n${times}\n\nIngredients\n1 onion\n\nSteps\nCook it.`).totalMinutes;
  for (const only of ['Prep: 10 min', 'Préparation : 10 min', 'وقت التحضير: 10 دقائق']) {
    expect(pasted(only), only).toBeNull();
  }
  expect(pasted('Prep: 10 min | Cook: 20 min')).toBe(30);
});
