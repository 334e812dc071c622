import type { Language } from '@cooking/core/language';
import { isolateLeftToRight } from '@cooking/core/text';
import { translator, type Translate } from './translator';

// Digits are 0–9 in every language, as in recipes' amounts and on timers.
export function localeOf(language: string): string {
  return `${language}-u-nu-latn`;
}

/** 950, 1.2K, 34K, 1.5M. Rounded down, so that a count never claims more than there is. */
export function formatCount(t: Translate, count: number): string {
  if (count < 1000) return String(count);
  const millions = count >= 1_000_000;
  const tenths = Math.floor(count / (millions ? 100_000 : 100));
  const value = tenths < 100 ? tenths / 10 : Math.floor(tenths / 10);
  return t(millions ? 'common.millions' : 'common.thousands', {
    value: value.toLocaleString(localeOf(translator.language)),
  });
}

/** "1 h 30 min", "45 s". */
export function formatDuration(t: Translate, totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  const parts = [
    ['common.days', Math.floor(seconds / 86_400)],
    ['common.hours', Math.floor(seconds / 3600) % 24],
    ['common.minutes', Math.floor(seconds / 60) % 60],
    ['common.seconds', seconds % 60],
  ] as const;
  const words = parts.filter(([, value]) => value > 0).map(([key, value]) => t(key, { value }));
  return words.join(' ') || t('common.seconds', { value: 0 });
}

/** "0:42", "1:05:00". */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const padded = (part: number): string => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes}:${padded(seconds)}`;
  return `${Math.floor(minutes / 60)}:${padded(minutes)}:${padded(seconds)}`;
}

export function formatDate(language: Language, time: number): string {
  return new Date(time).toLocaleDateString(localeOf(language), {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** "@cook_a", with the sign kept in front inside right-to-left text. */
export function formatHandle(handle: string): string {
  return translator.dir() === 'rtl' ? isolateLeftToRight(`@${handle}`) : `@${handle}`;
}
