import { dietName } from '@cooking/core/diet';
import { linesToCheck } from '@cooking/core/diet-check';
import { allergenName } from '@cooking/core/food';
import { keepNumbersInOrder } from '@cooking/core/ingredient';
import type { Post } from '@cooking/core/post';
import type { Recipe } from '@cooking/core/recipe';
import { avoidWarnings, ingredientLabel, type AvoidWarning } from '@cooking/core/search';
import type { AvoidList } from '@cooking/core/search-lists';
import uniq from 'lodash/uniq';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { NotChecked, WarningLine } from './warning-line';

const VERDICTS = ['contains', 'check-label'] as const;

export type FindingsProps = {
  recipe: Pick<Recipe, 'ingredients' | 'steps' | 'language'>;
  avoid: AvoidList;
  /** Only the gravest verdict, without the lines that led to it. */
  brief?: boolean;
};

function useNames(): (warnings: AvoidWarning[]) => string {
  const t = useText();
  const language = useLanguage();
  function nameOf({ kind, value }: AvoidWarning): string {
    if (kind === 'diet') return t('search.againstDiet', { diet: dietName(value, language) });
    return kind === 'food'
      ? ingredientLabel(value, language)
      : allergenName(value, language).toLowerCase();
  }
  return (warnings) => uniq(warnings.map(nameOf)).join(`${t('search.comma')} `);
}

export function Findings({ recipe, avoid, brief }: FindingsProps): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const namesOf = useNames();
  const checked = useMemo(
    () => ({ lines: linesToCheck(recipe), language: recipe.language }),
    [recipe],
  );
  const warnings = useMemo(
    () => avoidWarnings(checked, avoid, language),
    [checked, avoid, language],
  );

  const lines = VERDICTS.flatMap((verdict) => {
    const found = warnings.filter((warning) => warning.verdict === verdict);
    if (found.length === 0) return [];
    const foods = namesOf(found);
    const detail = uniq(found.flatMap((warning) => warning.lines))
      .map((line) => keepNumbersInOrder(checked.lines[line]?.text ?? ''))
      .join('\n');
    return (
      <WarningLine
        key={verdict}
        brief={brief}
        certain={verdict === 'contains'}
        text={t(`search.warn-${verdict}`, { foods })}
        detail={detail}
      />
    );
  });
  if (lines.length === 0) return null;
  return <View style={{ gap: space.sm }}>{brief ? lines[0] : lines}</View>;
}

type CaptionFindingsProps = Pick<Post, 'caption' | 'hashtags'> & { avoid: AvoidList };

/** As in search, a caption can name a food but can never rule one out. */
export function CaptionFindings({ caption, hashtags, avoid }: CaptionFindingsProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const namesOf = useNames();
  const tags = hashtags.join('; ').replace(/_/g, ' ');
  const named = useMemo(() => {
    const words = { lines: [{ text: caption }, { text: tags }], language: null };
    return avoidWarnings(words, avoid, language).filter(({ verdict }) => verdict === 'contains');
  }, [caption, tags, avoid, language]);
  if (named.length === 0) return <NotChecked brief />;
  return <WarningLine brief certain text={t('feed.captionWarning', { foods: namesOf(named) })} />;
}
