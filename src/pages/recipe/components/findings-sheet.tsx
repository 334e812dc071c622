import { CHECKED_DIET_IDS, dietName } from '@cooking/core/diet';
import {
  linesToCheck,
  type DietFinding,
  type DietSubject,
  type Verdict,
} from '@cooking/core/diet-check';
import { ALLERGEN_IDS, allergenName } from '@cooking/core/food';
import { parseIngredient, showIngredient } from '@cooking/core/ingredient';
import type { Recipe } from '@cooking/core/recipe';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Divider, Icon, Sheet, type IconName } from '@/shared/components';
import { space, type ColorName } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';

const LOOKS: Record<Verdict, { icon: IconName; color: ColorName; rank: number }> = {
  contains: { icon: 'alert-circle', color: 'error', rank: 0 },
  'check-label': { icon: 'help-circle', color: 'caution', rank: 1 },
  'none-found': { icon: 'ellipse-outline', color: 'good', rank: 2 },
};

type FindingsSheetProps = {
  recipe: Recipe;
  findings: Record<DietSubject, DietFinding>;
  onClose: () => void;
};

export function FindingsSheet({ recipe, findings, onClose }: FindingsSheetProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  return (
    <Sheet title={t('recipe.findings')} onClose={onClose}>
      <AppText variant="small" color="secondary">
        {t('recipe.findingsHint')}
      </AppText>
      <FindingList
        subject="allergens"
        recipe={recipe}
        findings={ALLERGEN_IDS.map((id) => ({ ...findings[id], name: allergenName(id, language) }))}
      />
      <Divider />
      <FindingList
        subject="diets"
        recipe={recipe}
        findings={CHECKED_DIET_IDS.map((id) => ({ ...findings[id], name: dietName(id, language) }))}
      />
    </Sheet>
  );
}

type FindingListProps = {
  subject: 'allergens' | 'diets';
  recipe: Recipe;
  findings: (DietFinding & { name: string })[];
};

/** Subjects with the same verdict for the same lines share a row. */
function FindingList({ subject, recipe, findings }: FindingListProps): ReactElement {
  const t = useText();
  const checked = linesToCheck(recipe);
  const worstFirst = [...findings].sort((a, b) => LOOKS[a.verdict].rank - LOOKS[b.verdict].rank);
  const rows = groupBy(worstFirst, ({ verdict, lines }) => `${verdict} ${lines.join()}`);
  return (
    <View style={{ gap: space.md }}>
      <AppText role="heading" variant="label" color="secondary">
        {t(`recipe.${subject}`)}
      </AppText>
      {Object.entries(rows).map(([key, alike]) => {
        if (!alike[0]) return null;
        const { verdict, lines } = alike[0];
        const { icon, color } = LOOKS[verdict];
        return (
          <View key={key} accessible style={{ flexDirection: 'row', gap: space.md }}>
            <Icon name={icon} color={color} />
            <View style={{ flex: 1 }}>
              <AppText variant="strong">{alike.map(({ name }) => name).join(' · ')}</AppText>
              <AppText variant="label" color={color}>
                {t(`recipe.${subject}-${verdict}`)}
              </AppText>
              {lines.map((line) => (
                <AppText key={line} variant="small" color="secondary">
                  {showIngredient(parseIngredient(checked[line]?.text ?? '')).text}
                </AppText>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
