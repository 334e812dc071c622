import { expect, it } from 'vitest';
import { UNTOUCHED_COMMENT } from '../comment';
import { digestsMatching, hasFilteredWord, packDigest, similarQuestions, unpackDigest } from '.';

const QUESTIONS = [
  'Can I freeze the purée?',
  'What can I use instead of eggs?',
  '¿Se puede congelar la masa?',
  'هل يمكن استخدام الأَرُزّ البني؟',
  '家常番茄炒蛋要放糖吗',
  'How long | in an air-fryer? 🔥',
];
const answered = { ...UNTOUCHED_COMMENT, kind: 'question' as const, answerIds: ['a'], postId: 'p' };
const digests = QUESTIONS.map((text, n) =>
  unpackDigest(String(n), packDigest({ ...answered, id: String(n), text, createdAt: n })),
);
const numbers = (found) => found.map(({ id }) => Number(id));

it.each([
  ['PUREE free', [0]],
  ['can', [1, 0]],
  ['ارز', [3]],
  ['番茄炒蛋', [4]],
  ['糖', [4]],
  ['air fryer', [5]],
  ['🔥', [5]],
  ['reeze', []],
  ['freeze eggs', []],
  ['.*', []],
])('searching for %s finds %j', (text, found) => {
  expect(numbers(digestsMatching(digests, text))).toEqual(found);
});

it.each([
  ['is freezing it ok', [0]],
  ['egg substitute?', [1]],
  ['puedo congelarla', [2]],
  ['ممكن ارز بني', [3]],
  ['What can I use instead of milk?', []],
  ['can I', []],
])('asking "%s" offers %j', (text, offered) => {
  expect(numbers(similarQuestions(digests, text))).toEqual(offered);
});

it.each([
  ['What a SCAM!', 'scam', true],
  ['Lovely scampi', 'scam', false],
  ['s\u200bcam', 'scam', true],
  ['click,  here', 'Click here', true],
  ['هذا الاحتيال', 'احتيال', true],
  ['这是骗子啊', '骗', true],
  ['ugh🤮', '🤮', true],
  ['anything', '\u200b', false],
])('"%s" with "%s" filtered is held: %s', (text, word, held) => {
  expect(hasFilteredWord(text, [word])).toBe(held);
});
