const HANDLES_AND_LINKS = /@[a-z0-9_]+|https?:\/\/\S+/gi;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export type TextDirection = 'ltr' | 'rtl';

/** A paragraph runs the way of its first letter, not counting handles and links. */
export function directionOf(paragraph: string): TextDirection | null {
  const letter = /\p{L}/u.exec(paragraph.replace(HANDLES_AND_LINKS, ''))?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}

/** Keeps a handle, time or fraction in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Right-to-left text would otherwise put the sign of "@cook_a" or "#vegan" after the word. */
export function withTagsInOrder(text: string, direction: TextDirection): string {
  if (direction === 'ltr') return text;
  return text.replace(/\B[@#]\w[\w\u00c0-\u024f]*/g, isolateLeftToRight);
}
