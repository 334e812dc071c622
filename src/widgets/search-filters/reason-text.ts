import { cuisineName } from '@cooking/core/cuisine';
import { dietName } from '@cooking/core/diet';
import { foodName } from '@cooking/core/food';
import type { Language } from '@cooking/core/language';
import type { Correction, MatchReason } from '@cooking/core/search';
import { formatDuration, type TextKey, type Translate } from '@/shared/i18n';

function isCaveat(reason: MatchReason): boolean {
  return reason.kind === 'unchecked' || reason.kind === 'diet';
}

function repeatsChip({ kind }: MatchReason): boolean {
  return kind === 'cuisine' || kind === 'diet' || kind === 'hashtag' || kind === 'time';
}

/** A recipe "has" only foods. Any other word of a line, such as "free", is merely written there. */
function phraseFor({
  field,
  food,
}: Extract<MatchReason, { kind: 'text' }>): `search.in-${typeof field | 'lines'}` {
  return `search.in-${field === 'ingredient' && !food ? 'lines' : field}`;
}

/** Why a result matched, in one line: "Title: soup · Has shiitake, leek · Vegan: none found". */
export function reasonText(t: Translate, language: Language, reasons: MatchReason[]): string {
  function wordsOf(key: TextKey): string {
    const words = reasons.flatMap((reason) => {
      if (reason.kind !== 'text' || phraseFor(reason) !== key) return [];
      return reason.food ? foodName(reason.food, language) : reason.asked;
    });
    return [...new Set(words)].join(t('search.comma') + ' ');
  }

  function describe(reason: MatchReason): string {
    switch (reason.kind) {
      case 'text':
        return t(phraseFor(reason), { words: wordsOf(phraseFor(reason)) });
      case 'cuisine':
        return cuisineName(reason.cuisine, language);
      case 'diet':
        return t(`search.diet-${reason.basis}`, { diet: dietName(reason.diet, language) });
      case 'hashtag':
        return `#${reason.hashtag}`;
      case 'time':
        return t('search.readyIn', { time: formatDuration(t, reason.minutes * 60) });
      case 'cooks':
        return reason.dish ? t('search.cooks', { dish: reason.dish }) : t('search.postsThis');
      default:
        return t(`search.why-${reason.kind}`);
    }
  }

  // Caveats lead, so that a line that is cut short keeps them.
  const telling = [
    ...reasons.filter(isCaveat),
    ...reasons.filter((reason) => !repeatsChip(reason)),
  ];
  return [...new Set((telling.length > 0 ? telling : reasons).map(describe))].join(' · ');
}

/** What was corrected: "Corrected “chiken” to “chicken”". */
export function correctionText(t: Translate, { changes }: Correction): string {
  const listed = (side: 'from' | 'to'): string =>
    changes.map((change) => change[side]).join(`${t('search.comma')} `);
  return t('search.correctedWords', { from: listed('from'), to: listed('to') });
}
