import { isRightToLeft } from '@cooking/core/language';
import { isolateLeftToRight } from '@cooking/core/text';
import { localeOf } from './format';
import { useLanguage } from './use-text';

export type Amounts = {
  /** "1,250". */
  whole: (value: number) => string;
  /** "$12.50", from hundredths. */
  money: (money: { minor: number; currency: string }) => string;
  /** "+50" or "−$5.00": a formatted size with the sign of `change`. */
  signed: (change: number, size: string) => string;
};

/** Exact figures in the app's language, which keep their order inside right-to-left text. */
export function useAmounts(): Amounts {
  const language = useLanguage();
  const locale = localeOf(language);
  const ordered = (text: string): string =>
    isRightToLeft(language) ? isolateLeftToRight(text.replace(/[\u200e\u200f]/g, '')) : text;
  return {
    whole: (value) => Math.round(value).toLocaleString(locale),
    money: ({ minor, currency }) =>
      ordered((minor / 100).toLocaleString(locale, { style: 'currency', currency })),
    signed: (change, size) => (change === 0 ? size : ordered((change > 0 ? '+' : '−') + size)),
  };
}
