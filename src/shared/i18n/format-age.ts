import type { Language } from '@cooking/core/language';
import { formatDate } from './format';
import type { Translate } from './translator';

const LONGEST_IN_DAYS = 30;

/** "now", "5 min", "3 h", "2 d", and then the date. */
export function formatAge(t: Translate, language: Language, time: number): string {
  const minutes = Math.floor((Date.now() - time) / 60_000);
  const days = Math.floor(minutes / (24 * 60));
  if (days > LONGEST_IN_DAYS) return formatDate(language, time);
  if (days > 0) return t('common.days', { value: days });
  if (minutes >= 60) return t('common.hours', { value: Math.floor(minutes / 60) });
  return minutes > 0 ? t('common.minutes', { value: minutes }) : t('comment.now');
}
