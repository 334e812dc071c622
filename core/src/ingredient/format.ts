import { formatQuantity } from 'format-quantity';
import type { Language } from '../language';
import { isolateLeftToRight } from '../text';
import { isKitchenFraction, printable, takesFractions } from './scale';
import { unitName } from './unit-spelling';
import type { UnitId } from './units';

export type NumberStyle = {
  fractions: boolean;
  language: Language | null;
  /** The number that this one replaces, whose digits and decimal mark it keeps. */
  typed?: string;
};

const DIGIT = '[0-9٠-٩۰-۹¼-¾⅐-⅞]';
const NUMBER_RUN = new RegExp(`${DIGIT}(?:(?: ?[-–—~/⁄] ?|[ .,٫])?${DIGIT}){0,40}`, 'g');
const PLAIN_NUMBER = /^(?:[0-9٠-٩۰-۹.,٫]+|.)$/;

function decimalMark({ typed = '', language }: NumberStyle): string {
  const own = /([.,٫])\p{Nd}{1,2}(?!\p{Nd})/u.exec(typed)?.[1];
  if (own) return own;
  if (/[٠-٩۰-۹]/.test(typed)) return '٫';
  return language === 'fr' || language === 'es' ? ',' : '.';
}

export function formatNumber(value: number, style: NumberStyle): string {
  const fraction = style.fractions && isKitchenFraction(value) ? formatQuantity(value, true) : null;
  const text = fraction || String(value).replace('.', decimalMark(style));
  const typedDigit = /[٠-٩۰-۹]/.exec(style.typed ?? '')?.[0].charCodeAt(0);
  if (typedDigit === undefined) return text;
  const zero = typedDigit - (typedDigit % 16);
  return text.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
}

/** For right-to-left text, which would show "2 1/4" as "1/4 2" and "2-3" as "3-2". */
export function keepNumbersInOrder(text: string): string {
  return text.replace(NUMBER_RUN, (run) =>
    // Arabic digits turn the spaces and dashes between them even inside an isolate.
    PLAIN_NUMBER.test(run) ? run : isolateLeftToRight(run.replace(/[٠-٩](?=[-–—~ ])/g, '$&\u200e')),
  );
}

/** An amount on its own, as a shopping list shows it: "1½ cups", "0,75 l". */
export function formatAmount(
  { qty, qtyMax = null, unit }: { qty: number; qtyMax?: number | null; unit: UnitId | null },
  language: Language,
): string {
  const fractions = takesFractions(unit) || unit === 'lb' || unit === 'oz';
  const ends = (qtyMax === null ? [qty] : [qty, qtyMax]).map((end) => printable(end, fractions));
  const number = ends.map((end) => formatNumber(end, { fractions, language })).join('–');
  const text = unit ? `${number} ${unitName(unit, Math.max(...ends), language)}` : number;
  return language === 'ar' ? keepNumbersInOrder(text) : text;
}
