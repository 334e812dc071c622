import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chatTextSchema, liveFormSchema, placeInLine, SEATS, tagsOf, withLines } from '.';

it('reads tags however they are typed', () => {
  expect(tagsOf(' #Pasta, pasta#quick  كبسة،رز ')).toEqual(['pasta', 'quick', 'كبسة', 'رز']);
  expect(tagsOf(' # , ')).toEqual([]);
});

it.each([
  [{ title: ' ' }, 'title', 'required'],
  [{ title: 'a'.repeat(81) }, 'title', 'too-long:80'],
  [{ tags: 'a b c d e f' }, 'tags', 'too-many:5'],
  [{ tags: `soup ${'a'.repeat(31)}` }, 'tags', 'too-long:30'],
])('puts the fault of %j beside its field', (typed, field, message) => {
  const form = { title: 'Soup', tags: '', visibility: 'everyone', ...typed };
  expect(liveFormSchema.safeParse(form).error.issues).toMatchObject([{ path: [field], message }]);
});

it('counts a message as a person would', () => {
  const fits = (text) => chatTextSchema.safeParse(text).success;
  expect(['👩‍🍳'.repeat(200), 'a'.repeat(201), '  '].map(fits)).toEqual([true, false, false]);
});

it('seats the first viewers and numbers the rest', () => {
  expect([0, SEATS - 1, SEATS, SEATS + 1].map(placeInLine)).toEqual([0, 0, 1, 2]);
});

it('shows the same chat however its lines are repeated, split and reordered', () => {
  const line = fc.nat(150).map((n) => ({ id: `line-${n}`, createdAt: n }));
  fc.assert(
    fc.property(fc.array(fc.array(line, { size: 'medium' })), (arrivals) => {
      const times = [...new Set(arrivals.flat().map(({ createdAt }) => createdAt))];
      const shown = arrivals.reduce((kept, arrived) => withLines(kept, arrived), []);
      expect(shown.map(({ createdAt }) => createdAt)).toEqual(
        times.sort((a, b) => a - b).slice(-60),
      );
    }),
    { seed: 9 },
  );
});
