import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dataFileWriter, isRecentSignIn } from '.';

it('takes a sign-in as recent for five minutes', () => {
  expect([300_000, 300_001].map((now) => isRecentSignIn(0, now))).toEqual([true, false]);
  expect(isRecentSignIn(undefined, 0)).toBe(false);
});

it('writes any records as one JSON file', () => {
  const texts = fc.array(fc.string({ unit: 'binary' }), { minLength: 1 });
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom('posts', 'likes', 'ledger'), texts), (sections) => {
      let file = '';
      const writer = dataFileWriter((text) => (file += text), 'https://media.example');
      for (const [section, rows] of Object.entries(sections)) {
        for (const row of rows) writer.add({ section, json: JSON.stringify(row) });
      }
      writer.end();
      expect(JSON.parse(file)).toEqual({ v: 1, mediaUrl: 'https://media.example', ...sections });
    }),
    { seed: 10 },
  );
});
