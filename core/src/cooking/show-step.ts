import { keepNumbersInOrder, parseIngredient, showIngredient } from '../ingredient';
import type { ShowOptions, TextPart } from '../ingredient';
import { directionOf } from '../text';
import { stepAmounts } from './step-amounts';

export type ShownStep = {
  text: string;
  parts: TextPart[];
  /** Whether an amount that may be one of food stayed as typed. */
  notScaled: boolean;
};

/** A step's text with its amounts of food scaled. Times, temperatures and sizes never change. */
export function showStep(text: string, options: ShowOptions = {}): ShownStep {
  const { times = 1, language = null } = options;
  const { scalable, hasUnclear } = stepAmounts(text, language);
  const rightToLeft = directionOf(text) === 'rtl';
  const parts: TextPart[] = [];
  let done = 0;
  let notScaled = hasUnclear;
  const keepUpTo = (end: number): void => {
    const words = text.slice(done, end);
    if (words) parts.push({ text: rightToLeft ? keepNumbersInOrder(words) : words, amount: false });
  };

  for (const { start, end } of scalable) {
    keepUpTo(start);
    const shown = showIngredient(parseIngredient(text.slice(start, end), language), options);
    parts.push(...shown.parts);
    notScaled ||= shown.notScaled || !shown.scaled;
    done = end;
  }
  keepUpTo(text.length);
  return {
    text: parts.map((part) => part.text).join(''),
    parts,
    notScaled: notScaled && times !== 1,
  };
}
