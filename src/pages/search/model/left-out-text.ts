import type { Translate } from '@/shared/i18n';

/** "No match for “sauce”", or nothing for a result that has every word. */
export function leftOutText(t: Translate, leftOut: string[]): string {
  const words = leftOut.join(`${t('search.comma')} `);
  return words && t('search.leftOut', { words });
}
