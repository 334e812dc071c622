import type { Post } from '@cooking/core/post';
import type { Recipe } from '@cooking/core/recipe';
import { avoidedExclusions, findingsOf, postedDish, vouchedFor } from '@cooking/core/search';
import type { AvoidList } from '@cooking/core/search-lists';
import uniq from 'lodash/uniq';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { evidenceLines, evidenceText, foundNames } from '@/widgets/food-findings';
import { NotChecked, WarningLine } from './warning-line';

const VERDICTS = ['contains', 'check-label'] as const;

export type FindingsProps = {
  post: Post | null;
  recipe: Recipe | null;
  avoid: AvoidList;
  /** Only the gravest verdict, and the first line that led to it. */
  brief?: boolean;
};

export function Findings({ post, recipe, avoid, brief }: FindingsProps): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const { findings, vouched } = useMemo(() => {
    const dish = postedDish(post, recipe);
    const exclusions = avoidedExclusions(avoid, language);
    return {
      findings: findingsOf(dish, exclusions),
      vouched: brief ? [] : vouchedFor(dish, exclusions),
    };
  }, [post, recipe, avoid, language, brief]);

  const lines = VERDICTS.flatMap((verdict) => {
    const found = findings.filter((finding) => finding.verdict === verdict);
    if (found.length === 0) return [];
    const foods = foundNames(t, language, found);
    // A caption can name a food, but can never rule one out.
    if (!recipe) {
      if (verdict !== 'contains') return <NotChecked key={verdict} brief={brief} />;
      return (
        <WarningLine
          key={verdict}
          brief={brief}
          certain
          text={t('feed.captionWarning', { foods })}
        />
      );
    }
    const details = evidenceLines(t, found);
    return (
      <WarningLine
        key={verdict}
        brief={brief}
        certain={verdict === 'contains'}
        text={t(`search.warn-${verdict}`, { foods })}
        detail={brief ? details[0] : details.join('\n')}
      />
    );
  });
  if (vouched.length > 0) {
    const detail = uniq(vouched.map((one) => evidenceText(t, one))).join('\n');
    lines.push(
      <WarningLine key="vouched" certain={false} text={t('findings.vouched')} detail={detail} />,
    );
  }
  if (lines.length === 0) return recipe ? null : <NotChecked brief={brief} />;
  return <View style={{ gap: space.sm }}>{brief ? lines[0] : lines}</View>;
}
