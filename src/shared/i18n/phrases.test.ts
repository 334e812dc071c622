import { LANGUAGES } from '@cooking/core/language';
import { expect, it } from 'vitest';
import * as areas from './areas';

const phrases = Object.entries(areas).flatMap(([area, ofArea]) =>
  Object.entries(ofArea).map(([name, phrase]) => ({ key: `${area}.${name}`, name, phrase })),
);

const formsOf = (text) => (typeof text === 'object' ? Object.values(text) : [text ?? '']);
const blanksOf = (text) => [...new Set(formsOf(text).join().match(/{{\w+/g))].sort().join();
const keysWhere = (isWrong) => phrases.filter(isWrong).map(({ key }) => key);

it.each(LANGUAGES)('has every phrase in %s, with the blanks of the English', (language) => {
  expect(phrases.length).toBeGreaterThan(0);
  expect(keysWhere(({ phrase }) => formsOf(phrase[language]).includes(''))).toEqual([]);
  expect(keysWhere(({ phrase }) => blanksOf(phrase[language]) !== blanksOf(phrase.en))).toEqual([]);
});

it.each(['es', 'fr', 'ar'])('leaves no English sentence in %s', (language) => {
  const isSentence = (text) => /(\b[a-z]+ ){3}/i.test(text);
  expect(
    keysWhere(({ phrase }) => phrase[language] === phrase.en && isSentence(phrase.en)),
  ).toEqual([]);
});

it('describes each error code once', () => {
  const isRepeat = ({ name }, at) =>
    name.startsWith('error-') && phrases.findIndex((other) => other.name === name) < at;
  expect(keysWhere(isRepeat)).toEqual([]);
});
