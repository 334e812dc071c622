import { judge, readDish, type Verdict } from '@cooking/core/diet-check';
import { ALLERGEN_IDS, allergenName, type AllergenId } from '@cooking/core/food';
import type { Post } from '@cooking/core/post';
import type { Recipe } from '@cooking/core/recipe';
import { postedDish } from '@cooking/core/search';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { FindingsSheet } from './findings-sheet';

export function DietFindings({
  post,
  recipe,
}: {
  post: Post | null;
  recipe: Recipe;
}): ReactElement {
  const t = useText();
  const colors = useColors();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const reading = useMemo(() => readDish(postedDish(post, recipe)), [post, recipe]);
  const judged = (verdict: Verdict): AllergenId[] =>
    ALLERGEN_IDS.filter((value) => judge(reading, { kind: 'allergen', value }).verdict === verdict);

  const allergens = judged('contains')
    .map((id) => allergenName(id, language))
    .join(' · ');
  const inDoubt = judged('check-label').length > 0;
  const summary = [
    allergens && t('recipe.containsList', { allergens }),
    inDoubt && t('recipe.someLabels'),
    !allergens && !inDoubt && t('recipe.noAllergens'),
  ].filter(Boolean);

  return (
    <>
      <Tappable
        label={[t('recipe.findings'), ...summary].join('. ')}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.md,
          padding: space.md,
          borderRadius: corners.card,
          backgroundColor: colors.surface,
        }}
        onPress={() => setOpen(true)}
      >
        <Icon name="nutrition-outline" color="accent" />
        <View style={{ flex: 1 }}>
          <AppText variant="label">{t('recipe.findings')}</AppText>
          <AppText variant="small" color="secondary">
            {summary.join('\n')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Tappable>
      {open && <FindingsSheet reading={reading} onClose={() => setOpen(false)} />}
    </>
  );
}
