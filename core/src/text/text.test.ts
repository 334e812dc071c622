import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { directionOf, withTagsInOrder, fold, limitedText } from '.';

describe('fold', () => {
  it.each([
    ['Purée de céleri', 'puree de celeri'],
    ['PURÉE'.normalize('NFD'), 'puree'],
    ['أَرُزّ', 'ارز'],
    ['حلوى', 'حلوي'],
    ['Œufs', 'oeufs'],
    ['٢٥٠', '250'],
    ['김치', '김치'],
    ['パン', 'パン'],
  ])('%s becomes %s', (text, folded) => expect(fold(text)).toBe(folded));

  it('gives one result for composed and decomposed text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
      }),
      { seed: 1 },
    );
  });
});

describe('limitedText', () => {
  it('counts an emoji sequence once', () => {
    expect(limitedText(500).safeParse('👩🏽‍🍳'.repeat(500)).success).toBe(true);
    expect(limitedText(500).safeParse('👩🏽‍🍳'.repeat(501)).success).toBe(false);
  });

  it('refuses one character of endless marks', () => {
    expect(limitedText(10).safeParse(`a${'\u0301'.repeat(1000)}`).success).toBe(false);
  });
});

it('takes a paragraph’s direction from its words, not a leading handle', () => {
  expect(directionOf('@cook_a الوصفة رائعة!')).toBe('rtl');
  expect(directionOf('2 cups')).toBe('ltr');
  expect(directionOf('42')).toBeNull();
});

it('keeps a handle or tag whole in right-to-left text, and leaves an address alone', () => {
  expect(withTagsInOrder('@cook_a رائع #vegan a@b.org', 'rtl')).toBe(
    '\u2066@cook_a\u2069 رائع \u2066#vegan\u2069 a@b.org',
  );
});
