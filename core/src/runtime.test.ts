import { expect, it } from 'vitest';

it('is tested with only the parts of Intl that a phone has', () => {
  expect(Object.getOwnPropertyNames(Intl).sort()).toEqual([
    'Collator',
    'DateTimeFormat',
    'NumberFormat',
    'getCanonicalLocales',
  ]);
});
